import { tournamentDaySchema, type TournamentDay } from '@/types/fixture';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, selectEntity, upsertEntities, type Table } from '../table';

export const tournamentDaysTable: Table<TournamentDay> = {
  name: 'tournamentDays',
  schema: tournamentDaySchema,
  primaryKey: ['id'],
};

export function selectTournamentDayOrNull(
  connection: SqlConnection,
  tournamentDayId: string | null,
): Promise<TournamentDay | null> {
  return selectEntity(connection, tournamentDaysTable, ['WHERE id = ?', tournamentDayId]);
}

export async function selectTournamentDay(connection: SqlConnection, tournamentDayId: string): Promise<TournamentDay> {
  const day = await selectTournamentDayOrNull(connection, tournamentDayId);
  if (!day) throw new Error(`No tournament day has tournamentDayId ${tournamentDayId}`);
  return day;
}

export function selectTournamentDaysByIds(connection: SqlConnection, ids: readonly string[]): Promise<TournamentDay[]> {
  return selectEntities(connection, tournamentDaysTable, [
    'WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  ]);
}

export function selectTournamentDaysOnDate(
  connection: SqlConnection,
  teamId: string,
  date: string,
): Promise<TournamentDay[]> {
  return selectEntities(connection, tournamentDaysTable, [
    'WHERE teamId = ? AND date = ? ORDER BY rowid',
    teamId,
    date,
  ]);
}

export function upsertTournamentDay(connection: SqlConnection, day: TournamentDay): Promise<void> {
  return upsertEntities(connection, tournamentDaysTable, [day]);
}

/** Also deletes the day's games. */
export function deleteTournamentDay(connection: SqlConnection, tournamentDayId: string): Promise<void> {
  return deleteEntities(connection, tournamentDaysTable, ['WHERE id = ?', tournamentDayId]);
}
