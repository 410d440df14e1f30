import type { MatchState } from './MatchState';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;

export function getHalfStartMs({ halfIndex, setup }: MatchState): number {
  return halfIndex * setup.halfLength * MINUTE_MS;
}

export function getHalfEndMs({ halfIndex, setup }: MatchState): number {
  return (halfIndex + 1) * setup.halfLength * MINUTE_MS;
}

export function isLastHalf({ halfIndex, setup }: MatchState): boolean {
  return halfIndex === setup.halves - 1;
}

export function isHalfInProgress({ phase }: MatchState): boolean {
  return phase === 'running' || phase === 'paused';
}

/** Returns the clock reading at the device time `now`. It is never earlier than the reading of `state`. */
export function getClockMs(state: MatchState, now: number): number {
  if (state.phase !== 'running') return state.clockMs;
  return Math.max(state.clockMs, state.clockAnchor.clockMs + Math.floor(now - state.clockAnchor.occurredAt));
}

/** Returns the device time at which the running clock shows `clockMs`. */
export function getDeviceTime({ clockAnchor }: MatchState, clockMs: number): number {
  return clockAnchor.occurredAt + clockMs - clockAnchor.clockMs;
}

/** Returns the clock reading without added time. */
export function getCreditedMs(state: MatchState): number {
  return Math.min(state.clockMs, getHalfEndMs(state));
}

export function getMatchMinute(state: MatchState): number {
  return Math.floor(getCreditedMs(state) / MINUTE_MS);
}

/** Returns the whole minutes played in the current half. */
export function getHalfMinutesPlayed(state: MatchState): number {
  return getMatchMinute(state) - state.halfIndex * state.setup.halfLength;
}

/** Formats `durationMs` as "18:42", rounded down. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Formats `addedMs` as "+1:20", or as "+14 h" for a clock that was forgotten. */
export function formatAddedTime(addedMs: number): string {
  const hourCount = Math.floor(addedMs / (60 * MINUTE_MS));
  return hourCount > 0 ? `+${hourCount} h` : `+${formatDuration(addedMs)}`;
}
