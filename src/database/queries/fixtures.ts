import { z } from 'zod';
import { fixtureSchema, type Fixture } from '@/types/fixture';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, selectEntity, upsertEntities, type Table } from '../table';

export const fixturesTable: Table<Fixture> = {
  name: 'fixtures',
  schema: fixtureSchema,
  primaryKey: ['id'],
  jsonColumns: ['playedHalfMinutes'],
};

export function selectFixtureOrNull(connection: SqlConnection, fixtureId: string): Promise<Fixture | null> {
  return selectEntity(connection, fixturesTable, ['WHERE id = ?', fixtureId]);
}

export async function selectFixture(connection: SqlConnection, fixtureId: string): Promise<Fixture> {
  const fixture = await selectFixtureOrNull(connection, fixtureId);
  if (!fixture) throw new Error(`No fixture has fixtureId ${fixtureId}`);
  return fixture;
}

export function selectLiveFixture(connection: SqlConnection): Promise<Fixture | null> {
  return selectEntity(connection, fixturesTable, ["WHERE status = 'live'"]);
}

export function selectTournamentGames(connection: SqlConnection, tournamentDayId: string): Promise<Fixture[]> {
  return selectEntities(connection, fixturesTable, [
    'WHERE tournamentDayId = ? ORDER BY kickOff, rowid',
    tournamentDayId,
  ]);
}

/** Returns the team's latest fixture of the given kind, or else its latest of the other kind. */
export function selectLastFixture(
  connection: SqlConnection,
  teamId: string,
  kind: 'single' | 'tournament',
): Promise<Fixture | null> {
  return selectEntity(connection, fixturesTable, [
    "WHERE teamId = ? ORDER BY iif(competition = 'tournament', 'tournament', 'single') = ? DESC, kickOff DESC LIMIT 1",
    teamId,
    kind,
  ]);
}

const venueRowsSchema = z.object({ venue: z.string() }).array();

/** Returns the team's distinct venues, the most used first. */
export async function selectVenues(connection: SqlConnection, teamId: string): Promise<string[]> {
  const rows = await connection.selectRows(
    `SELECT venue FROM fixtures WHERE teamId = ? AND venue != ''
     GROUP BY venue COLLATE NOCASE ORDER BY count(*) DESC, venue`,
    [teamId],
  );
  return venueRowsSchema.parse(rows).map((row) => row.venue);
}

export function upsertFixtures(connection: SqlConnection, fixtures: readonly Fixture[]): Promise<void> {
  return upsertEntities(connection, fixturesTable, fixtures);
}

export function deleteFixture(connection: SqlConnection, fixtureId: string): Promise<void> {
  return deleteEntities(connection, fixturesTable, ['WHERE id = ?', fixtureId]);
}
