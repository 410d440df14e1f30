import { seasonSchema, type Season } from '@/types/team';
import type { SqlConnection } from '../SqlConnection';
import { selectEntities, upsertEntities, type Table } from '../table';

export const seasonsTable: Table<Season> = { name: 'seasons', schema: seasonSchema, primaryKey: ['id'] };

export function selectSeasons(connection: SqlConnection, teamId: string): Promise<Season[]> {
  return selectEntities(connection, seasonsTable, ['WHERE teamId = ? ORDER BY startDate', teamId]);
}

export function selectAllSeasons(connection: SqlConnection): Promise<Season[]> {
  return selectEntities(connection, seasonsTable, ['ORDER BY startDate']);
}

export function upsertSeason(connection: SqlConnection, season: Season): Promise<void> {
  return upsertEntities(connection, seasonsTable, [season]);
}
