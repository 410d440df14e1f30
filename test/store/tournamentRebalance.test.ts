import { selectRota, upsertRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import { getPlayedMinutes } from '@/engine/rota/summary';
import { fixtureDetailStore } from '@/store/fixtures/fixtureDetailStore';
import { matchStore } from '@/store/match/matchStore';
import { recordStore } from '@/store/record/recordStore';
import { tournamentStore } from '@/store/tournament/tournamentStore';
import { buildDaySeed, buildGames, buildPlayerMatch, buildSquad, DAY_ID, openTestStores } from '../builders';

const GAME_MINUTES = 20;
const [AMARA] = buildSquad(1);

/** Opens a planned day of two games, each with 100 minutes to share between eight players. */
async function openPlannedDay() {
  const stores = await openTestStores(buildDaySeed(2));
  const { database, getState } = stores;
  await getState(tournamentStore).planDay(DAY_ID, { isReplacingHandEdits: false });
  const readSegments = (fixtureId: string) =>
    database.read((connection) => selectPlannedSegments(connection, fixtureId));

  return {
    ...stores,
    readSegments,
    readPlannedMinutes: async (fixtureId: string) => getPlayedMinutes(await readSegments(fixtureId), AMARA.id),
    /** Amara plays `minutesPlayed` and everyone else 14. */
    enterResult(gameIndex: number, minutesPlayed: number) {
      const game = buildGames(2)[gameIndex];
      return getState(recordStore).saveManualResult({
        fixture: { ...game, status: 'manual', ourScore: 0, theirScore: 0, playedHalfMinutes: [10, 10] },
        events: [],
        playerMatches: buildSquad(8).map(({ id: playerId }) =>
          buildPlayerMatch({
            fixtureId: game.id,
            playerId,
            minutesPlayed: playerId === AMARA.id ? minutesPlayed : 14,
            possibleMinutes: GAME_MINUTES,
          }),
        ),
      });
    },
  };
}

test('a player who missed out in a manual result plays all of the next game', async () => {
  const { enterResult, readPlannedMinutes } = await openPlannedDay();
  await enterResult(0, 0);
  expect(await readPlannedMinutes('game-2')).toBe(GAME_MINUTES);
});

test('correcting the minutes in a record rebalances the next game', async () => {
  const { enterResult, readPlannedMinutes, getState } = await openPlannedDay();
  await enterResult(0, 0);
  await getState(recordStore).savePlayerMinutes('game-1', AMARA.id, {
    minutesPlayed: GAME_MINUTES,
    keeperMinutes: 0,
    possibleMinutes: GAME_MINUTES,
    started: true,
    startPosition: null,
  });
  expect(await readPlannedMinutes('game-2')).toBeLessThanOrEqual(10);
});

test('a live game that ends early gives its unused substitutes more of the next game', async () => {
  const { getState, services, readSegments } = await openPlannedDay();
  const [{ assignments }] = await readSegments('game-1');
  const substitutes = buildSquad(8).filter(({ id }) => !assignments.some(({ playerId }) => playerId === id));
  await getState(matchStore).kickOff('game-1');
  services.clock.advanceMinutes(4);
  await getState(matchStore).performAction({
    type: 'endHalf',
    halfIndex: 0,
    isFullyCredited: false,
    isMatchOver: true,
  });
  const segments = await readSegments('game-2');
  expect(substitutes.map(({ id }) => getPlayedMinutes(segments, id))).toEqual([15, 15, 15]);
});

test('rating the players leaves the next rota alone', async () => {
  const { enterResult, readSegments, getState } = await openPlannedDay();
  await enterResult(0, 0);
  const expectedSegments = await readSegments('game-2');
  await getState(recordStore).saveReviews('game-1', [{ playerId: AMARA.id, rating: 4, note: null, potm: true }]);
  expect(await readSegments('game-2')).toEqual(expectedSegments);
});

test('a result leaves a rota edited by hand alone', async () => {
  const { enterResult, readSegments, database } = await openPlannedDay();
  await database.write(async (connection) => {
    const rota = await selectRota(connection, 'game-2');
    if (rota) await upsertRota(connection, { ...rota, editedByHand: true });
  });
  const expectedSegments = await readSegments('game-2');
  await enterResult(0, 0);
  expect(await readSegments('game-2')).toEqual(expectedSegments);
});

test('a result leaves the rota of an earlier game that still awaits its own', async () => {
  const { enterResult, readSegments } = await openPlannedDay();
  const expectedSegments = await readSegments('game-1');
  await enterResult(1, 0);
  expect(await readSegments('game-1')).toEqual(expectedSegments);
});

test('deleting a played game takes its minutes out of the balance', async () => {
  const { enterResult, readPlannedMinutes, getState } = await openPlannedDay();
  await enterResult(0, 0);
  await getState(fixtureDetailStore).removeFixture('game-1');
  expect(await readPlannedMinutes('game-2')).toBeLessThan(GAME_MINUTES);
});

test('results entered after the day leave the rotas that were played', async () => {
  const { enterResult, readSegments, services } = await openPlannedDay();
  const expectedSegments = await readSegments('game-2');
  services.clock.setNow('2027-01-23T19:00');
  await enterResult(0, 0);
  expect(await readSegments('game-2')).toEqual(expectedSegments);
});

test('a game that is running an hour late is still rebalanced', async () => {
  const { enterResult, readPlannedMinutes, services } = await openPlannedDay();
  services.clock.setNow('2027-01-23T12:00');
  await enterResult(0, 0);
  expect(await readPlannedMinutes('game-2')).toBe(GAME_MINUTES);
});

test('a failed rebalance keeps a manual result and the next rota', async () => {
  const { enterResult, readSegments, services } = await openPlannedDay();
  const expectedSegments = await readSegments('game-2');
  services.sqlite.fillDisk('rotas');
  await enterResult(0, 0);
  expect(await readSegments('game-2')).toEqual(expectedSegments);
  expect(services.sqlite.countRows('playerMatches')).toBe(8);
});

test('a failed rebalance keeps the record of a live game', async () => {
  const { getState, services } = await openPlannedDay();
  await getState(matchStore).kickOff('game-1');
  services.clock.advanceMinutes(4);
  services.sqlite.fillDisk('rotas');
  await getState(matchStore).performAction({
    type: 'endHalf',
    halfIndex: 0,
    isFullyCredited: false,
    isMatchOver: true,
  });
  expect(services.sqlite.countRows('playerMatches')).toBe(8);
});
