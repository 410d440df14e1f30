import { range } from 'es-toolkit';
import { computeMatchMinutes, type PlayerMinutes } from './computeMatchMinutes';
import { toAssignments } from './lineup';
import { getHalfMinutesPlayed, MINUTE_MS } from './matchClock';
import type { MatchState } from './MatchState';

/** Returns the credited minutes of every half so far, the current one included. */
export function getPlayedHalfMinutes(state: MatchState): number[] {
  const minuteCounts = [...state.playedHalfMinutes];
  if (state.phase !== 'fullTime') minuteCounts.push(getHalfMinutesPlayed(state));
  return range(state.setup.halves).map((halfIndex) => minuteCounts[halfIndex] ?? 0);
}

/** Returns the minutes so far of every player who has arrived. */
export function getPlayerMinutes(state: MatchState): PlayerMinutes[] {
  const starters = toAssignments(state.setup, state.startingLineup);
  return computeMatchMinutes({
    playerIds: Object.keys(state.statuses).filter((playerId) => state.statuses[playerId] !== 'expected'),
    starters: starters.map(({ playerId, slotPosition }) => ({ playerId, position: slotPosition })),
    events: state.events,
    halfLength: state.setup.halfLength,
    playedHalfMinutes: getPlayedHalfMinutes(state),
  });
}

/** Returns the minute at which a late player came or is expected; null for one who was there at kick-off. */
export function getArrivedMinute({ events, timers }: MatchState, playerId: string): number | null {
  const timer = timers.find((candidate) => candidate.kind === 'lateArrival' && candidate.playerId === playerId);
  if (timer) return timer.dueMs / MINUTE_MS;
  return events.find((event) => event.type === 'lateArrival' && event.playerId === playerId)?.minute ?? null;
}
