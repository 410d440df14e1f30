import { serializeBackup } from '@/engine/backup/backupFile';
import { backupStore } from '@/store/backup/backupStore';
import { alertStore } from '@/store/match/alertStore';
import { matchStore } from '@/store/match/matchStore';
import { preferencesStore } from '@/store/preferencesStore';
import { squadStore } from '@/store/squad/squadStore';
import { TABLE_NAMES, type Backup } from '@/types/backup';
import { LIMITS } from '@/types/limits';
import { buildPlayer, buildTeam, openTestStores, TEAM_ID, type TestStores } from '../../builders';
import { buildBackup, LIVE_FIXTURE_ID, readTables } from '../../builders/backups';
import { PICKED_PHOTO_BASE64 } from '../../fakes/photoStorage';
import { exportText, importText } from './transfer';

const OLD_PHOTO = { path: 'photos/old.jpg', base64: '/9j/AAAA' };

/** Opens a phone that has one team, with one player who has a photo. */
async function openUsedPhone(): Promise<TestStores> {
  const stores = await openTestStores({
    teams: [buildTeam({ name: 'Old team' })],
    players: [buildPlayer({ id: 'old-player', photoPath: OLD_PHOTO.path })],
  });
  stores.services.photos.base64ByPath.set(OLD_PHOTO.path, OLD_PHOTO.base64);
  return stores;
}

async function openRestoredPhone(backup: Backup = buildBackup()): Promise<TestStores> {
  const stores = await openTestStores();
  await importText(stores, serializeBackup(backup));
  return stores;
}

async function readContents({ services }: TestStores) {
  return { tables: await readTables(services), photos: new Map(services.photos.base64ByPath) };
}

describe('export', () => {
  test('shares one JSON file that is named after the day', async () => {
    const stores = await openUsedPhone();

    await exportText(stores);

    expect(stores.services.files.sharedFiles).toMatchObject([
      { fileName: 'evenside-backup-2027-01-11.json', mimeType: 'application/json' },
    ]);
  });

  test('holds a photo’s bytes and not its path', async () => {
    const text = await exportText(await openUsedPhone());

    expect(text).toContain(OLD_PHOTO.base64);
    expect(text).not.toContain(OLD_PHOTO.path);
  });

  test.each([
    ['missing', (photos: Map<string, string>) => photos.clear()],
    ['empty', (photos: Map<string, string>) => photos.set(OLD_PHOTO.path, '')],
  ])('leaves out a photo whose file is %s', async (_description, damagePhotos) => {
    const source = await openUsedPhone();
    damagePhotos(source.services.photos.base64ByPath);
    const target = await openTestStores();

    await importText(target, await exportText(source));

    expect((await readTables(target.services)).players).toMatchObject([{ id: 'old-player', photoPath: null }]);
  });

  test('records no backup date when the file cannot be written', async () => {
    const stores = await openUsedPhone();
    stores.services.files.shareError = new Error('ENOSPC');

    await expect(exportText(stores)).rejects.toThrow('ENOSPC');

    expect(stores.getState(preferencesStore).preferences.lastBackupAt).toBeNull();
  });

  test('can be imported after a player in a planned rota was deleted', async () => {
    const source = await openRestoredPhone();
    await source.getState(matchStore).discardMatch();
    await source.getState(squadStore).removePlayer('player-3');
    const target = await openTestStores();

    await importText(target, await exportText(source));

    expect((await readTables(target.services)).rotaSegments).toEqual((await readTables(source.services)).rotaSegments);
  });
});

describe('import', () => {
  test('refuses a file over the size limit without reading it', async () => {
    const stores = await openUsedPhone();
    const readText = jest.fn();
    stores.services.files.pickedFile = { byteCount: LIMITS.backupByteCount + 1, readText };

    await expect(stores.getState(backupStore).pickBackup()).rejects.toThrow('too large');

    expect(readText).not.toHaveBeenCalled();
  });

  test('reads a file that was re-saved with a byte order mark', async () => {
    const stores = await openTestStores();
    stores.services.files.setPickedText(`\uFEFF${serializeBackup(buildBackup())}`);

    expect(await stores.getState(backupStore).pickBackup()).toEqual(buildBackup());
  });

  test('replaces every row and photo that was on the phone', async () => {
    const stores = await openUsedPhone();

    await importText(stores, serializeBackup(buildBackup()));

    expect(await readContents(stores)).toEqual(await readContents(await openRestoredPhone()));
  });

  test('never takes a photo’s path from the file', async () => {
    const backup = buildBackup();
    for (const player of backup.tables.players) player.photoPath = '../SQLite/evenside.db';

    const { tables, photos } = await readContents(await openRestoredPhone(backup));

    expect(tables.players.flatMap(({ photoPath }) => photoPath ?? [])).toEqual(['photos/photo-1.jpg']);
    expect([...photos]).toEqual([['photos/photo-1.jpg', PICKED_PHOTO_BASE64]]);
  });

  test('changes nothing when the disk fills between two photos', async () => {
    const stores = await openUsedPhone();
    const backup = buildBackup();
    backup.photos.push({ playerId: 'player-2', jpegBase64: PICKED_PHOTO_BASE64 });
    const expectedContents = await readContents(stores);
    stores.services.photos.maxPhotoCount = 2;

    await expect(importText(stores, serializeBackup(backup))).rejects.toThrow('ENOSPC');

    expect(await readContents(stores)).toEqual(expectedContents);
  });

  test.each(TABLE_NAMES)('changes nothing when the disk fills while %s is written', async (tableName) => {
    const stores = await openUsedPhone();
    const expectedContents = await readContents(stores);
    stores.services.sqlite.fillDisk(tableName);

    await expect(importText(stores, serializeBackup(buildBackup()))).rejects.toThrow('disk is full');

    expect(await readContents(stores)).toEqual(expectedContents);
  });

  test('succeeds although a replaced photo cannot be deleted', async () => {
    const stores = await openUsedPhone();
    stores.services.photos.deletePhoto = () => Promise.reject(new Error('EACCES'));

    await importText(stores, serializeBackup(buildBackup()));

    expect((await readTables(stores.services)).teams).toEqual(buildBackup().tables.teams);
  });

  test('drops what the stores had loaded', async () => {
    const stores = await openUsedPhone();
    await stores.getState(squadStore).loadSquad(TEAM_ID);

    await importText(stores, serializeBackup(buildBackup()));

    expect(stores.getState(squadStore).playersByTeamId).toEqual({});
  });
});

describe('a live match', () => {
  test('continues on another phone with its clock, events and line-up', async () => {
    const source = await openRestoredPhone();
    await source.getState(matchStore).performAction({ type: 'logEvent', eventType: 'goal', playerId: 'player-2' });
    await source
      .getState(matchStore)
      .performAction({ type: 'injury', playerId: 'player-3', replacementId: 'player-4' });
    await source.getState(matchStore).replan();
    const target = await openTestStores();

    await importText(target, await exportText(source));

    expect(target.getState(matchStore).clockMs).toBe(5 * 60_000);
    expect(target.getState(matchStore).match?.state).toMatchObject({
      lineup: ['player-1', 'player-2', 'player-4'],
      events: source.getState(matchStore).match?.state.events,
      planVersion: 2,
    });
  });

  test('gets its alerts when it is restored', async () => {
    const { services } = await openRestoredPhone();

    expect(services.alerts.getPendingAlerts()).toMatchObject([{ fixtureId: LIVE_FIXTURE_ID }]);
  });

  test('loses its alerts when an import replaces it', async () => {
    const stores = await openRestoredPhone();
    expect(stores.getState(alertStore).listDueAlerts()).toHaveLength(1);

    await importText(stores, await exportText(await openUsedPhone()));

    expect(stores.services.alerts.getPendingAlerts()).toEqual([]);
  });
});
