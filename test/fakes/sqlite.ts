import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection } from '@/database/SqlConnection';

/** Real SQLite that outlives its connections, as a database file outlives the app's process. */
export interface FakeSqlite {
  openConnection(): Promise<SqlConnection>;
  /** Makes every later INSERT, UPDATE and DELETE of a row fail with SQLITE_FULL; with `tableName`, only in that table. */
  fillDisk(tableName?: string): void;
  freeDisk(): void;
  /** While true, every query for rows rejects. */
  setReadsFailing(areFailing: boolean): void;
  /** Makes every later write stay pending. */
  suspendWrites(): void;
  /** Returns the number of driver calls so far. */
  getQueryCount(): number;
  countRows(tableName: string): number;
  listTableNames(): string[];
}

/** `path` names a database file; the default database is in memory. */
export function createFakeSqlite(path = ':memory:'): FakeSqlite {
  const handle = new DatabaseSync(path);
  let queryCount = 0;
  let areWritesSuspended = false;
  let areReadsFailing = false;

  function prepareStatement(sql: string) {
    queryCount++;
    return handle.prepare(sql);
  }

  const connection: SqlConnection = {
    async execute(sql) {
      queryCount++;
      handle.exec(sql);
    },
    async run(sql, parameters) {
      if (areWritesSuspended) await new Promise(() => {});
      prepareStatement(sql).run(...parameters);
    },
    async selectRows(sql, parameters) {
      if (areReadsFailing) throw new Error('disk I/O error');
      return prepareStatement(sql)
        .all(...parameters)
        .map((row) => ({ ...row }));
    },
    async close() {},
  };

  return {
    async openConnection() {
      // node:sqlite enables foreign keys by default, whereas expo-sqlite does not.
      handle.exec('PRAGMA foreign_keys = OFF');
      return withRealmErrors(connection);
    },
    fillDisk: (tableName) => fillDisk(handle, tableName ? [tableName] : listNames(handle, 'main', 'table')),
    freeDisk: () => freeDisk(handle),
    setReadsFailing(areFailing) {
      areReadsFailing = areFailing;
    },
    suspendWrites() {
      areWritesSuspended = true;
    },
    getQueryCount: () => queryCount,
    countRows: (tableName) => Number(handle.prepare(`SELECT count(*) AS rowCount FROM ${tableName}`).get()?.rowCount),
    listTableNames: () => listNames(handle, 'main', 'table'),
  };
}

/** Node creates the driver's errors outside Jest's sandbox, where `instanceof Error` is false for them. */
function withRealmErrors(connection: SqlConnection): SqlConnection {
  function rethrowError(error: Error): never {
    throw new Error(error.message, { cause: error });
  }
  return {
    execute: (sql) => connection.execute(sql).catch(rethrowError),
    run: (sql, parameters) => connection.run(sql, parameters).catch(rethrowError),
    selectRows: (sql, parameters) => connection.selectRows(sql, parameters).catch(rethrowError),
    close: connection.close,
  };
}

function listNames(handle: DatabaseSync, schema: 'main' | 'temp', type: 'table' | 'trigger'): string[] {
  return handle
    .prepare(`SELECT name FROM ${schema}.sqlite_schema WHERE type = ? AND name NOT LIKE 'sqlite%' ORDER BY name`)
    .all(type)
    .map((row) => String(row.name));
}

/**
 * A page limit alone lets a small write succeed in a page that has room. These triggers make each write also allocate
 * more pages than the limit allows. They are temporary, so the app's schema stays as it is.
 */
function fillDisk(handle: DatabaseSync, tableNames: readonly string[]): void {
  handle.exec('PRAGMA temp.max_page_count = 100; CREATE TEMP TABLE IF NOT EXISTS padding (bytes BLOB)');
  for (const tableName of tableNames) {
    for (const operation of ['INSERT', 'UPDATE', 'DELETE']) {
      handle.exec(
        `CREATE TEMP TRIGGER IF NOT EXISTS ${tableName}_${operation} BEFORE ${operation} ON main.${tableName}
         BEGIN INSERT INTO padding VALUES (zeroblob(1000000)); END`,
      );
    }
  }
}

function freeDisk(handle: DatabaseSync): void {
  for (const triggerName of listNames(handle, 'temp', 'trigger')) handle.exec(`DROP TRIGGER temp.${triggerName}`);
}
