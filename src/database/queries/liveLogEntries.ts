import { liveLogEntrySchema, type LiveLogEntry } from '@/types/liveAction';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, upsertEntities, type Table } from '../table';

export const liveLogEntriesTable: Table<LiveLogEntry> = {
  name: 'liveLogEntries',
  schema: liveLogEntrySchema,
  primaryKey: ['fixtureId', 'sequence'],
  jsonColumns: ['action'],
};

export function selectLiveLog(connection: SqlConnection, fixtureId: string): Promise<LiveLogEntry[]> {
  return selectEntities(connection, liveLogEntriesTable, ['WHERE fixtureId = ? ORDER BY sequence', fixtureId]);
}

export function upsertLiveLogEntries(connection: SqlConnection, entries: readonly LiveLogEntry[]): Promise<void> {
  return upsertEntities(connection, liveLogEntriesTable, entries);
}

/** Deletes the entry with `firstSequence` and every later one. */
export function truncateLiveLog(connection: SqlConnection, fixtureId: string, firstSequence: number): Promise<void> {
  return deleteEntities(connection, liveLogEntriesTable, [
    'WHERE fixtureId = ? AND sequence >= ?',
    fixtureId,
    firstSequence,
  ]);
}
