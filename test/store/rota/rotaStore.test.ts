import { upsertFixtures } from '@/database/queries/fixtures';
import { rotaStore } from '@/store/rota/rotaStore';
import { buildFixture, buildSquad, FIXTURE_ID, openTestStores, type TestStores } from '../../builders';

async function openPlannedStores(): Promise<TestStores> {
  const stores = await openTestStores({ players: buildSquad(10), fixtures: [buildFixture()] });
  await stores.getState(rotaStore).generatePlan(FIXTURE_ID);
  return stores;
}

async function loadStoredPlan(stores: TestStores) {
  const restarted = await stores.restartStores();
  await restarted.getState(rotaStore).loadPlan(FIXTURE_ID);
  return restarted.getState(rotaStore).plan;
}

function swapFirstTwoStarters(stores: TestStores) {
  const { plan, swapPlayers } = stores.getState(rotaStore);
  const [first, second] = plan?.segments[0].assignments ?? [];
  return swapPlayers({ segmentIndex: 0, playerIds: [first.playerId, second.playerId] });
}

test('a generated rota marks the fixture as planned', async () => {
  expect(await loadStoredPlan(await openPlannedStores())).toMatchObject({
    status: 'ready',
    fixture: { status: 'planned' },
  });
});

test('generating again replaces the segments under a new version', async () => {
  const stores = await openPlannedStores();
  await stores.getState(rotaStore).generatePlan(FIXTURE_ID);
  expect(stores.getState(rotaStore).plan?.rota?.version).toBe(2);
  expect(stores.services.sqlite.countRows('rotaSegments')).toBe(10);
});

test('a full disk midway through generating leaves the earlier rota', async () => {
  const stores = await openPlannedStores();
  const { plan, generatePlan } = stores.getState(rotaStore);
  stores.services.sqlite.fillDisk('rotaSettings');
  await expect(generatePlan(FIXTURE_ID, { seed: 99 })).rejects.toThrow('disk is full');
  expect(await loadStoredPlan(stores)).toEqual(plan);
});

test('undoing the only swap restores the rota as generated', async () => {
  const stores = await openPlannedStores();
  const { plan } = stores.getState(rotaStore);
  await swapFirstTwoStarters(stores);
  await stores.getState(rotaStore).undoSwap();
  expect(await loadStoredPlan(stores)).toEqual(plan);
});

test('a new rota has no swaps to undo', async () => {
  const stores = await openPlannedStores();
  await swapFirstTwoStarters(stores);
  await stores.getState(rotaStore).generatePlan(FIXTURE_ID);
  expect(stores.getState(rotaStore).undoStack).toEqual([]);
});

test.each([
  ['generating', (stores: TestStores) => stores.getState(rotaStore).generatePlan(FIXTURE_ID)],
  ['a swap', swapFirstTwoStarters],
])('%s is refused once the match is live', async (_name, changeRota) => {
  const stores = await openPlannedStores();
  await stores.database.write((connection) => upsertFixtures(connection, [buildFixture({ status: 'live' })]));
  await expect(changeRota(stores)).rejects.toThrow('This match has started');
});
