import { selectRota, upsertRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import { getTotalMinutes } from '@/engine/fixtures/dayTotals';
import { getDefaultRotaOptions } from '@/engine/rota/settings';
import { getSpread } from '@/engine/rota/summary';
import { KeeperChoiceError } from '@/store/tournament/planRemainingGames';
import { tournamentStore, type DayDetail } from '@/store/tournament/tournamentStore';
import {
  buildDaySeed,
  buildGames,
  buildSquad,
  DAY_ID,
  openTestStores,
  type SeedData,
  type TestStores,
} from '../builders';

const KEEP_EDITS = { isReplacingHandEdits: false };

async function openDay(seed: SeedData) {
  const stores = await openTestStores(seed);
  return { stores, ...stores.getState(tournamentStore) };
}

async function readDay({ getState }: TestStores): Promise<DayDetail> {
  await getState(tournamentStore).loadDay(DAY_ID);
  const detail = getState(tournamentStore).detailsById[DAY_ID];
  if (!detail) throw new Error(`No detail was loaded for tournamentDayId ${DAY_ID}`);
  return detail;
}

function markEditedByHand({ database }: TestStores, fixtureId: string): Promise<void> {
  return database.write(async (connection) => {
    const rota = await selectRota(connection, fixtureId);
    if (rota) await upsertRota(connection, { ...rota, editedByHand: true });
  });
}

function readSegments({ database }: TestStores, fixtureId: string) {
  return database.read((connection) => selectPlannedSegments(connection, fixtureId));
}

test('planning five games for eight players keeps day totals within one change interval', async () => {
  const { stores, planDay } = await openDay(buildDaySeed(5));
  await planDay(DAY_ID, KEEP_EDITS);
  const { games, playerMinutes } = await readDay(stores);
  expect(games.map((game) => game.stage)).toEqual(Array(5).fill('ready'));
  expect(getSpread(playerMinutes.map(getTotalMinutes))).toBeLessThanOrEqual(5);
});

test('keeper turns spread over the day', async () => {
  const { stores, planDay } = await openDay(buildDaySeed(2));
  await planDay(DAY_ID, KEEP_EDITS);
  expect((await readDay(stores)).playerMinutes.map((row) => row.keeperMinutes)).toEqual(Array(8).fill(5));
});

test('whole-day settings apply to every game', async () => {
  const { stores, planDay } = await openDay(buildDaySeed(2));
  await planDay(DAY_ID, { ...KEEP_EDITS, settings: { ...getDefaultRotaOptions([]), changeEvery: 10 } });
  expect((await readSegments(stores, 'game-2')).map((segment) => segment.startMinute)).toEqual([0, 10]);
});

test('planning keeps a rota edited by hand unless told to replace it', async () => {
  const { stores, planDay } = await openDay(buildDaySeed(2));
  await planDay(DAY_ID, KEEP_EDITS);
  await markEditedByHand(stores, 'game-2');
  const expectedSegments = await readSegments(stores, 'game-2');
  await planDay(DAY_ID, KEEP_EDITS);
  expect(await readSegments(stores, 'game-2')).toEqual(expectedSegments);
});

test('asks for a choice when three players list goalkeeper', async () => {
  const players = buildSquad(8, (index) => ({ positions: index < 3 ? ['GK'] : [] }));
  const { planDay } = await openDay({ ...buildDaySeed(2), players });
  await expect(planDay(DAY_ID, KEEP_EDITS)).rejects.toBeInstanceOf(KeeperChoiceError);
});

test('an absence applies to every remaining game', async () => {
  const { stores, setDayPresence } = await openDay(buildDaySeed(3));
  await setDayPresence(DAY_ID, ['player-1'], false);
  expect((await readDay(stores)).games.map((game) => game.players[0].present)).toEqual([false, false, false]);
});

test('a new date moves the games with their kick-off times, across a clock change', async () => {
  const { stores, updateDay } = await openDay(buildDaySeed(2));
  await updateDay(DAY_ID, { name: 'Spring Sixes', date: '2027-03-28' });
  const { games } = await readDay(stores);
  expect(games.map((game) => game.fixture.kickOff)).toEqual(['2027-03-28T10:00', '2027-03-28T11:00']);
});

test('refuses to delete a day with a live game', async () => {
  const fixtures = buildGames(1).map((game) => ({ ...game, status: 'live' as const }));
  const { removeDay } = await openDay({ ...buildDaySeed(0), fixtures });
  await expect(removeDay(DAY_ID)).rejects.toThrow('still going');
});

test('a full disk leaves no game of the day planned', async () => {
  const { stores, planDay } = await openDay(buildDaySeed(2));
  stores.services.sqlite.fillDisk('rotaSettings');
  await expect(planDay(DAY_ID, KEEP_EDITS)).rejects.toThrow('disk is full');
  expect(stores.services.sqlite.countRows('rotas')).toBe(0);
});
