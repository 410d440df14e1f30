import { selectAppearanceTotals, selectEventTotals } from '@/database/queries/seasonStats';
import { createEventDraft } from '@/engine/match/record/eventDraft';
import { readRecordData } from '@/store/record/readRecordData';
import { recordStore, type RecordState } from '@/store/record/recordStore';
import { getErrorMessage } from '@/types/errors';
import { buildRota, FIXTURE_ID, openTestStores, SEASON_ID, TEAM_ID, type TestStores } from '../../builders';
import { buildMatchRecord, buildPlannedSeed, buildRecordSeed, RECORD_PLAN } from '../../builders/records';

const SEASON_FILTER = { teamId: TEAM_ID, seasonId: SEASON_ID, competition: null };
const MINUTES_EDIT = { minutesPlayed: 10, keeperMinutes: 0, possibleMinutes: 40, started: false, startPosition: null };

function readData(stores: TestStores) {
  return stores.database.read((connection) => readRecordData(connection, FIXTURE_ID));
}

test('an edited change reaches the season’s minutes', async () => {
  const stores = await openTestStores(buildRecordSeed());
  const draft = createEventDraft('sub', { id: 'sub', minute: 15, playerId: 'player-6', replacedPlayerId: 'player-5' });
  await stores.getState(recordStore).saveMatchEvent(FIXTURE_ID, draft);
  const totals = await stores.database.read((connection) => selectAppearanceTotals(connection, SEASON_FILTER));
  expect(totals.find((row) => row.playerId === 'player-6')).toMatchObject({ minutes: 25 });
});

test('a deleted goal and its assist leave the season’s totals', async () => {
  const stores = await openTestStores(buildRecordSeed());
  await stores.getState(recordStore).removeMatchEvent(FIXTURE_ID, 'goal');
  const totals = await stores.database.read((connection) => selectEventTotals(connection, SEASON_FILTER));
  expect(totals.filter((row) => row.goals + row.assists > 0)).toEqual([]);
});

test('a forgotten player who is added is also marked present', async () => {
  const stores = await openTestStores(buildRecordSeed());
  await stores.getState(recordStore).savePlayerMinutes(FIXTURE_ID, 'player-7', MINUTES_EDIT);
  expect((await readData(stores)).squad[6]).toMatchObject({ name: 'Hana', present: true });
});

test('clearing a result restores the planned fixture and drops its re-plans', async () => {
  const replannedSegment = { ...RECORD_PLAN[0], id: 'replanned', version: 2 };
  const stores = await openTestStores({ ...buildRecordSeed(), rotaSegments: [...RECORD_PLAN, replannedSegment] });
  await stores.getState(recordStore).clearResult(FIXTURE_ID);
  expect(await readData(stores)).toMatchObject({
    record: { fixture: { status: 'planned', ourScore: null }, events: [], playerMatches: [] },
    plan: RECORD_PLAN,
  });
  expect(stores.services.sqlite.countRows('rotaSegments')).toBe(2);
});

test('an out-of-date rota is not offered as the plan of a result', async () => {
  const stores = await openTestStores({ ...buildPlannedSeed(), rotas: [buildRota({ signature: 'earlier' })] });
  expect((await readData(stores)).plan).toEqual([]);
});

test('a manual result never overwrites a record', async () => {
  const stores = await openTestStores(buildRecordSeed());
  await expect(stores.getState(recordStore).saveManualResult(buildMatchRecord())).rejects.toThrow('already kicked off');
});

test.each<[string, (state: RecordState) => Promise<void>]>([
  ['saveMatchEvent', (state) => state.saveMatchEvent(FIXTURE_ID, createEventDraft('goal'))],
  ['removeMatchEvent', (state) => state.removeMatchEvent(FIXTURE_ID, 'goal')],
  ['savePlayerMinutes', (state) => state.savePlayerMinutes(FIXTURE_ID, 'player-6', MINUTES_EDIT)],
  ['removePlayerMatch', (state) => state.removePlayerMatch(FIXTURE_ID, 'player-6')],
  [
    'saveReviews',
    (state) => state.saveReviews(FIXTURE_ID, [{ playerId: 'player-1', rating: 4, note: null, potm: true }]),
  ],
  ['savePlayedHalfMinutes', (state) => state.savePlayedHalfMinutes(FIXTURE_ID, [20, 10])],
  ['clearResult', (state) => state.clearResult(FIXTURE_ID)],
])('%s leaves the record as it was when the disk fills midway', async (_name, runAction) => {
  const stores = await openTestStores(buildRecordSeed());
  stores.services.sqlite.fillDisk('fixtures');
  expect(await runAction(stores.getState(recordStore)).catch(getErrorMessage)).toMatch(/storage is full/);
  expect((await readData(stores)).record).toEqual(buildMatchRecord());
});
