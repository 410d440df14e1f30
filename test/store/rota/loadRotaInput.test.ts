import { selectFixture } from '@/database/queries/fixtures';
import { loadRotaInput } from '@/store/rota/loadRotaInput';
import { rotaStore } from '@/store/rota/rotaStore';
import type { RotaSettings } from '@/types/rota';
import {
  buildAvailability,
  buildFixture,
  buildPlayedFixture,
  buildPlayerMatch,
  buildRota,
  buildRotaSettings,
  buildSquad,
  buildTeam,
  buildTournamentDay,
  FIXTURE_ID,
  openTestStores,
  type SeedData,
} from '../../builders';

/** Amara (player-1) and Ben (player-2) are the keepers. */
const players = buildSquad(10, (index) => ({ positions: index < 2 ? ['GK'] : [] }));
const SHARED: Partial<RotaSettings> = { keeperMode: 'shared', keeperIds: ['player-2', 'player-1'] };

async function loadInput(seed: SeedData, plannedFixtureIds: string[] = []) {
  const stores = await openTestStores({ players, fixtures: [buildFixture()], ...seed });
  for (const fixtureId of plannedFixtureIds) await stores.getState(rotaStore).generatePlan(fixtureId);
  return stores.database.read(async (connection) =>
    loadRotaInput(connection, await selectFixture(connection, FIXTURE_ID)),
  );
}

/** Returns the fixture to plan, after matches "past-0", "past-1" and so on that were planned with `history` in order. */
function buildHistory(...history: Partial<RotaSettings>[]): SeedData {
  const ids = history.map((_, index) => `past-${index}`);
  return {
    fixtures: [buildFixture(), ...ids.map((id) => buildPlayedFixture({ id }))],
    rotas: ids.map((fixtureId, index) => buildRota({ fixtureId, plannedAt: `2027-01-0${index + 1}T09:00:00.000Z` })),
    rotaSettings: history.map((settings, index) => buildRotaSettings({ ...settings, fixtureId: ids[index] })),
  };
}

describe('settings', () => {
  test('a first rota defaults to shared mode with two listed keepers', async () => {
    expect((await loadInput({})).settings).toMatchObject({ keeperMode: 'shared', keeperIds: ['player-1', 'player-2'] });
  });

  test('a fixture inherits the settings of the latest rota', async () => {
    const { settings } = await loadInput(buildHistory({ changeEvery: 7 }, { changeEvery: 10, positionMode: 'rotate' }));
    expect(settings).toMatchObject({ changeEvery: 10, positionMode: 'rotate' });
  });

  test('a fixture’s own settings come before the team’s latest', async () => {
    const seed = buildHistory({ changeEvery: 10 });
    const rotaSettings = [...(seed.rotaSettings ?? []), buildRotaSettings({ changeEvery: 8 })];
    expect((await loadInput({ ...seed, rotaSettings })).settings.changeEvery).toBe(8);
  });

  test('inherited minutes beyond a shorter match are dropped', async () => {
    const { settings } = await loadInput(buildHistory({ changeEvery: null, customChanges: [10, 50, 60] }));
    expect(settings.customChanges).toEqual([10]);
  });

  test('an inherited interval is at most the length of a half', async () => {
    expect((await loadInput(buildHistory({ changeEvery: 35 }))).settings.changeEvery).toBe(25);
  });

  test('everyone takes a turn while one of the two keepers is absent', async () => {
    const { settings } = await loadInput({
      ...buildHistory(SHARED),
      availability: [buildAvailability({ present: false })],
    });
    expect(settings.keeperMode).toBe('everyone');
  });

  test('the usual keepers come back with the keeper who was absent', async () => {
    const { settings } = await loadInput({
      ...buildHistory(SHARED, { keeperMode: 'everyone', changeEvery: 10 }),
      availability: [buildAvailability({ fixtureId: 'past-1', present: false })],
    });
    expect(settings).toMatchObject({ ...SHARED, changeEvery: 10 });
  });

  test('a turn for everyone stays when it was chosen with both keepers present', async () => {
    expect((await loadInput(buildHistory(SHARED, { keeperMode: 'everyone' }))).settings.keeperMode).toBe('everyone');
  });
});

describe('players', () => {
  test('an absent player is left out', async () => {
    const input = await loadInput({ availability: [buildAvailability({ present: false })] });
    expect(input.players.map((player) => player.id)).toEqual(players.slice(1).map((player) => player.id));
  });

  test('a late arrival is available from their minute', async () => {
    const input = await loadInput({ availability: [buildAvailability({ arrivedMinute: 20 })] });
    expect(input.players[0].availability).toEqual([{ startMinute: 20, endMinute: 50 }]);
  });

  test('time in goal has the team’s weight', async () => {
    expect((await loadInput({ teams: [buildTeam({ keeperCredit: 'half' })] })).keeperCreditWeight).toBe(0.5);
  });

  test('a player carries the season’s deficit, minutes in goal and starts', async () => {
    const input = await loadInput({
      ...buildHistory({}),
      playerMatches: players.map(({ id }, index) =>
        buildPlayerMatch({
          fixtureId: 'past-0',
          playerId: id,
          ...(index === 0 && { minutesPlayed: 20, keeperMinutes: 5, started: true }),
        }),
      ),
    });
    expect(input.players[0].season).toMatchObject({
      deficitMinutes: 15,
      isFlagged: true,
      keeperMinutes: 5,
      startShare: 1,
    });
  });
});

describe('a tournament game', () => {
  const game = { tournamentDayId: 'day-1', competition: 'tournament', format: 5, halves: 1, halfLength: 10 } as const;
  const seed: SeedData = {
    tournamentDays: [buildTournamentDay()],
    fixtures: [
      buildPlayedFixture({ ...game, id: 'played', kickOff: '2027-01-23T09:00' }),
      buildFixture({ ...game, id: 'earlier', kickOff: '2027-01-23T10:00' }),
      buildFixture({ ...game, kickOff: '2027-01-23T11:00' }),
      buildFixture({ ...game, id: 'later', kickOff: '2027-01-23T12:00' }),
    ],
    playerMatches: [buildPlayerMatch({ fixtureId: 'played', minutesPlayed: 7, possibleMinutes: 10 })],
  };

  test('counts actual minutes and the plans of earlier games, but not of later ones', async () => {
    const input = await loadInput(seed, ['earlier', 'later']);
    expect(input.players.reduce((total, player) => total + (player.day?.minutes ?? 0), 0)).toBe(7 + 5 * 10);
  });

  test('does not count the day’s games again as season carry-over', async () => {
    expect((await loadInput(seed)).players[0].season).toBeUndefined();
  });
});
