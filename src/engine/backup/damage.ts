import type { BackupTables, TableName, TableRow } from '@/types/backup';
import { UserError } from '@/types/errors';

/** What the coach calls one row of each list in a backup. */
export const ROW_LABELS: Record<TableName | 'photos', string> = {
  teams: 'team',
  seasons: 'season',
  players: 'player',
  tournamentDays: 'tournament day',
  fixtures: 'fixture',
  availability: 'availability entry',
  rotaSettings: 'rota set-up',
  rotas: 'rota',
  rotaSegments: 'line-up',
  matchEvents: 'match event',
  playerMatches: 'playing-time entry',
  liveLogEntries: 'live match step',
  photos: 'photo',
};

export function createDamageError(cause: string): UserError {
  return new UserError(`This backup is damaged: ${cause}. Try another copy of it, or an earlier backup.`);
}

/** Returns the end of a sentence about the row, such as "has no result", or null for a valid row. */
export type RowCheck<Row> = (row: Row) => string | null;

/** Throws for the first row in which `findFault` finds a fault. `rowLabel` is a value of `ROW_LABELS`. */
export function checkRows<Row>(rows: readonly Row[], rowLabel: string, findFault: RowCheck<Row>): void {
  rows.forEach((row, index) => {
    const fault = findFault(row);
    if (fault !== null) throw createDamageError(`${rowLabel} ${index + 1} ${fault}`);
  });
}

export function checkTable<Name extends TableName>(
  tables: BackupTables,
  name: Name,
  findFault: RowCheck<TableRow<Name>>,
): void {
  checkRows(tables[name], ROW_LABELS[name], findFault);
}
