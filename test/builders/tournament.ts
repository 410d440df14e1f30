import type { Fixture } from '@/types/fixture';
import { buildFixture, buildSquad, buildTournamentDay } from './entities';
import type { SeedData } from './seed';

export const DAY_ID = 'day-1';

const OPPONENTS = ['Bridge Athletic', 'Meadow Rangers', 'Northgate', 'Castle Park', 'Elm Road'];

/** Returns "game-1" at 10:00, "game-2" at 11:00 and so on: 5v5 games of 2 x 10 minutes on the default day. */
export function buildGames(gameCount: number): Fixture[] {
  return OPPONENTS.slice(0, gameCount).map((opponent, index) =>
    buildFixture({
      id: `game-${index + 1}`,
      opponent,
      tournamentDayId: DAY_ID,
      competition: 'tournament',
      kickOff: `2027-01-23T${10 + index}:00`,
      format: 5,
      halfLength: 10,
    }),
  );
}

/** Returns an unplanned tournament day for eight players. */
export function buildDaySeed(gameCount: number): SeedData {
  return { players: buildSquad(8), tournamentDays: [buildTournamentDay()], fixtures: buildGames(gameCount) };
}
