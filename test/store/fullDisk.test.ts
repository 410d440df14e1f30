import { selectAllTables } from '@/database/queries/backup';
import { fixtureDetailStore } from '@/store/fixtures/fixtureDetailStore';
import { fixtureFormStore } from '@/store/fixtures/fixtureFormStore';
import { seasonStore } from '@/store/seasonStore';
import { squadStore } from '@/store/squad/squadStore';
import { teamStore } from '@/store/teamStore';
import { tournamentStore } from '@/store/tournament/tournamentStore';
import { getErrorMessage } from '@/types/errors';
import {
  buildDaySeed,
  buildFixture,
  buildPlayer,
  buildSeason,
  buildSquad,
  buildTeam,
  DAY_ID,
  FIXTURE_ID,
  openTestStores,
  TEAM_ID,
  type TestStores,
} from '../builders';

const PHOTO_PATH = 'photos/zara.jpg';
const ZARA = buildPlayer({ id: 'zara', name: 'Zara', number: 20, photoPath: PHOTO_PATH });
const ARCHIVED_PLAYER = buildPlayer({ id: 'yusuf', name: 'Yusuf', number: 21, archived: true });
const EMPTY_SEASON = buildSeason({ id: 'season-2', name: '2027/28', startDate: '2027-08-01', endDate: '2028-07-31' });

/** The edits and deletions. Each form's own tests cover its first save. */
const SAVES: Record<string, (stores: TestStores) => Promise<unknown>> = {
  'editing a team': ({ getState }) => getState(teamStore).updateTeam(TEAM_ID, buildTeam({ name: 'Lions' })),
  'deleting a team': ({ getState }) => getState(teamStore).removeTeam(TEAM_ID),
  'removing a photo': ({ getState }) => getState(squadStore).updatePlayer(ZARA.id, { ...ZARA, photoPath: null }),
  'removing a player': ({ getState }) => getState(squadStore).removePlayer(ZARA.id),
  'restoring a player': ({ getState }) => getState(squadStore).restorePlayer(ARCHIVED_PLAYER.id),
  'deleting a season': ({ getState }) => getState(seasonStore).removeSeason(EMPTY_SEASON),
  'editing a fixture': ({ getState }) =>
    getState(fixtureFormStore).updateFixture(FIXTURE_ID, { ...buildFixture(), date: '2027-01-23', time: '11:00' }),
  'deleting a fixture': ({ getState }) => getState(fixtureDetailStore).removeFixture(FIXTURE_ID),
  'moving a tournament day': ({ getState }) =>
    getState(tournamentStore).updateDay(DAY_ID, { name: 'Spring Cup', date: '2027-03-06' }),
  'deleting a tournament day': ({ getState }) => getState(tournamentStore).removeDay(DAY_ID),
  'unticking a player for a day': ({ getState }) => getState(tournamentStore).setDayPresence(DAY_ID, [ZARA.id], false),
};

async function openOnFullDisk(): Promise<TestStores> {
  const daySeed = buildDaySeed(2);
  const stores = await openTestStores({
    ...daySeed,
    seasons: [buildSeason(), EMPTY_SEASON],
    players: [...buildSquad(8), ZARA, ARCHIVED_PLAYER],
    fixtures: [...(daySeed.fixtures ?? []), buildFixture()],
  });
  stores.services.photos.base64ByPath.set(PHOTO_PATH, '/9j/2Q==');
  stores.services.sqlite.fillDisk();
  return stores;
}

describe.each(Object.entries(SAVES))('%s on a full disk', (_name, save) => {
  test('says that the storage is full', async () => {
    const stores = await openOnFullDisk();

    expect(await save(stores).catch(getErrorMessage)).toMatch(/storage is full/);
  });

  test('keeps every row and photo', async () => {
    const stores = await openOnFullDisk();
    const expectedTables = await stores.database.read(selectAllTables);

    await expect(save(stores)).rejects.toThrow();

    expect(await stores.database.read(selectAllTables)).toEqual(expectedTables);
    expect(stores.services.photos.base64ByPath.has(PHOTO_PATH)).toBe(true);
  });
});
