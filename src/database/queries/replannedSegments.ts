import type { RotaSegment } from '@/types/rota';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities } from '../table';
import { rotaSegmentsTable } from './rotaSegments';

/** Returns the segments of the pre-match plan and of every re-plan, each version in order of play. */
export function selectAllSegments(connection: SqlConnection, fixtureId: string): Promise<RotaSegment[]> {
  return selectEntities(connection, rotaSegmentsTable, [
    'WHERE fixtureId = ? ORDER BY version, startMinute',
    fixtureId,
  ]);
}

export function deleteSegmentsAfterVersion(
  connection: SqlConnection,
  fixtureId: string,
  version: number,
): Promise<void> {
  return deleteEntities(connection, rotaSegmentsTable, ['WHERE fixtureId = ? AND version > ?', fixtureId, version]);
}
