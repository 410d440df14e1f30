import type { SqlConnection } from '@/database/SqlConnection';
import type { Failure } from '../options';

export interface FailureSwitch {
  failure: Failure | undefined;
}

/** The queries of start-up, which must succeed for a screen to reach its own error state. */
const START_UP_QUERY_PATTERN = /^PRAGMA|^SELECT (teams|seasons)\.\*|status = 'live'$/;

export function assertDiskHasSpace({ failure }: FailureSwitch): void {
  if (failure === 'write') throw new Error('database or disk is full');
}

export function injectFailures(connection: SqlConnection, failureSwitch: FailureSwitch): SqlConnection {
  return {
    ...connection,
    async run(sql, parameters) {
      assertDiskHasSpace(failureSwitch);
      await connection.run(sql, parameters);
    },
    async selectRows(sql, parameters) {
      if (failureSwitch.failure === 'read' && !START_UP_QUERY_PATTERN.test(sql)) throw new Error('disk I/O error');
      return connection.selectRows(sql, parameters);
    },
  };
}
