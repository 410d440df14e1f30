import { range } from 'es-toolkit';
import { fixtureListStore, PAGE_SIZE } from '@/store/fixtures/fixtureListStore';
import type { PlayerMatch } from '@/types/record';
import {
  buildDaySeed,
  buildFixture,
  buildGames,
  buildPlayedFixture,
  buildPlayerMatch,
  buildSquad,
  buildTournamentDay,
  openTestStores,
  TEAM_ID,
  type SeedData,
} from '../builders';

async function loadList(seed: SeedData, limit = PAGE_SIZE) {
  const stores = await openTestStores(seed);
  const initialQueryCount = stores.services.sqlite.getQueryCount();
  await stores.getState(fixtureListStore).loadList(TEAM_ID, null, limit);
  const queryCount = stores.services.sqlite.getQueryCount() - initialQueryCount;
  return { ...stores.getState(fixtureListStore).listsByTeamId[TEAM_ID], queryCount };
}

function buildResults(count: number): SeedData {
  return { fixtures: range(count).map((index) => buildPlayedFixture({ id: `fixture-${index}` })) };
}

async function loadSpread(rows: readonly Partial<PlayerMatch>[]) {
  const { entries } = await loadList({
    players: buildSquad(rows.length),
    fixtures: [buildPlayedFixture()],
    playerMatches: rows.map((row, index) => buildPlayerMatch({ ...row, playerId: `player-${index + 1}` })),
  });
  return entries?.[0].games[0].minuteSpread;
}

test('lists overdue fixtures, then upcoming ones soonest first, then results latest first', async () => {
  const { entries } = await loadList({
    fixtures: [
      buildPlayedFixture({ id: 'older', kickOff: '2026-12-05T10:00' }),
      buildPlayedFixture({ id: 'newer', kickOff: '2026-12-12T10:00' }),
      buildFixture({ id: 'third', kickOff: '2027-01-30T10:00' }),
      buildFixture({ id: 'second', kickOff: '2027-01-23T10:00' }),
      buildFixture({ id: 'next', kickOff: '2027-01-16T10:00' }),
      buildFixture({ id: 'overdue', kickOff: '2027-01-09T10:00' }),
    ],
  });
  expect(entries?.map((entry) => entry.id)).toEqual(['overdue', 'second', 'third', 'newer', 'older']);
});

test('a live match is the next match, however long ago it kicked off', async () => {
  const liveFixture = buildFixture({ id: 'live', status: 'live', kickOff: '2027-01-02T10:00' });
  const { nextMatch } = await loadList({ fixtures: [buildFixture(), liveFixture] });
  expect(nextMatch?.summary.fixture.id).toBe('live');
});

test('groups the games of a tournament day into one entry', async () => {
  const { entries } = await loadList(buildDaySeed(4));
  expect(entries?.map(({ day, games }) => [day?.name, games.length])).toEqual([['Winter Festival', 4]]);
});

test('a day with games still to play stays upcoming', async () => {
  const [firstGame, secondGame] = buildGames(2);
  const playedGame = buildPlayedFixture({ id: firstGame.id, tournamentDayId: firstGame.tournamentDayId });
  const { entries } = await loadList({ ...buildDaySeed(0), fixtures: [playedGame, secondGame] });
  expect(entries?.[0].section).toBe('upcoming');
});

test('lists a day that has no games yet', async () => {
  const { entries } = await loadList({ tournamentDays: [buildTournamentDay()] });
  expect(entries).toMatchObject([{ section: 'upcoming', games: [] }]);
});

test('loads one page and offers the next', async () => {
  const { entries, nextLimit } = await loadList(buildResults(PAGE_SIZE + 5));
  expect([entries?.length, nextLimit]).toEqual([PAGE_SIZE, 2 * PAGE_SIZE]);
});

test('uses the same number of queries for 2 fixtures as for 200', async () => {
  const smallList = await loadList(buildResults(2));
  const largeList = await loadList(buildResults(200), 200);
  expect(largeList.queryCount).toBe(smallList.queryCount);
});

test('the spread leaves out a late arrival', async () => {
  const latePlayer = { minutesPlayed: 10, possibleMinutes: 20 };
  expect(await loadSpread([{ minutesPlayed: 35 }, { minutesPlayed: 40 }, latePlayer])).toBe(5);
});

test('the spread leaves out a whole-game keeper', async () => {
  const keeper = { minutesPlayed: 50, keeperMinutes: 50 };
  expect(await loadSpread([{ minutesPlayed: 30 }, { minutesPlayed: 35 }, keeper])).toBe(5);
});
