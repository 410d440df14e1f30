import { keyBy, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { computeMatchMinutes, type MatchTimeline } from '@/engine/match/computeMatchMinutes';
import { POSITIONS } from '@/types/player';
import { MATCH_EVENT_TYPES, type MatchEvent } from '@/types/record';
import { buildMatchEvent } from '../../builders';

const PLAYER_IDS = ['keeper', 'starter', 'substitute'];

function computeMinutes(events: readonly Partial<MatchEvent>[], overrides: Partial<MatchTimeline> = {}) {
  const minutes = computeMatchMinutes({
    playerIds: PLAYER_IDS,
    starters: [
      { playerId: 'keeper', position: 'GK' },
      { playerId: 'starter', position: 'DEF' },
    ],
    events: events.map((event, sequence) => buildMatchEvent({ sequence, ...event })),
    halfLength: 25,
    playedHalfMinutes: [25, 25],
    ...overrides,
  });
  return keyBy(minutes, (row) => row.playerId);
}

test('gives a substitute the position of the player replaced', () => {
  const minutes = computeMinutes([{ type: 'sub', minute: 10, playerId: 'substitute', replacedPlayerId: 'starter' }]);
  expect([minutes.starter.defenceMinutes, minutes.substitute.defenceMinutes]).toEqual([10, 40]);
});

test('splits minutes at a change of position', () => {
  const minutes = computeMinutes([{ type: 'positionChange', minute: 30, playerId: 'keeper', position: 'FWD' }]);
  expect(minutes.keeper).toMatchObject({ minutesPlayed: 50, keeperMinutes: 30, forwardMinutes: 20 });
});

test('skips the minutes of a half that were not played', () => {
  const events = [{ type: 'sub', minute: 30, playerId: 'substitute', replacedPlayerId: 'starter' }] as const;
  expect(computeMinutes(events, { playedHalfMinutes: [20, 25] }).starter.minutesPlayed).toBe(25);
});

test('leaves the time between an injury and the return out of possible minutes', () => {
  const minutes = computeMinutes([
    { type: 'injury', minute: 10, playerId: 'starter' },
    { type: 'injuryReturn', minute: 30, playerId: 'starter' },
  ]);
  expect(minutes.starter).toMatchObject({ minutesPlayed: 10, possibleMinutes: 30 });
});

test('ignores a later substitution of a player who was sent off', () => {
  const minutes = computeMinutes([
    { type: 'red', minute: 10, playerId: 'substitute' },
    { type: 'sub', minute: 20, playerId: 'substitute', replacedPlayerId: 'starter' },
  ]);
  expect(minutes.substitute).toMatchObject({ minutesPlayed: 0, possibleMinutes: 10 });
});

test('keeps position minutes within played minutes, and those within possible minutes, for any timeline', async () => {
  const playerId = fc.constantFrom(...PLAYER_IDS, 'stranger', null);
  const event = fc.record({
    type: fc.constantFrom(...MATCH_EVENT_TYPES),
    minute: fc.nat(70),
    playerId,
    replacedPlayerId: playerId,
    position: fc.constantFrom(...POSITIONS, null),
  });
  await fc.assert(
    fc.property(fc.array(event), fc.array(fc.nat(25), { maxLength: 4 }), (events, playedHalfMinutes) => {
      for (const row of Object.values(computeMinutes(events, { playedHalfMinutes }))) {
        const positionMinutes = row.keeperMinutes + row.defenceMinutes + row.midfieldMinutes + row.forwardMinutes;
        const bounds = [0, positionMinutes, row.minutesPlayed, row.possibleMinutes, sum(playedHalfMinutes)];
        expect(bounds).toEqual([...bounds].sort((a, b) => a - b));
      }
    }),
    { seed: 20270111 },
  );
});
