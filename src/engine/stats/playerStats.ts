import { meanBy, sumBy } from 'es-toolkit';
import type { Player } from '@/types/player';
import type { AppearanceTotals, EventTotals, KeeperSpellGroup } from '@/types/stats';
import { isCleanSheet } from './cleanSheets';

export const EMPTY_FIGURES = {
  appearances: 0,
  minutes: 0,
  goals: 0,
  assists: 0,
  starts: 0,
  playerOfTheMatchAwards: 0,
  cleanSheets: 0,
  saves: 0,
  penaltiesScored: 0,
  penaltiesMissed: 0,
  yellowCards: 0,
  redCards: 0,
};

export type PlayerFigures = typeof EMPTY_FIGURES;
export type FigureName = keyof PlayerFigures;

export interface PlayerStats extends PlayerFigures {
  readonly player: Player;
}

export interface StatColumn {
  readonly figure: FigureName;
  readonly label: string;
  /** Fits a table header of two short lines. */
  readonly shortLabel: string;
  /** True where the figure tells a reader something about the scores. */
  readonly revealsResults: boolean;
}

export const STAT_COLUMNS: readonly StatColumn[] = [
  { figure: 'appearances', label: 'Appearances', shortLabel: 'Apps', revealsResults: false },
  { figure: 'minutes', label: 'Minutes', shortLabel: 'Mins', revealsResults: false },
  { figure: 'goals', label: 'Goals', shortLabel: 'Goals', revealsResults: true },
  { figure: 'assists', label: 'Assists', shortLabel: 'Assists', revealsResults: true },
  { figure: 'starts', label: 'Starts', shortLabel: 'Starts', revealsResults: false },
  { figure: 'playerOfTheMatchAwards', label: 'Player of the match', shortLabel: 'POTM', revealsResults: false },
  { figure: 'cleanSheets', label: 'Clean sheets', shortLabel: 'Clean sheets', revealsResults: true },
  { figure: 'saves', label: 'Saves', shortLabel: 'Saves', revealsResults: false },
  { figure: 'penaltiesScored', label: 'Penalties scored', shortLabel: 'Pens scored', revealsResults: true },
  { figure: 'penaltiesMissed', label: 'Penalties missed', shortLabel: 'Pens missed', revealsResults: true },
  { figure: 'yellowCards', label: 'Yellow cards', shortLabel: 'Yellow cards', revealsResults: false },
  { figure: 'redCards', label: 'Red cards', shortLabel: 'Red cards', revealsResults: false },
];

export interface PlayerStatsInput {
  readonly players: readonly Player[];
  readonly appearanceTotals: readonly AppearanceTotals[];
  readonly eventTotals: readonly EventTotals[];
  readonly keeperSpellGroups: readonly KeeperSpellGroup[];
}

/** Returns a row for every current player, and for each archived player who has a record among the totals. */
export function buildPlayerStats(input: PlayerStatsInput): PlayerStats[] {
  const cleanSheetGroups = input.keeperSpellGroups.filter((group) => isCleanSheet(group, group.keeperMinutes));
  return input.players.flatMap((player) => {
    const isOwnRow = ({ playerId }: { playerId: string }) => playerId === player.id;
    const appearances = input.appearanceTotals.find(isOwnRow);
    const events = input.eventTotals.find(isOwnRow);
    if (player.archived && !appearances && !events) return [];
    const cleanSheets = sumBy(cleanSheetGroups.filter(isOwnRow), (group) => group.matchCount);
    return [{ ...EMPTY_FIGURES, ...appearances, ...events, cleanSheets, player }];
  });
}

/** Returns the mean minutes of the current players who have played; 0 when none has. */
export function getAverageMinutes(rows: readonly PlayerStats[]): number {
  const playedRows = rows.filter((row) => !row.player.archived && row.appearances > 0);
  return playedRows.length === 0 ? 0 : Math.round(meanBy(playedRows, (row) => row.minutes));
}

export interface StatsOrder {
  readonly key: FigureName | 'name';
  readonly isDescending: boolean;
}

/** Choosing the current key reverses it. Otherwise names start at A and figures at the highest. */
export function getNextOrder(order: StatsOrder, key: StatsOrder['key']): StatsOrder {
  return { key, isDescending: key === order.key ? !order.isDescending : key !== 'name' };
}

/** Players who tie keep their order in `rows`. */
export function sortPlayerStats(rows: readonly PlayerStats[], { key, isDescending }: StatsOrder): PlayerStats[] {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort(
    (a, b) => direction * (key === 'name' ? a.player.name.localeCompare(b.player.name) : a[key] - b[key]),
  );
}
