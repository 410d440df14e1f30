import { z } from 'zod';
import { dateSchema, idSchema } from '@/types/fields';
import { seasonSchema, type Season, type SeasonUsage } from '@/types/team';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectCheckedRows, selectEntities, upsertEntities, type Table } from '../table';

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

export function deleteSeason(connection: SqlConnection, seasonId: string): Promise<void> {
  return deleteEntities(connection, seasonsTable, ['WHERE id = ?', seasonId]);
}

const usageSchema = z.object({ seasonId: idSchema, fixtureCount: z.int(), tournamentDayCount: z.int() });

export function selectSeasonUsages(connection: SqlConnection, teamId: string): Promise<SeasonUsage[]> {
  return selectCheckedRows(connection, usageSchema, [
    `SELECT id AS seasonId,
       (SELECT count(*) FROM fixtures WHERE seasonId = seasons.id) AS fixtureCount,
       (SELECT count(*) FROM tournamentDays WHERE seasonId = seasons.id) AS tournamentDayCount
     FROM seasons WHERE teamId = ?`,
    teamId,
  ]);
}

/** Returns the dates of the team's fixtures and tournament days that none of its seasons contains. */
export async function selectUncoveredDates(connection: SqlConnection, teamId: string): Promise<string[]> {
  const rows = await selectCheckedRows(connection, z.object({ date: dateSchema }), [
    `SELECT DISTINCT date
     FROM (SELECT teamId, date(kickOff) AS date FROM fixtures UNION ALL SELECT teamId, date FROM tournamentDays) AS dated
     WHERE teamId = ?
       AND NOT EXISTS (SELECT 1 FROM seasons WHERE teamId = dated.teamId AND date BETWEEN startDate AND endDate)
     ORDER BY date`,
    teamId,
  ]);
  return rows.map(({ date }) => date);
}

const DATE_EXPRESSIONS_BY_TABLE = { fixtures: 'date(kickOff)', tournamentDays: 'date' };

/** Moves each of the team's fixtures and tournament days to the season that contains its date. */
export async function reassignSeasons(connection: SqlConnection, teamId: string): Promise<void> {
  for (const [tableName, dateExpression] of Object.entries(DATE_EXPRESSIONS_BY_TABLE)) {
    await connection.run(
      `UPDATE ${tableName} SET seasonId = seasons.id FROM seasons
       WHERE ${tableName}.teamId = ? AND seasons.teamId = ${tableName}.teamId AND seasons.id != seasonId
         AND ${dateExpression} BETWEEN startDate AND endDate`,
      [teamId],
    );
  }
}
