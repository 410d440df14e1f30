import { rotaSchema, type Rota } from '@/types/rota';
import type { SqlConnection } from '../SqlConnection';
import { selectEntity, upsertEntities, type Table } from '../table';

export const rotasTable: Table<Rota> = {
  name: 'rotas',
  schema: rotaSchema,
  primaryKey: ['fixtureId'],
  booleanColumns: ['editedByHand'],
};

export function selectRota(connection: SqlConnection, fixtureId: string): Promise<Rota | null> {
  return selectEntity(connection, rotasTable, ['WHERE fixtureId = ?', fixtureId]);
}

export function upsertRota(connection: SqlConnection, rota: Rota): Promise<void> {
  return upsertEntities(connection, rotasTable, [rota]);
}
