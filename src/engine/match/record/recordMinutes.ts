import { clamp } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { PlayerMatch } from '@/types/record';
import { computeMatchMinutes, type PlayerMinutes } from '../computeMatchMinutes';
import type { MatchRecord } from './MatchRecord';

/** Time in goal comes first, so that it is the last to be cut when the positions exceed the minutes played. */
const POSITION_FIELDS = ['keeperMinutes', 'defenceMinutes', 'midfieldMinutes', 'forwardMinutes'] as const;

/** Returns the minutes that follow from the starters and events alone, in the order of `playerMatches`. */
export function getTimelineMinutes({ fixture, events, playerMatches }: MatchRecord): PlayerMinutes[] {
  return computeMatchMinutes({
    playerIds: playerMatches.map((row) => row.playerId),
    starters: playerMatches
      .filter((row) => row.started)
      .map(({ playerId, startPosition }) => ({ playerId, position: startPosition })),
    events,
    halfLength: fixture.halfLength,
    playedHalfMinutes: fixture.playedHalfMinutes ?? [],
  });
}

/** Restores 0 <= position minutes <= `minutesPlayed` <= `possibleMinutes` <= `matchMinutes`. */
export function clampMinutes(row: PlayerMatch, matchMinutes: number): PlayerMatch {
  const possibleMinutes = clamp(row.possibleMinutes, 0, matchMinutes);
  const clampedRow = { ...row, possibleMinutes, minutesPlayed: clamp(row.minutesPlayed, 0, possibleMinutes) };
  let remainingMinutes = clampedRow.minutesPlayed;
  for (const field of POSITION_FIELDS) {
    clampedRow[field] = clamp(row[field], 0, remainingMinutes);
    remainingMinutes -= clampedRow[field];
  }
  return clampedRow;
}

/** A manual result lists no changes, so its timeline accounts for the minutes played only if nobody came on or off. */
export function isTimelineComplete(record: MatchRecord): boolean {
  if (record.fixture.status !== 'manual') return true;
  return getTimelineMinutes(record).every(
    ({ minutesPlayed }, index) => minutesPlayed === record.playerMatches[index].minutesPlayed,
  );
}

/**
 * Moves each player's minutes by the difference between the timelines of `before` and `after`, which list the same
 * players. Applying the difference, not the new total, keeps any correction that the coach has typed.
 */
export function applyTimelineChange(before: MatchRecord, after: MatchRecord): MatchRecord {
  const fields = isTimelineComplete(before)
    ? (['possibleMinutes', 'minutesPlayed', ...POSITION_FIELDS] as const)
    : (['possibleMinutes'] as const);
  const minutesBefore = getTimelineMinutes(before);
  const minutesAfter = getTimelineMinutes(after);
  const playerMatches = after.playerMatches.map((row, index) => {
    const movedRow = { ...row };
    for (const field of fields) movedRow[field] += minutesAfter[index][field] - minutesBefore[index][field];
    return clampMinutes(movedRow, getMatchMinutes(after.fixture));
  });
  return { ...after, playerMatches };
}
