import { rotaSegmentSchema, type RotaSegment } from '@/types/rota';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, upsertEntities, type Table } from '../table';

export const rotaSegmentsTable: Table<RotaSegment> = {
  name: 'rotaSegments',
  schema: rotaSegmentSchema,
  primaryKey: ['id'],
  jsonColumns: ['assignments'],
};

/** Returns the segments of the fixture's pre-match plan in order of play; none if it has no rota. */
export function selectPlannedSegments(connection: SqlConnection, fixtureId: string): Promise<RotaSegment[]> {
  return selectEntities(connection, rotaSegmentsTable, [
    'JOIN rotas USING (fixtureId, version) WHERE fixtureId = ? ORDER BY startMinute',
    fixtureId,
  ]);
}

export function upsertRotaSegments(connection: SqlConnection, segments: readonly RotaSegment[]): Promise<void> {
  return upsertEntities(connection, rotaSegmentsTable, segments);
}

/** Deletes the fixture's segments of every version. */
export function deleteRotaSegments(connection: SqlConnection, fixtureId: string): Promise<void> {
  return deleteEntities(connection, rotaSegmentsTable, ['WHERE fixtureId = ?', fixtureId]);
}
