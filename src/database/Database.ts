import { createTaskQueue } from '@/utils/createTaskQueue';
import { applyMigrations } from './migrations';
import type { SqlConnection } from './SqlConnection';
import { commitOrRollBack, type SqlTask } from './transaction';

/**
 * Serialises access to the one connection, because a query issued during a transaction would run inside it.
 * A task must use the connection it receives: a nested `read` or `write` would wait for its own caller.
 */
export interface Database {
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` as one transaction and resolves once it is committed. */
  write<Result>(task: SqlTask<Result>): Promise<Result>;
}

/** Configures and migrates `connection`. On failure it closes the connection and leaves the file as it was. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => commitOrRollBack(connection, task)),
  };
}
