import { rotaSettingsSchema, type RotaSettings } from '@/types/rota';
import type { SqlConnection } from '../SqlConnection';
import { selectEntity, upsertEntities, type Table } from '../table';

export const rotaSettingsTable: Table<RotaSettings> = {
  name: 'rotaSettings',
  schema: rotaSettingsSchema,
  primaryKey: ['fixtureId'],
  booleanColumns: ['abilityBalance', 'strongStart', 'strongFinish', 'fewerChanges'],
  jsonColumns: ['keeperIds', 'customChanges'],
};

export function selectRotaSettings(connection: SqlConnection, fixtureId: string): Promise<RotaSettings | null> {
  return selectEntity(connection, rotaSettingsTable, ['WHERE fixtureId = ?', fixtureId]);
}

export function upsertRotaSettings(connection: SqlConnection, settings: RotaSettings): Promise<void> {
  return upsertEntities(connection, rotaSettingsTable, [settings]);
}
