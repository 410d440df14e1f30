import { selectPlayers, upsertPlayers } from '@/database/queries/players';
import { selectTeams, upsertTeam } from '@/database/queries/teams';
import { getErrorMessage } from '@/types/errors';
import { buildPlayer, buildTeam, openTestStores, TEAM_ID } from '../builders';

test('keeps a committed write over a restart', async () => {
  const stores = await openTestStores();
  await stores.database.write((connection) => upsertTeam(connection, buildTeam()));

  const { database } = await stores.restartStores();

  expect(await database.read(selectTeams)).toEqual([buildTeam()]);
});

test('rolls back every statement of a task that throws', async () => {
  const { database } = await openTestStores();

  const write = database.write(async (connection) => {
    await upsertTeam(connection, buildTeam());
    throw new Error('Task failed');
  });

  await expect(write).rejects.toThrow('Task failed');
  expect(await database.read(selectTeams)).toEqual([]);
});

test('hides an uncommitted row from a read that starts during the transaction', async () => {
  const { database } = await openTestStores();
  let concurrentRead: Promise<unknown> | undefined;

  const write = database.write(async (connection) => {
    await upsertTeam(connection, buildTeam());
    concurrentRead = database.read(selectTeams);
    throw new Error('Task failed');
  });

  await expect(write).rejects.toThrow('Task failed');
  expect(await concurrentRead).toEqual([]);
});

test('commits overlapping writes in call order', async () => {
  const { database } = await openTestStores();

  await Promise.all(
    ['First', 'Second', 'Third'].map((name) =>
      database.write((connection) => upsertTeam(connection, buildTeam({ name }))),
    ),
  );

  expect(await database.read(selectTeams)).toEqual([buildTeam({ name: 'Third' })]);
});

test('reports a full disk in the coach’s words', async () => {
  const { database, services } = await openTestStores({});
  services.sqlite.fillDisk();

  const message = await database
    .write((connection) => upsertPlayers(connection, [buildPlayer()]))
    .catch(getErrorMessage);

  expect(message).toMatch(/storage is full/);
});

test('rolls back the earlier statements when the disk fills midway', async () => {
  const { database, services } = await openTestStores();
  services.sqlite.fillDisk('players');

  const write = database.write(async (connection) => {
    await upsertTeam(connection, buildTeam());
    await upsertPlayers(connection, [buildPlayer()]);
  });

  await expect(write).rejects.toThrow('database or disk is full');
  expect(await database.read(selectTeams)).toEqual([]);
});

test('accepts the same write once space is freed', async () => {
  const { database, services } = await openTestStores({});
  const savePlayer = () => database.write((connection) => upsertPlayers(connection, [buildPlayer()]));
  services.sqlite.fillDisk();
  await expect(savePlayer()).rejects.toThrow('database or disk is full');

  services.sqlite.freeDisk();
  await savePlayer();

  expect(await database.read((connection) => selectPlayers(connection, TEAM_ID))).toEqual([buildPlayer()]);
});
