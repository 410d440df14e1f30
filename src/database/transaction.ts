import type { SqlConnection } from './SqlConnection';

export type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

export async function commitOrRollBack<Result>(connection: SqlConnection, task: SqlTask<Result>): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already; the failure of a second ROLLBACK must not hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
