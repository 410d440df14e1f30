import { median, sumBy } from 'es-toolkit';
import { getMatchMinutes, hasRecord } from '@/engine/fixtures/fixtureFacts';
import { buildDemoSeed } from '../../dev/demo/buildDemoSeed';
import { OVERFULL_DEMO } from '../../dev/demo/overfullDemo';
import { SEASON_DEMO } from '../../dev/demo/seasonDemo';
import { openTestStores } from '../builders';
import { createFakeClock, DEFAULT_NOW } from '../fakes/clock';

const now = createFakeClock().getNow();

describe.each([
  ['season', SEASON_DEMO],
  ['overfull', OVERFULL_DEMO],
])('the %s demo', (_name, demoTeams) => {
  const seed = buildDemoSeed(demoTeams, now);
  const { fixtures = [], matchEvents = [], playerMatches = [] } = seed;
  const playedFixtures = fixtures.filter(hasRecord);

  test('satisfies the database’s constraints', async () => {
    const { services } = await openTestStores(seed);

    expect(services.sqlite.countRows('fixtures')).toBe(fixtures.length);
  });

  test('has a record for exactly the past fixtures', () => {
    expect(playedFixtures).toEqual(fixtures.filter((fixture) => fixture.kickOff < DEFAULT_NOW));
  });

  test('fills every slot for the whole of each match', () => {
    const minuteTotals = playedFixtures.map(({ id }) =>
      sumBy(playerMatches, (row) => (row.fixtureId === id ? row.minutesPlayed : 0)),
    );

    expect(minuteTotals).toEqual(playedFixtures.map((fixture) => fixture.format * getMatchMinutes(fixture)));
  });

  test('has an event for every goal', () => {
    const scores = playedFixtures.map(({ id }) =>
      ['goal', 'goalAgainst'].map(
        (type) => matchEvents.filter((event) => event.fixtureId === id && event.type === type).length,
      ),
    );

    expect(scores).toEqual(playedFixtures.map(({ ourScore, theirScore }) => [ourScore, theirScore]));
  });
});

test('only Kai is more than 10 points below the median share in the season demo', () => {
  const { players = [], playerMatches = [] } = buildDemoSeed(SEASON_DEMO.slice(0, 1), now);
  const shares = players.map(({ id }) => {
    const rows = playerMatches.filter((row) => row.playerId === id);
    return sumBy(rows, (row) => row.minutesPlayed) / sumBy(rows, (row) => row.possibleMinutes);
  });

  const flaggedPlayers = players.filter((_player, index) => median(shares) - shares[index] > 0.1);

  expect(flaggedPlayers.map((player) => player.name)).toEqual(['Kai']);
});
