import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/database/SqlConnection';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
