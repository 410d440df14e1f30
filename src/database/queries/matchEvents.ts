import { matchEventSchema, type MatchEvent } from '@/types/record';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, upsertEntities, type Table } from '../table';

export const matchEventsTable: Table<MatchEvent> = {
  name: 'matchEvents',
  schema: matchEventSchema,
  primaryKey: ['id'],
};

export function selectMatchEvents(connection: SqlConnection, fixtureId: string): Promise<MatchEvent[]> {
  return selectEntities(connection, matchEventsTable, [
    'WHERE fixtureId = ? ORDER BY minute NULLS LAST, sequence',
    fixtureId,
  ]);
}

export function upsertMatchEvents(connection: SqlConnection, events: readonly MatchEvent[]): Promise<void> {
  return upsertEntities(connection, matchEventsTable, events);
}

export function deleteMatchEvents(connection: SqlConnection, fixtureId: string): Promise<void> {
  return deleteEntities(connection, matchEventsTable, ['WHERE fixtureId = ?', fixtureId]);
}
