import { teamSchema, type Team } from '@/types/team';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, selectEntity, upsertEntities, type Table } from '../table';

export const teamsTable: Table<Team> = { name: 'teams', schema: teamSchema, primaryKey: ['id'] };

export function selectTeams(connection: SqlConnection): Promise<Team[]> {
  return selectEntities(connection, teamsTable, ['ORDER BY createdAt, rowid']);
}

export async function selectTeam(connection: SqlConnection, teamId: string): Promise<Team> {
  const team = await selectEntity(connection, teamsTable, ['WHERE id = ?', teamId]);
  if (!team) throw new Error(`No team has teamId ${teamId}`);
  return team;
}

export function upsertTeam(connection: SqlConnection, team: Team): Promise<void> {
  return upsertEntities(connection, teamsTable, [team]);
}

export function deleteTeam(connection: SqlConnection, teamId: string): Promise<void> {
  return deleteEntities(connection, teamsTable, ['WHERE id = ?', teamId]);
}
