import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareDatabase } from '@/database/Database';
import { selectTeams } from '@/database/queries/teams';
import { buildTeam, seedDatabase } from '../builders';
import { createFakeSqlite } from '../fakes/sqlite';

let directory: string;
let databasePath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'evenside-'));
  databasePath = path.join(directory, 'evenside.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

async function openDatabaseFile() {
  return prepareDatabase(await createFakeSqlite(databasePath).openConnection());
}

test('gives a new database its tables and a version', async () => {
  const sqlite = createFakeSqlite();
  const connection = await sqlite.openConnection();

  await prepareDatabase(connection);

  expect(sqlite.listTableNames()).toEqual(expect.arrayContaining(['teams', 'players', 'fixtures', 'playerMatches']));
  expect(await connection.selectRows('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});

test('opens an up-to-date database with its data', async () => {
  await seedDatabase(createFakeSqlite(databasePath), {});

  const database = await openDatabaseFile();

  expect(await database.read(selectTeams)).toEqual([buildTeam()]);
});

test('leaves no table behind when the disk fills during a migration', async () => {
  const sqlite = createFakeSqlite();
  const connection = await sqlite.openConnection();
  await connection.execute('PRAGMA max_page_count = 8');

  await expect(prepareDatabase(connection)).rejects.toThrow('database or disk is full');
  expect(sqlite.listTableNames()).toEqual([]);
});

test('refuses a database from a newer version and leaves its bytes as they were', async () => {
  const sqlite = createFakeSqlite(databasePath);
  await seedDatabase(sqlite, {});
  await (await sqlite.openConnection()).execute('PRAGMA user_version = 99');
  const originalBytes = readFileSync(databasePath);

  await expect(openDatabaseFile()).rejects.toThrow('saved by a newer version');
  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test('refuses a corrupt database and leaves its bytes as they were', async () => {
  await seedDatabase(createFakeSqlite(databasePath), {});
  const corruptBytes = readFileSync(databasePath).fill('damaged', 0, 64);
  writeFileSync(databasePath, corruptBytes);

  await expect(openDatabaseFile()).rejects.toThrow('file is not a database');
  expect(readFileSync(databasePath).equals(corruptBytes)).toBe(true);
});
