import { sum, sumBy } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlayerHistoryEntry } from '@/types/stats';

export interface PositionMinutes {
  /** Null for minutes whose position was not recorded, as in a result entered by hand. */
  readonly position: Position | null;
  readonly minutes: number;
}

export interface DatedRating {
  readonly fixtureId: string;
  readonly kickOff: string;
  readonly rating: number;
}

/** Returns the four positions, followed by the unrecorded minutes if there are any. */
export function getPositionMinutes(history: readonly PlayerHistoryEntry[]): PositionMinutes[] {
  const rows: PositionMinutes[] = [
    { position: 'GK', minutes: sumBy(history, (entry) => entry.keeperMinutes) },
    { position: 'DEF', minutes: sumBy(history, (entry) => entry.defenceMinutes) },
    { position: 'MID', minutes: sumBy(history, (entry) => entry.midfieldMinutes) },
    { position: 'FWD', minutes: sumBy(history, (entry) => entry.forwardMinutes) },
  ];
  const unrecordedMinutes = sumBy(history, (entry) => entry.minutesPlayed) - sum(rows.map((row) => row.minutes));
  return unrecordedMinutes > 0 ? [...rows, { position: null, minutes: unrecordedMinutes }] : rows;
}

export function listRatings(history: readonly PlayerHistoryEntry[]): DatedRating[] {
  return history.flatMap(({ fixtureId, kickOff, rating }) => (rating === null ? [] : [{ fixtureId, kickOff, rating }]));
}

/** Returns the fraction of the possible minutes that were played; 0 when none were possible. */
export function getMatchShare({ minutesPlayed, possibleMinutes }: PlayerHistoryEntry): number {
  return possibleMinutes === 0 ? 0 : minutesPlayed / possibleMinutes;
}
