import { sum } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { Fixture } from '@/types/fixture';
import type { MatchEvent, PlayerMatch } from '@/types/record';

/** Everything that stats and the ledger know about one match. */
export interface MatchRecord {
  readonly fixture: Fixture;
  readonly events: readonly MatchEvent[];
  readonly playerMatches: readonly PlayerMatch[];
}

/** Returns the match's length, less the time by which any half ended early. */
export function getCreditedMinutes(fixture: Fixture): number {
  return fixture.playedHalfMinutes ? sum(fixture.playedHalfMinutes) : getMatchMinutes(fixture);
}

/** Returns the row of a player who was available throughout and did not play. */
export function createPlayerMatch(fixture: Fixture, playerId: string): PlayerMatch {
  return {
    fixtureId: fixture.id,
    playerId,
    minutesPlayed: 0,
    keeperMinutes: 0,
    defenceMinutes: 0,
    midfieldMinutes: 0,
    forwardMinutes: 0,
    possibleMinutes: getCreditedMinutes(fixture),
    started: false,
    startPosition: null,
    rating: null,
    note: null,
    potm: false,
  };
}

export function getPlayerMatch({ fixture, playerMatches }: MatchRecord, playerId: string): PlayerMatch {
  const playerMatch = playerMatches.find((candidate) => candidate.playerId === playerId);
  if (!playerMatch) throw new Error(`The record of fixtureId ${fixture.id} has no playerId ${playerId}`);
  return playerMatch;
}

export function findLateArrival(events: readonly MatchEvent[], playerId: string | null): MatchEvent | undefined {
  return events.find((event) => event.type === 'lateArrival' && event.playerId === playerId);
}

export function hasReview({ rating, note, potm }: PlayerMatch): boolean {
  return rating !== null || note !== null || potm;
}
