import type { Backup } from '@/types/backup';
import { checkRows, checkTable, ROW_LABELS, type RowCheck } from './damage';

/** Reports `fault` for a row whose key an earlier row has. A row with a null key is exempt. */
function createUniquenessCheck<Row>(getKey: (row: Row) => string | null, fault = 'appears twice'): RowCheck<Row> {
  const seenKeys = new Set<string>();
  return (row) => {
    const key = getKey(row);
    if (key === null) return null;
    if (seenKeys.has(key)) return fault;
    seenKeys.add(key);
    return null;
  };
}

/** Checks every primary key and unique index of the database. */
export function checkDuplicates({ tables, photos }: Backup): void {
  for (const name of [
    'teams',
    'seasons',
    'players',
    'tournamentDays',
    'fixtures',
    'rotaSegments',
    'matchEvents',
  ] as const) {
    checkTable(
      tables,
      name,
      createUniquenessCheck(({ id }) => id),
    );
  }
  for (const name of ['rotaSettings', 'rotas'] as const) {
    checkTable(
      tables,
      name,
      createUniquenessCheck(({ fixtureId }) => fixtureId),
    );
  }
  for (const name of ['availability', 'playerMatches'] as const) {
    checkTable(
      tables,
      name,
      createUniquenessCheck((row) => `${row.fixtureId} ${row.playerId}`),
    );
  }
  checkTable(
    tables,
    'liveLogEntries',
    createUniquenessCheck((entry) => `${entry.fixtureId} ${entry.sequence}`),
  );
  checkRows(
    photos,
    ROW_LABELS.photos,
    createUniquenessCheck(({ playerId }) => playerId),
  );

  checkTable(
    tables,
    'players',
    createUniquenessCheck(
      ({ teamId, number, archived }) => (archived || number === null ? null : `${teamId} ${number}`),
      'has the same shirt number as a teammate',
    ),
  );
  checkTable(
    tables,
    'fixtures',
    createUniquenessCheck(
      ({ status }) => (status === 'live' ? status : null),
      'is live at the same time as another match',
    ),
  );
  checkTable(
    tables,
    'rotaSegments',
    createUniquenessCheck(
      (segment) => `${segment.fixtureId} ${segment.version} ${segment.startMinute}`,
      'starts at the same minute as another in its rota',
    ),
  );
}
