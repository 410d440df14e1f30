import { backupTablesSchema, TABLE_NAMES, type BackupTables, type TableName, type TableRow } from '@/types/backup';
import { BACKUP_TABLES } from '../backupTables';
import type { SqlConnection } from '../SqlConnection';
import { deleteEntities, selectEntities, upsertEntities } from '../table';
import { playersTable } from './players';

export async function selectAllTables(connection: SqlConnection): Promise<BackupTables> {
  const tables: BackupTables = backupTablesSchema.parse(Object.fromEntries(TABLE_NAMES.map((name) => [name, []])));

  async function loadTable<Name extends TableName>(target: { [Key in Name]: TableRow<Key>[] }, name: Name) {
    // NOT INDEXED reads in rowid order, which queries use to break ties and which a restore therefore keeps.
    target[name] = await selectEntities(connection, BACKUP_TABLES[name], ['NOT INDEXED']);
  }

  for (const name of TABLE_NAMES) await loadTable(tables, name);
  return tables;
}

export async function replaceAllTables(connection: SqlConnection, tables: BackupTables): Promise<void> {
  const clearTable = <Name extends TableName>(name: Name) => deleteEntities(connection, BACKUP_TABLES[name], ['']);
  const fillTable = <Name extends TableName>(name: Name) =>
    upsertEntities(connection, BACKUP_TABLES[name], tables[name]);

  for (const name of [...TABLE_NAMES].reverse()) await clearTable(name);
  for (const name of TABLE_NAMES) await fillTable(name);
}

export async function selectAllPhotoPaths(connection: SqlConnection): Promise<string[]> {
  const players = await selectEntities(connection, playersTable, ['WHERE photoPath IS NOT NULL']);
  return players.flatMap(({ photoPath }) => photoPath ?? []);
}
