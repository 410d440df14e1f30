import { screen } from '@testing-library/react-native';
import { serializeBackup } from '@/engine/backup/backupFile';
import { buildPlayer, buildTeam } from '../../builders';
import { buildBackup, readTables } from '../../builders/backups';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';
import { openSettings } from './openSettings';

const BACKUP_TEXT = serializeBackup(buildBackup());
const OLD_DATA = { teams: [buildTeam({ name: 'Old team' })], players: [buildPlayer({ name: 'Old player' })] };

async function chooseFile(app: RenderedApp, text: string): Promise<void> {
  app.services.files.setPickedText(text);
  await pressButton(app.user, 'Restore from a file');
}

async function openReview(): Promise<RenderedApp> {
  const app = await openSettings(OLD_DATA, /^Backup/);
  await chooseFile(app, BACKUP_TEXT);
  return app;
}

async function confirmRestore(app: RenderedApp): Promise<void> {
  await pressButton(app.user, 'Restore this backup');
  await pressButton(app.user, 'Replace everything');
}

test('shows the date of the last backup in Settings', async () => {
  const app = await openSettings(OLD_DATA, /^Backup/);

  await pressButton(app.user, 'Back up now');
  await screen.findByText('Last backup today at 09:00');
  await pressButton(app.user, 'Back');

  expect(await screen.findByRole('button', { name: /^Backup.*Last backup today at 09:00/ })).toBeOnTheScreen();
});

test('says that no backup was made when the disk is full', async () => {
  const app = await openSettings(OLD_DATA, /^Backup/);
  app.services.files.shareError = new Error('ENOSPC');

  await pressButton(app.user, 'Back up now');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('names the cause when the file is truncated', async () => {
  const app = await openSettings(OLD_DATA, /^Backup/);

  await chooseFile(app, BACKUP_TEXT.slice(0, -1));

  expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
});

test('shows what the file holds before it restores', async () => {
  await openReview();

  expect(await screen.findByText('Made yesterday at 18:30')).toBeOnTheScreen();
  expect(screen.getByText('Riverside U10')).toBeOnTheScreen();
  expect(screen.getByText('4 players · 2 fixtures, 1 played')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 1')).toBeOnTheScreen();
});

test('keeps the data when the coach backs out of the confirmation', async () => {
  const app = await openReview();
  await pressButton(app.user, 'Restore this backup');
  await screen.findByText(/Everything on this phone for Old team goes/);

  await pressButton(app.user, 'Keep my data');

  expect((await readTables(app.services)).teams).toEqual(OLD_DATA.teams);
});

test('returns from the review to the Backup screen on Back', async () => {
  const app = await openReview();
  await screen.findByText('Made yesterday at 18:30');

  await pressButton(app.user, 'Back');

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});

test('shows a busy state until the restore ends', async () => {
  const app = await openReview();
  app.services.photos.writePhotoBase64 = () => new Promise(() => undefined);

  await confirmRestore(app);

  expect(await screen.findByRole('button', { name: 'Restoring…' })).toBeBusy();
});

test('says that nothing was changed when the disk fills during the restore', async () => {
  const app = await openReview();
  app.services.sqlite.fillDisk('matchEvents');

  await confirmRestore(app);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
});

test('shows the restored squad on a tab that had loaded the old one', async () => {
  const app = await renderApp(OLD_DATA);
  await openTab(app.user, 'Squad');
  await screen.findByText('Old player');
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(app.user, /^Backup/);
  await chooseFile(app, BACKUP_TEXT);

  await confirmRestore(app);
  await openTab(app.user, 'Squad');

  expect(await screen.findByText('Amara')).toBeOnTheScreen();
  expect(screen.queryByText('Old player', { includeHiddenElements: true })).toBeNull();
});

test('restores from the first-launch form straight to the tabs, also after a name was typed', async () => {
  const app = await renderApp();
  await app.user.type(await screen.findByLabelText('Team name'), 'Riv');
  await pressButton(app.user, 'Restore from a backup');
  await chooseFile(app, BACKUP_TEXT);

  await pressButton(app.user, 'Restore this backup');

  expect(await screen.findByRole('button', { name: 'Riverside U10, switch team' })).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Evenside', { includeHiddenElements: true })).toBeNull();
});
