import { getHalfEndMs, getMatchMinute, MINUTE_MS } from './matchClock';
import type { MatchState } from './MatchState';
import { applyAutomaticChange } from './plannedChanges';
import { applyTimer } from './playerActions';

/** Returns the clock reading of the next planned change or timer; Infinity if there is none. */
export function getNextDueMs({ pendingChanges, timers }: MatchState): number {
  const changeDueMs = pendingChanges.length > 0 ? pendingChanges[0].minute * MINUTE_MS : Infinity;
  return Math.min(changeDueMs, ...timers.map((timer) => timer.dueMs));
}

export function updateHistory(state: MatchState): MatchState {
  const entry = { minute: getMatchMinute(state), lineup: state.lineup, statuses: state.statuses };
  return { ...state, history: [...state.history.filter(({ minute }) => minute < entry.minute), entry] };
}

/** Applies what is due at `state.clockMs`. Timers go first, so that a change can field a player who has just arrived. */
export function applyDueItems(state: MatchState): MatchState {
  const nextState = state.timers.filter((timer) => timer.dueMs <= state.clockMs).reduce(applyTimer, state);
  const dueChange = state.pendingChanges.find((change) => change.minute * MINUTE_MS <= state.clockMs);
  return updateHistory(dueChange ? applyAutomaticChange(nextState, dueChange) : nextState);
}

/** Runs the match up to `clockMs` with no input from the coach. What is due at the half's end waits for the break. */
export function advanceMatch(state: MatchState, clockMs: number): MatchState {
  const lastDueMs = Math.min(clockMs, getHalfEndMs(state) - 1);
  let current = state;
  while (getNextDueMs(current) <= lastDueMs) {
    const dueMs = Math.min(Math.max(getNextDueMs(current), current.clockMs), lastDueMs);
    current = applyDueItems({ ...current, clockMs: dueMs });
  }
  return { ...current, clockMs };
}
