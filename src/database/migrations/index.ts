import { z } from 'zod';
import { UserError } from '@/types/errors';
import type { SqlConnection } from '../SqlConnection';
import { commitOrRollBack } from '../transaction';
import { INITIAL_MIGRATION } from './001-initial';

/** The migration at index N takes a database from version N to N + 1. A released migration is never edited. */
const MIGRATIONS: readonly string[] = [INITIAL_MIGRATION];

const versionRowsSchema = z.tuple([z.object({ user_version: z.int() })]);

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [{ user_version: storedVersion }] = versionRowsSchema.parse(
    await connection.selectRows('PRAGMA user_version', []),
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError('Your data was saved by a newer version of Evenside. Update the app to open it.');
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index++) {
    await commitOrRollBack(connection, () =>
      connection.execute(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
