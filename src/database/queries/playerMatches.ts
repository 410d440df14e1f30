import { playerMatchSchema, type PlayerMatch } from '@/types/record';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, upsertEntities, type Table } from '../table';

export const playerMatchesTable: Table<PlayerMatch> = {
  name: 'playerMatches',
  schema: playerMatchSchema,
  primaryKey: ['fixtureId', 'playerId'],
  booleanColumns: ['started', 'potm'],
};

export function selectPlayerMatches(connection: SqlConnection, fixtureId: string): Promise<PlayerMatch[]> {
  return selectEntities(connection, playerMatchesTable, ['WHERE fixtureId = ?', fixtureId]);
}

export function upsertPlayerMatches(connection: SqlConnection, rows: readonly PlayerMatch[]): Promise<void> {
  return upsertEntities(connection, playerMatchesTable, rows);
}

export function deletePlayerMatches(connection: SqlConnection, fixtureId: string): Promise<void> {
  return deleteEntities(connection, playerMatchesTable, ['WHERE fixtureId = ?', fixtureId]);
}
