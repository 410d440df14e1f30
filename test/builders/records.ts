import { range } from 'es-toolkit';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { getFormation } from '@/engine/formations';
import { createPlayerMatch, type MatchRecord } from '@/engine/match/record/MatchRecord';
import { getTimelineMinutes } from '@/engine/match/record/recordMinutes';
import type { Player } from '@/types/player';
import type { RotaSegment } from '@/types/rota';
import { buildFixture, buildMatchEvent, buildPlayedFixture, buildRota, buildSquad, FIXTURE_ID } from './entities';
import type { SeedData } from './seed';

// One 5v5 match of 2 x 20 minutes. Amara is in goal throughout, Finn replaces Esme at half-time and Hana is away.

const MATCH_SETUP = { format: 5, halfLength: 20 };
const SLOT_POSITIONS = getFormation(buildFixture(MATCH_SETUP).formationId).slots.map((slot) => slot.position);

export const RECORD_SQUAD: Player[] = buildSquad(7, (index) => ({ positions: index === 0 ? ['GK'] : [] }));

function buildSegment(startMinute: number, playerNumbers: readonly number[]): RotaSegment {
  return {
    id: `segment-${startMinute}`,
    fixtureId: FIXTURE_ID,
    version: 1,
    startMinute,
    endMinute: startMinute + 20,
    assignments: playerNumbers.map((number, slotIndex) => ({
      playerId: `player-${number}`,
      slotIndex,
      slotPosition: SLOT_POSITIONS[slotIndex],
    })),
  };
}

export const RECORD_PLAN = [buildSegment(0, [1, 2, 3, 4, 5]), buildSegment(20, [1, 2, 3, 4, 6])];

/** Returns the match before kick-off, with an up-to-date rota. */
export function buildPlannedSeed(): SeedData {
  const fixture = buildFixture({ ...MATCH_SETUP, status: 'planned' });
  const players = RECORD_SQUAD.map((player) => ({ ...player, present: player.name !== 'Hana', arrivedMinute: null }));
  return {
    players: RECORD_SQUAD,
    fixtures: [fixture],
    availability: [{ fixtureId: FIXTURE_ID, playerId: 'player-7', present: false, arrivedMinute: null }],
    rotas: [buildRota({ signature: getRotaSignature(fixture, players) })],
    rotaSegments: RECORD_PLAN,
  };
}

/** Returns the match as played to its plan and won 1-0: Dev scored in minute 12 from Ben's assist. */
export function buildMatchRecord(): MatchRecord {
  const fixture = buildPlayedFixture({ ...MATCH_SETUP, ourScore: 1 });
  const events = [
    buildMatchEvent({ id: 'goal', minute: 12, playerId: 'player-4' }),
    buildMatchEvent({
      id: 'assist',
      minute: 12,
      sequence: 1,
      type: 'assist',
      playerId: 'player-2',
      linkedEventId: 'goal',
    }),
    buildMatchEvent({
      id: 'sub',
      minute: 20,
      sequence: 2,
      type: 'sub',
      playerId: 'player-6',
      replacedPlayerId: 'player-5',
    }),
  ];
  const rows = range(6).map((index) => ({
    ...createPlayerMatch(fixture, `player-${index + 1}`),
    started: index < 5,
    startPosition: SLOT_POSITIONS[index] ?? null,
  }));
  const minutes = getTimelineMinutes({ fixture, events, playerMatches: rows });
  return { fixture, events, playerMatches: rows.map((row, index) => ({ ...row, ...minutes[index] })) };
}

export function buildRecordSeed({ fixture, events, playerMatches } = buildMatchRecord()): SeedData {
  return { ...buildPlannedSeed(), fixtures: [fixture], matchEvents: events, playerMatches };
}
