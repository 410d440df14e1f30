import { playerSchema, type Player } from '@/types/player';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, selectEntity, upsertEntities, type Table } from '../table';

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

export async function selectPlayer(connection: SqlConnection, playerId: string): Promise<Player> {
  const player = await selectEntity(connection, playersTable, ['WHERE id = ?', playerId]);
  if (!player) throw new Error(`No player has playerId ${playerId}`);
  return player;
}

/** Returns true if a match record or a match's live log names the player. */
export async function hasMatchHistory(connection: SqlConnection, playerId: string): Promise<boolean> {
  const rows = await connection.selectRows(
    `SELECT 1 FROM playerMatches WHERE playerId = ?
     UNION ALL SELECT 1 FROM matchEvents WHERE playerId = ? OR replacedPlayerId = ?
     UNION ALL SELECT 1 FROM liveLogEntries WHERE instr(action, json_quote(?))
     LIMIT 1`,
    [playerId, playerId, playerId, playerId],
  );
  return rows.length > 0;
}

/** Deletes a player without match history. Foreign keys do not reach into JSON, so rotas are cleared explicitly. */
export async function deletePlayer(connection: SqlConnection, playerId: string): Promise<void> {
  await connection.run(
    `UPDATE rotaSegments
     SET assignments = (SELECT json_group_array(json(value)) FROM json_each(assignments) WHERE value ->> 'playerId' != ?)
     WHERE instr(assignments, json_quote(?))`,
    [playerId, playerId],
  );
  await connection.run(
    `UPDATE rotaSettings
     SET keeperIds = (SELECT json_group_array(value) FROM json_each(keeperIds) WHERE value != ?)
     WHERE instr(keeperIds, json_quote(?))`,
    [playerId, playerId],
  );
  await deleteEntities(connection, playersTable, ['WHERE id = ?', playerId]);
}
