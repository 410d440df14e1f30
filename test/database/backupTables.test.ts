import { z } from 'zod';
import { BACKUP_TABLES } from '@/database/backupTables';
import { TABLE_NAMES } from '@/types/backup';
import { openTestStores } from '../builders';

const columnRowsSchema = z.array(z.object({ name: z.string() }));

test('the backup covers every table of the database', async () => {
  const { services } = await openTestStores();

  expect(TABLE_NAMES.map((name) => BACKUP_TABLES[name].name).sort()).toEqual(services.sqlite.listTableNames());
});

test.each(TABLE_NAMES)('the backup covers every column of %s', async (name) => {
  const { database } = await openTestStores();

  const rows = await database.read((connection) =>
    connection.selectRows('SELECT name FROM pragma_table_info(?)', [name]),
  );

  const columnNames = columnRowsSchema.parse(rows).map((row) => row.name);
  expect(Object.keys(BACKUP_TABLES[name].schema.shape).sort()).toEqual(columnNames.sort());
});
