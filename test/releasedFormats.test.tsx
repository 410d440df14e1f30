// The files in fixtures/v1 were written by release 1.0.0 and are never regenerated: every later release must open them.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { openTestStores } from './builders';
import { readTables } from './builders/backups';
import { createFakeServices, type FakeServices } from './fakes';
import { renderApp } from './renderApp';
import { importText } from './store/backup/transfer';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/v1');
const BACKUP_TEXT = readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'evenside-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function openDatabaseCopy(): Promise<FakeServices> {
  const databasePath = path.join(mkdtempSync(path.join(temporaryDirectory, 'copy-')), 'database.sqlite');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'database.sqlite'), databasePath);
  return createFakeServices(databasePath);
}

async function restoreBackup(): Promise<FakeServices> {
  const stores = await openTestStores();
  await importText(stores, BACKUP_TEXT);
  return stores.services;
}

describe.each([
  ['database', openDatabaseCopy],
  ['backup', restoreBackup],
])('a version 1 %s', (_, openServices) => {
  test('keeps every row and field', async () => {
    const expectedTables = JSON.parse(BACKUP_TEXT).tables;
    expectedTables.players[0].photoPath = expect.stringMatching(/\.jpg$/);

    expect(await readTables(await openServices())).toMatchObject(expectedTables);
  });

  test('shows its season’s results', async () => {
    const { user } = await renderApp(undefined, await openServices());

    await user.press(await screen.findByRole('tab', { name: 'Stats' }));

    expect(await screen.findByLabelText('Won: 2')).toBeVisible();
  });

  test('resumes its live match', async () => {
    await renderApp(undefined, await openServices());

    expect(await screen.findByRole('button', { name: /Return to the live match/ })).toHaveTextContent(
      /1–0 v Hillside Colts/,
    );
  });
});
