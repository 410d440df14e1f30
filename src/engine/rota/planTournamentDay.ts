import type { PlannedSegment } from '@/types/rota';
import { generateRota } from './generateRota';
import { summariseRota } from './summary';
import type { DayTotals, RotaInput } from './types';

export type DayTotalsById = Readonly<Record<string, DayTotals>>;

export interface TournamentGame {
  /** The players' `day` totals are filled in from the games before this one. */
  readonly input: RotaInput;
  /** A rota that must not be replaced, such as one edited by hand. Its minutes count towards later games. */
  readonly fixedSegments?: readonly PlannedSegment[];
}

export interface TournamentDayPlan {
  /** One per game, with the input that it was planned from. */
  readonly games: { readonly input: RotaInput; readonly segments: readonly PlannedSegment[] }[];
  readonly totals: DayTotalsById;
}

const NO_TOTALS: DayTotals = { minutes: 0, possibleMinutes: 0, keeperMinutes: 0 };

export function addGameTotals(
  totals: DayTotalsById,
  input: Pick<RotaInput, 'players' | 'halves' | 'halfLength'>,
  segments: readonly PlannedSegment[],
): DayTotalsById {
  const nextTotals = { ...totals };
  for (const player of summariseRota(input, segments).players) {
    const earlier = totals[player.playerId] ?? NO_TOTALS;
    nextTotals[player.playerId] = {
      minutes: earlier.minutes + player.minutes,
      possibleMinutes: earlier.possibleMinutes + player.availableMinutes,
      keeperMinutes: earlier.keeperMinutes + player.keeperMinutes,
    };
  }
  return nextTotals;
}

/** Plans the unplayed `games` in kick-off order. `playedTotals` holds the actual minutes of the games already played. */
export function planTournamentDay(
  games: readonly TournamentGame[],
  playedTotals: DayTotalsById = {},
): TournamentDayPlan {
  return games.reduce<TournamentDayPlan>(
    (plan, game) => {
      const players = game.input.players.map((player) => ({ ...player, day: plan.totals[player.id] }));
      const input = { ...game.input, players };
      const segments = game.fixedSegments ?? generateRota(input).segments;
      return { games: [...plan.games, { input, segments }], totals: addGameTotals(plan.totals, input, segments) };
    },
    { games: [], totals: playedTotals },
  );
}
