import { prepareDatabase } from '@/database/Database';
import { availabilityTable } from '@/database/queries/availability';
import { fixturesTable } from '@/database/queries/fixtures';
import { matchEventsTable } from '@/database/queries/matchEvents';
import { playerMatchesTable } from '@/database/queries/playerMatches';
import { playersTable } from '@/database/queries/players';
import { rotasTable } from '@/database/queries/rotas';
import { rotaSegmentsTable } from '@/database/queries/rotaSegments';
import { rotaSettingsTable } from '@/database/queries/rotaSettings';
import { seasonsTable } from '@/database/queries/seasons';
import { teamsTable } from '@/database/queries/teams';
import { tournamentDaysTable } from '@/database/queries/tournamentDays';
import { upsertEntities } from '@/database/table';
import type { Services } from '@/services/types';
import type { Availability, Fixture, TournamentDay } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { MatchEvent, PlayerMatch } from '@/types/record';
import type { Rota, RotaSegment, RotaSettings } from '@/types/rota';
import type { Season, Team } from '@/types/team';
import { buildSeason, buildTeam, SEASON_ID, TEAM_ID } from './entities';

export interface SeedData {
  /** Defaults to `buildTeam()`. */
  teams?: readonly Team[];
  /** Defaults to 2026/27 for each team, with the id "season-1" for "team-1" and `season-${teamId}` for any other. */
  seasons?: readonly Season[];
  players?: readonly Player[];
  tournamentDays?: readonly TournamentDay[];
  fixtures?: readonly Fixture[];
  availability?: readonly Availability[];
  rotaSettings?: readonly RotaSettings[];
  rotas?: readonly Rota[];
  rotaSegments?: readonly RotaSegment[];
  matchEvents?: readonly MatchEvent[];
  playerMatches?: readonly PlayerMatch[];
}

function buildDefaultSeason({ id: teamId }: Team): Season {
  return buildSeason({ id: teamId === TEAM_ID ? SEASON_ID : `season-${teamId}`, teamId });
}

/** Migrates the database of `services` and writes `seed` to it in one transaction. */
export async function seedDatabase(services: Pick<Services, 'openConnection'>, seed: SeedData): Promise<void> {
  const teams = seed.teams ?? [buildTeam()];
  const database = await prepareDatabase(await services.openConnection());
  await database.write(async (connection) => {
    await upsertEntities(connection, teamsTable, teams);
    await upsertEntities(connection, seasonsTable, seed.seasons ?? teams.map(buildDefaultSeason));
    await upsertEntities(connection, playersTable, seed.players ?? []);
    await upsertEntities(connection, tournamentDaysTable, seed.tournamentDays ?? []);
    await upsertEntities(connection, fixturesTable, seed.fixtures ?? []);
    await upsertEntities(connection, availabilityTable, seed.availability ?? []);
    await upsertEntities(connection, rotaSettingsTable, seed.rotaSettings ?? []);
    await upsertEntities(connection, rotasTable, seed.rotas ?? []);
    await upsertEntities(connection, rotaSegmentsTable, seed.rotaSegments ?? []);
    await upsertEntities(connection, matchEventsTable, seed.matchEvents ?? []);
    await upsertEntities(connection, playerMatchesTable, seed.playerMatches ?? []);
  });
}
