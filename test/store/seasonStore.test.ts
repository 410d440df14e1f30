import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import moment from 'moment';
import { findSeason } from '@/engine/seasons/seasons';
import { seasonStore } from '@/store/seasonStore';
import { teamStore } from '@/store/teamStore';
import { formatIsoDate } from '@/utils/dates';
import { buildFixture, buildSeason, buildTeam, buildTournamentDay, openTestStores } from '../builders';
import { readTables } from '../builders/backups';

const NEXT_SEASON = buildSeason({ id: 'season-next', name: '2027/28', startDate: '2027-08-01', endDate: '2028-07-31' });

test('creates the season that a fixture and a tournament day need when theirs is shortened', async () => {
  const stores = await openTestStores({
    seasons: [buildSeason(), NEXT_SEASON],
    fixtures: [buildFixture({ kickOff: '2027-07-31T23:30' })],
    tournamentDays: [buildTournamentDay({ date: '2027-07-01' })],
  });
  const { saveSeason } = stores.getState(seasonStore);
  await saveSeason(buildSeason({ endDate: '2027-06-30' }));

  const { seasons, fixtures, tournamentDays } = await readTables(stores.services);

  const addedSeason = seasons[2];
  expect(addedSeason).toMatchObject({
    name: '1 Jul 2027 – 31 Jul 2027',
    startDate: '2027-07-01',
    endDate: '2027-07-31',
  });
  expect([fixtures[0].seasonId, tournamentDays[0].seasonId]).toEqual([addedSeason.id, addedSeason.id]);
});

test('keeps a fixture on the evening of the last day in its season', async () => {
  const stores = await openTestStores({ fixtures: [buildFixture({ kickOff: '2027-01-16T23:30' })] });

  expect(await stores.getState(seasonStore).saveSeason(buildSeason({ endDate: '2027-01-16' }))).toEqual([]);
});

test('leaves another team’s fixtures in their season', async () => {
  const otherFixture = buildFixture({ teamId: 'team-2', seasonId: 'season-team-2' });
  const stores = await openTestStores({ teams: [buildTeam(), buildTeam({ id: 'team-2' })], fixtures: [otherFixture] });

  await stores.getState(seasonStore).saveSeason(buildSeason({ startDate: '2026-09-01' }));

  expect((await readTables(stores.services)).fixtures).toEqual([otherFixture]);
});

test.each([
  ['starts on its last day', { startDate: '2027-07-31' }, 'startDate'],
  ['ends on its first day', { startDate: '2025-08-01', endDate: '2026-08-01' }, 'endDate'],
  ['contains it', { startDate: '2025-08-01' }, null],
])('refuses a season that overlaps another because it %s', async (_description, dates, field) => {
  const stores = await openTestStores({});

  await expect(stores.getState(seasonStore).saveSeason({ ...NEXT_SEASON, ...dates })).rejects.toMatchObject({
    field,
    message: 'Seasons can’t overlap, and 2026/27 runs 1 Aug 2026 – 31 Jul 2027.',
  });
});

test.each([
  ['a fixture', { fixtures: [buildFixture()] }],
  ['a tournament day', { tournamentDays: [buildTournamentDay()] }],
])('refuses to delete a season that has %s', async (_description, seed) => {
  const stores = await openTestStores({ ...seed, seasons: [buildSeason(), NEXT_SEASON] });

  await expect(stores.getState(seasonStore).removeSeason(buildSeason())).rejects.toThrow('once it has no fixtures');
});

test('refuses to delete a team’s only season', async () => {
  const stores = await openTestStores({});

  await expect(stores.getState(seasonStore).removeSeason(buildSeason())).rejects.toThrow('at least one season');
});

test('keeps the seasons as they were when the disk fills while fixtures move', async () => {
  const stores = await openTestStores({ fixtures: [buildFixture()] });
  stores.services.sqlite.fillDisk('fixtures');

  await expect(stores.getState(seasonStore).saveSeason(buildSeason({ endDate: '2026-12-31' }))).rejects.toThrow(
    'disk is full',
  );

  expect((await readTables(stores.services)).seasons).toEqual([buildSeason()]);
});

test('after any change of dates, no seasons overlap and each fixture is in the season of its date', async () => {
  const createDateArbitrary = (firstDate: string, dayCount: number) =>
    fc.nat(dayCount).map((dayIndex) => formatIsoDate(moment(firstDate).add(dayIndex, 'days')));
  const fixtureDatesArbitrary = fc.array(createDateArbitrary('2026-08-01', 364), { minLength: 1 });
  const seasonDateArbitrary = createDateArbitrary('2026-05-01', 550);

  const property = fc.asyncProperty(
    fixtureDatesArbitrary,
    fc.tuple(seasonDateArbitrary, seasonDateArbitrary),
    async (fixtureDates, seasonDates) => {
      const fixtures = fixtureDates.map((date, index) =>
        buildFixture({ id: `fixture-${index}`, kickOff: `${date}T10:30` }),
      );
      const stores = await openTestStores({ fixtures });
      const [startDate, endDate] = [...seasonDates].sort();

      await stores.getState(seasonStore).saveSeason(buildSeason({ startDate, endDate }));

      const seasons = sortBy(stores.getState(teamStore).seasons, ['startDate']);
      const seasonIds = (await readTables(stores.services)).fixtures.map(({ seasonId }) => seasonId);
      expect(seasons.slice(1).filter((season, index) => season.startDate <= seasons[index].endDate)).toEqual([]);
      expect(seasonIds).toEqual(fixtureDates.map((date) => findSeason(seasons, date)?.id));
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});
