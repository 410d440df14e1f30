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

/** Returns the settings of the team's most recently planned rota, ignoring fixtures that any of `attendeeIds` missed. */
export function selectLatestRotaSettings(
  connection: SqlConnection,
  teamId: string,
  attendeeIds: readonly string[] = [],
): Promise<RotaSettings | null> {
  return selectEntity(connection, rotaSettingsTable, [
    `JOIN rotas USING (fixtureId) JOIN fixtures ON fixtures.id = fixtureId
     WHERE teamId = ? AND NOT EXISTS (
       SELECT 1 FROM availability
       WHERE availability.fixtureId = fixtures.id AND NOT present AND playerId IN (SELECT value FROM json_each(?))
     )
     ORDER BY plannedAt DESC, kickOff DESC LIMIT 1`,
    teamId,
    JSON.stringify(attendeeIds),
  ]);
}

export function upsertRotaSettings(connection: SqlConnection, settings: RotaSettings): Promise<void> {
  return upsertEntities(connection, rotaSettingsTable, [settings]);
}
