import { playerSchema, type Player } from '@/types/player';
import type { SqlConnection } from '../SqlConnection';
import { selectEntities, upsertEntities, type Table } from '../table';

export const playersTable: Table<Player> = {
  name: 'players',
  schema: playerSchema,
  primaryKey: ['id'],
  booleanColumns: ['notInGoal', 'archived'],
  jsonColumns: ['positions'],
};

/** Returns the team's players, archived ones included, by shirt number and then by name. */
export function selectPlayers(connection: SqlConnection, teamId: string): Promise<Player[]> {
  return selectEntities(connection, playersTable, [
    'WHERE teamId = ? ORDER BY number NULLS LAST, name COLLATE NOCASE, id',
    teamId,
  ]);
}

export function upsertPlayers(connection: SqlConnection, players: readonly Player[]): Promise<void> {
  return upsertEntities(connection, playersTable, players);
}
