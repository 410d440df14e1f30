import { findLedgerEntry } from '@/engine/fairness/ledger';
import { loadLedger, type LedgerScope } from '@/store/fairness/loadLedger';
import {
  buildPlayedFixture,
  buildPlayerMatch,
  buildSquad,
  buildTeam,
  buildTournamentDay,
  openTestStores,
  SEASON_ID,
  TEAM_ID,
  type SeedData,
} from '../../builders';
import { buildPlayedSeason } from '../../builders/playedSeason';

async function loadEntry(seed: SeedData, playerId: string, scope: Partial<LedgerScope> = {}) {
  const { database } = await openTestStores(seed);
  const ledger = await database.read((connection) =>
    loadLedger(connection, { teamId: TEAM_ID, seasonId: SEASON_ID, ...scope }),
  );
  return findLedgerEntry(ledger, playerId);
}

const TOURNAMENT_SEED: SeedData = {
  players: buildSquad(1),
  tournamentDays: [buildTournamentDay({ id: 'day-1' }), buildTournamentDay({ id: 'day-2' })],
  fixtures: [
    buildPlayedFixture({ id: 'league' }),
    buildPlayedFixture({ id: 'game-1', tournamentDayId: 'day-1' }),
    buildPlayedFixture({ id: 'game-2', tournamentDayId: 'day-2' }),
  ],
  playerMatches: [
    buildPlayerMatch({ fixtureId: 'league', minutesPlayed: 30 }),
    buildPlayerMatch({ fixtureId: 'game-1', minutesPlayed: 10 }),
    buildPlayerMatch({ fixtureId: 'game-2', minutesPlayed: 5 }),
  ],
};

test('counts only the given season', async () => {
  expect(await loadEntry(buildPlayedSeason(), 'player-2')).toMatchObject({ minutes: 70, possibleMinutes: 100 });
});

test('counts tournament games by default', async () => {
  expect((await loadEntry(TOURNAMENT_SEED, 'player-1'))?.minutes).toBe(45);
});

test('leaves out the games of the excluded tournament day alone', async () => {
  expect((await loadEntry(TOURNAMENT_SEED, 'player-1', { excludedTournamentDayId: 'day-1' }))?.minutes).toBe(35);
});

test('with keeper credit none, counts a whole game in goal at the typical share and a spell in goal not at all', async () => {
  const seed = buildPlayedSeason({ teams: [buildTeam({ keeperCredit: 'none' })] });

  // The shares of the other matches are 10%, 40% and 70%: 40% of the league match plus 5 outfield minutes in the cup.
  expect((await loadEntry(seed, 'player-1'))?.share).toBeCloseTo(0.25);
});
