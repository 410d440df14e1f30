import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  buildFixture,
  buildMatchEvent,
  buildPlayedFixture,
  buildPlayerMatch,
  buildSquad,
  buildTournamentDay,
  type SeedData,
} from '../builders';
import { renderApp, type RenderedApp } from '../renderApp';
import { openTab } from '../screenSteps';

/** `size` is the number of players, of played matches, of upcoming matches and of tournament days. */
function buildSeed(size: number): SeedData {
  const players = buildSquad(size);
  const tournamentDays = range(size).map((index) => buildTournamentDay({ id: `day-${index}` }));
  const playedFixtures = range(size).map((index) => buildPlayedFixture({ id: `played-${index}`, ourScore: size }));
  const keys = playedFixtures.flatMap((fixture) => players.map(({ id }) => ({ fixtureId: fixture.id, playerId: id })));
  return {
    players,
    tournamentDays,
    fixtures: [
      ...playedFixtures,
      ...range(size).map((index) => buildFixture({ id: `upcoming-${index}` })),
      ...tournamentDays.map(({ id, date }) =>
        buildFixture({ id: `game-${id}`, tournamentDayId: id, competition: 'tournament', kickOff: `${date}T10:00` }),
      ),
    ],
    playerMatches: keys.map((key) => buildPlayerMatch(key)),
    matchEvents: keys.map((key) => buildMatchEvent(key)),
  };
}

/** Returns once the queries have finished, because the test database resolves them as microtasks. */
async function pressTab(user: RenderedApp['user'], name: string): Promise<void> {
  await openTab(user, name);
  await act(() => new Promise(setImmediate));
}

async function countTabQueries(tabName: string, size: number): Promise<number> {
  const { user, services } = await renderApp(buildSeed(size));
  await pressTab(user, tabName === 'Settings' ? 'Squad' : 'Settings');
  const countBefore = services.sqlite.getQueryCount();
  await pressTab(user, tabName);
  const queryCount = services.sqlite.getQueryCount() - countBefore;
  await screen.unmount();
  return queryCount;
}

test.each(['Fixtures', 'Squad', 'Stats', 'Fairness'])(
  'the %s tab loads with a fixed number of queries',
  async (tabName) => {
    const smallCount = await countTabQueries(tabName, 2);

    expect(smallCount).toBeGreaterThan(0);
    expect(await countTabQueries(tabName, 20)).toBe(smallCount);
  },
);

test('the Settings tab loads with no query', async () => {
  expect(await countTabQueries('Settings', 20)).toBe(0);
});
