import { fixtureSchema, type Fixture } from '@/types/fixture';
import type { SqlConnection } from '../SqlConnection';
import { selectEntities, selectEntity, upsertEntities, type Table } from '../table';

export const fixturesTable: Table<Fixture> = {
  name: 'fixtures',
  schema: fixtureSchema,
  primaryKey: ['id'],
  jsonColumns: ['playedHalfMinutes'],
};

export async function selectFixture(connection: SqlConnection, fixtureId: string): Promise<Fixture> {
  const fixture = await selectEntity(connection, fixturesTable, ['WHERE id = ?', fixtureId]);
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

export function upsertFixtures(connection: SqlConnection, fixtures: readonly Fixture[]): Promise<void> {
  return upsertEntities(connection, fixturesTable, fixtures);
}
