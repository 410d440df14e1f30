import { getFixtureDetails, type FixtureDetails } from '@/engine/fixtures/fixtureDetails';
import { fixtureDetailStore } from '@/store/fixtures/fixtureDetailStore';
import { fixtureFormStore } from '@/store/fixtures/fixtureFormStore';
import { teamStore } from '@/store/teamStore';
import {
  buildAvailability,
  buildDaySeed,
  buildFixture,
  buildGames,
  buildPlayedFixture,
  buildSquad,
  DAY_ID,
  FIXTURE_ID,
  openTestStores,
  TEAM_ID,
  type SeedData,
} from '../builders';

const OWNER = { teamId: TEAM_ID, tournamentDayId: null };

function buildDetails(overrides: Partial<FixtureDetails> = {}): FixtureDetails {
  return { ...getFixtureDetails(buildFixture()), ...overrides };
}

async function openForm(seed: SeedData = {}) {
  const stores = await openTestStores(seed);
  return { ...stores, ...stores.getState(fixtureFormStore), sqlite: stores.services.sqlite };
}

test('a fixture outside every season creates the season it needs', async () => {
  const { createFixture, getState } = await openForm();
  const fixture = await createFixture(OWNER, buildDetails({ date: '2027-08-01', time: '00:00' }));
  expect(getState(teamStore).seasons.find((season) => season.id === fixture.seasonId)?.name).toBe('2027/28');
});

test('a tournament fixture joins the day on its date', async () => {
  const { createFixture } = await openForm(buildDaySeed(1));
  const fixture = await createFixture(OWNER, buildDetails({ competition: 'tournament', date: '2027-01-23' }));
  expect(fixture.tournamentDayId).toBe(DAY_ID);
});

test('two tournament fixtures on a new date share one new day', async () => {
  const { createFixture, sqlite } = await openForm();
  await createFixture(OWNER, buildDetails({ competition: 'tournament' }));
  await createFixture(OWNER, buildDetails({ competition: 'tournament' }));
  expect(sqlite.countRows('tournamentDays')).toBe(1);
});

test('an unnamed day goes when its only game leaves the tournament', async () => {
  const { createFixture, updateFixture, sqlite } = await openForm();
  const fixture = await createFixture(OWNER, buildDetails({ competition: 'tournament' }));
  await updateFixture(fixture.id, buildDetails({ competition: 'cup' }));
  expect([sqlite.countRows('tournamentDays'), sqlite.countRows('fixtures')]).toEqual([0, 1]);
});

test('a named day stays when its only game leaves the tournament', async () => {
  const { updateFixture, sqlite } = await openForm(buildDaySeed(1));
  await updateFixture('game-1', buildDetails({ competition: 'cup' }));
  expect(sqlite.countRows('tournamentDays')).toBe(1);
});

test('a game added to a day has the absences of that day', async () => {
  const availability = [buildAvailability({ fixtureId: 'game-1', present: false })];
  const { createFixture, getState } = await openForm({ ...buildDaySeed(1), availability });
  const game = await createFixture(OWNER, buildDetails({ competition: 'tournament', date: '2027-01-23' }));
  await getState(fixtureDetailStore).loadDetail(game.id);
  expect(getState(fixtureDetailStore).detailsById[game.id]?.summary.players[0].present).toBe(false);
});

test('a short tournament game does not set the defaults of the next league match', async () => {
  const { loadDraft } = await openForm({ ...buildDaySeed(0), fixtures: [buildFixture(), ...buildGames(1)] });
  expect((await loadDraft({ activeTeamId: TEAM_ID })).details).toMatchObject({ format: 7, halfLength: 25 });
});

test.each([buildPlayedFixture(), buildFixture({ status: 'live' })])(
  'refuses a new length for a $status fixture',
  async (fixture) => {
    const { updateFixture } = await openForm({ fixtures: [fixture] });
    await expect(updateFixture(FIXTURE_ID, buildDetails({ halfLength: 20 }))).rejects.toThrow('after kick-off');
  },
);

test('renaming a played fixture keeps its result', async () => {
  const { updateFixture } = await openForm({ fixtures: [buildPlayedFixture({ ourScore: 3 })] });
  const fixture = await updateFixture(FIXTURE_ID, buildDetails({ opponent: 'Elm Road' }));
  expect(fixture).toMatchObject({ opponent: 'Elm Road', status: 'completed', ourScore: 3 });
});

test('refuses a length that ends before an expected arrival', async () => {
  const { updateFixture } = await openForm({
    players: buildSquad(1),
    fixtures: [buildFixture()],
    availability: [buildAvailability({ arrivedMinute: 30 })],
  });
  await expect(updateFixture(FIXTURE_ID, buildDetails({ halfLength: 15 }))).rejects.toThrow('Amara is expected 30 min');
});

test('a full disk leaves no season or day behind', async () => {
  const { createFixture, sqlite } = await openForm();
  sqlite.fillDisk('fixtures');
  const details = buildDetails({ competition: 'tournament', date: '2028-01-15' });
  await expect(createFixture(OWNER, details)).rejects.toThrow('disk is full');
  expect([sqlite.countRows('seasons'), sqlite.countRows('tournamentDays')]).toEqual([1, 0]);
});

test('a game added to a day belongs to the team of that day, whichever team is active', async () => {
  const { loadDraft } = await openForm(buildDaySeed(1));
  const draft = await loadDraft({ activeTeamId: 'team-2', tournamentDayId: DAY_ID });
  expect(draft.team.id).toBe(TEAM_ID);
});

test('an unnamed day is deleted with its only game', async () => {
  const { createFixture, getState, sqlite } = await openForm();
  const fixture = await createFixture(OWNER, buildDetails({ competition: 'tournament' }));
  await getState(fixtureDetailStore).removeFixture(fixture.id);
  expect(sqlite.countRows('tournamentDays')).toBe(0);
});
