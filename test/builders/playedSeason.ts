import { buildMatchEvent, buildPlayedFixture, buildPlayerMatch, buildSeason, buildSquad } from './entities';
import type { SeedData } from './seed';

/**
 * A 3–0 league win over Castle Park, then a 1–2 cup defeat by Northgate. Amara (keeper) plays 80 of 100 minutes, Ben 70
 * and Chloe 40; Dev plays in neither. Last season holds one 5–5 draw, in which only Ben has a record.
 */
export function buildPlayedSeason(overrides: SeedData = {}): SeedData {
  return {
    seasons: [
      buildSeason({ id: 'last-season', name: '2025/26', startDate: '2025-08-01', endDate: '2026-07-31' }),
      buildSeason(),
    ],
    players: buildSquad(4),
    fixtures: [
      buildPlayedFixture({ id: 'league', opponent: 'Castle Park', kickOff: '2027-01-02T10:30', ourScore: 3 }),
      buildPlayedFixture({ id: 'cup', opponent: 'Northgate', competition: 'cup', ourScore: 1, theirScore: 2 }),
      buildPlayedFixture({
        id: 'old',
        seasonId: 'last-season',
        kickOff: '2026-03-07T10:30',
        ourScore: 5,
        theirScore: 5,
      }),
    ],
    playerMatches: [
      buildPlayerMatch({
        fixtureId: 'league',
        playerId: 'player-1',
        minutesPlayed: 50,
        keeperMinutes: 50,
        started: true,
      }),
      buildPlayerMatch({
        fixtureId: 'league',
        playerId: 'player-2',
        midfieldMinutes: 35,
        rating: 4,
        note: 'Look up before passing.',
        potm: true,
      }),
      buildPlayerMatch({ fixtureId: 'league', playerId: 'player-3', minutesPlayed: 20 }),
      buildPlayerMatch({ fixtureId: 'cup', playerId: 'player-1', minutesPlayed: 30, keeperMinutes: 25, started: true }),
      buildPlayerMatch({ fixtureId: 'cup', playerId: 'player-2', forwardMinutes: 20, rating: 3 }),
      buildPlayerMatch({ fixtureId: 'cup', playerId: 'player-3', minutesPlayed: 20 }),
      buildPlayerMatch({ fixtureId: 'old', playerId: 'player-2', minutesPlayed: 45 }),
    ],
    matchEvents: [
      buildMatchEvent({ fixtureId: 'league', playerId: 'player-2' }),
      buildMatchEvent({ fixtureId: 'league', playerId: 'player-2', type: 'penaltyScored' }),
      buildMatchEvent({ fixtureId: 'league' }),
      buildMatchEvent({ fixtureId: 'cup', playerId: 'player-3' }),
      buildMatchEvent({ fixtureId: 'cup', type: 'goalAgainst' }),
      buildMatchEvent({ fixtureId: 'cup', type: 'goalAgainst' }),
    ],
    ...overrides,
  };
}
