import { preferencesStore } from '@/store/preferencesStore';
import { teamStore } from '@/store/teamStore';
import { DEFAULT_TEAM_COLOUR } from '@/theme/teamColours';
import { openTestStores } from '../builders';
import { createFakeServices } from '../fakes';

async function loadStoredPreferences(storedText: string) {
  const services = createFakeServices();
  services.keyValueStorage.valuesByKey.set('preferences', storedText);
  const stores = await openTestStores(undefined, services);
  return stores.getState(preferencesStore).preferences;
}

test.each(['{"appearance":"li', '', 'null', '[]'])('the stored text "%s" gives the defaults', async (storedText) => {
  expect(await loadStoredPreferences(storedText)).toMatchObject({ appearance: 'dark', alertVibration: true });
});

test('an invalid preference leaves the others as stored', async () => {
  const preferences = await loadStoredPreferences('{"appearance":"sepia","alertSound":false}');

  expect(preferences).toMatchObject({ appearance: 'dark', alertSound: false });
});

test('a new team becomes active when the choice cannot be stored', async () => {
  const { services, getState } = await openTestStores({});
  services.keyValueStorage.writeError = new Error('database or disk is full');

  const team = await getState(teamStore).createTeam({
    name: 'Lions',
    defaultFormat: 5,
    colour: DEFAULT_TEAM_COLOUR,
    keeperCredit: 'full',
  });

  expect(getState(preferencesStore).preferences.activeTeamId).toBe(team.id);
});
