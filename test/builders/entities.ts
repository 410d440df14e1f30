import { range } from 'es-toolkit';
import { listFormations } from '@/engine/formations';
import { createId } from '@/store/core/createId';
import type { Availability, Fixture, TournamentDay } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { MatchEvent, PlayerMatch } from '@/types/record';
import type { Rota, RotaSettings } from '@/types/rota';
import type { Season, Team } from '@/types/team';

// The defaults refer to each other, so entities built without ids belong to one team, season and fixture.
export const TEAM_ID = 'team-1';
export const SEASON_ID = 'season-1';
export const FIXTURE_ID = 'fixture-1';

const PLAYER_NAMES = 'Amara Ben Chloe Dev Esme Finn Hana Isaac Jude Kai Leo Maya Noah Orla Priya Quinn'.split(' ');

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: TEAM_ID,
    name: 'Riverside U10',
    defaultFormat: 7,
    colour: 'sky',
    keeperCredit: 'full',
    createdAt: '2026-08-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildSeason(overrides: Partial<Season> = {}): Season {
  return {
    id: SEASON_ID,
    teamId: TEAM_ID,
    name: '2026/27',
    startDate: '2026-08-01',
    endDate: '2027-07-31',
    ...overrides,
  };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: 'player-1',
    teamId: TEAM_ID,
    name: 'Amara',
    number: null,
    positions: [],
    ability: 3,
    notInGoal: false,
    photoPath: null,
    archived: false,
    ...overrides,
  };
}

/** Returns "player-1" (Amara, number 1), "player-2" (Ben, number 2) and so on. `getOverrides` receives the index. */
export function buildSquad(playerCount: number, getOverrides?: (index: number) => Partial<Player>): Player[] {
  return range(playerCount).map((index) =>
    buildPlayer({
      id: `player-${index + 1}`,
      name: PLAYER_NAMES[index] ?? `Player ${index + 1}`,
      number: index + 1,
      ...getOverrides?.(index),
    }),
  );
}

export function buildTournamentDay(overrides: Partial<TournamentDay> = {}): TournamentDay {
  return {
    id: 'day-1',
    teamId: TEAM_ID,
    seasonId: SEASON_ID,
    date: '2027-01-23',
    name: 'Winter Festival',
    ...overrides,
  };
}

/** Returns a scheduled 7v7 league match of 2 x 25 minutes. The formation defaults to the first of its format. */
export function buildFixture(overrides: Partial<Fixture> = {}): Fixture {
  const format = overrides.format ?? 7;
  return {
    id: FIXTURE_ID,
    teamId: TEAM_ID,
    seasonId: SEASON_ID,
    tournamentDayId: null,
    opponent: 'Oakfield Juniors',
    kickOff: '2027-01-16T10:30',
    venue: 'Mill Lane',
    format,
    formationId: listFormations(format)[0].id,
    halves: 2,
    halfLength: 25,
    competition: 'league',
    status: 'scheduled',
    ourScore: null,
    theirScore: null,
    playedHalfMinutes: null,
    ...overrides,
  };
}

/** Returns a past 0-0 draw that was played in full. */
export function buildPlayedFixture(overrides: Partial<Fixture> = {}): Fixture {
  const { halves, halfLength } = buildFixture(overrides);
  return buildFixture({
    kickOff: '2027-01-09T10:30',
    status: 'completed',
    ourScore: 0,
    theirScore: 0,
    playedHalfMinutes: range(halves).map(() => halfLength),
    ...overrides,
  });
}

export function buildAvailability(overrides: Partial<Availability> = {}): Availability {
  return { fixtureId: FIXTURE_ID, playerId: 'player-1', present: true, arrivedMinute: null, ...overrides };
}

export function buildRotaSettings(overrides: Partial<RotaSettings> = {}): RotaSettings {
  return {
    fixtureId: FIXTURE_ID,
    keeperMode: 'everyone',
    keeperIds: [],
    positionMode: 'cover',
    abilityBalance: true,
    strongStart: false,
    strongFinish: false,
    fewerChanges: false,
    changeEvery: 5,
    customChanges: null,
    ...overrides,
  };
}

export function buildRota(overrides: Partial<Rota> = {}): Rota {
  return {
    fixtureId: FIXTURE_ID,
    version: 1,
    seed: 1,
    signature: '',
    editedByHand: false,
    plannedAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

export function buildMatchEvent(overrides: Partial<MatchEvent> = {}): MatchEvent {
  return {
    id: createId(),
    fixtureId: FIXTURE_ID,
    minute: 10,
    sequence: 0,
    type: 'goal',
    playerId: null,
    replacedPlayerId: null,
    position: null,
    linkedEventId: null,
    ...overrides,
  };
}

export function buildPlayerMatch(overrides: Partial<PlayerMatch> = {}): PlayerMatch {
  return {
    fixtureId: FIXTURE_ID,
    playerId: 'player-1',
    minutesPlayed: 35,
    keeperMinutes: 0,
    defenceMinutes: 0,
    midfieldMinutes: 0,
    forwardMinutes: 0,
    possibleMinutes: 50,
    started: false,
    startPosition: null,
    rating: null,
    note: null,
    potm: false,
    ...overrides,
  };
}
