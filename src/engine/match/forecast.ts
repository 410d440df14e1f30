import type { LineupChange } from '@/engine/rota/changes';
import { advanceMatch, getNextDueMs } from './advanceMatch';
import { endHalf } from './clockActions';
import { compareLineups } from './lineup';
import { getHalfEndMs, MINUTE_MS } from './matchClock';
import type { MatchState } from './MatchState';

export interface UpcomingChange {
  kind: 'planned' | 'sinBinReturn' | 'break';
  dueMs: number;
  minute: number;
  change: LineupChange;
}

function finishHalf(state: MatchState): MatchState {
  const stateAtEnd = advanceMatch(state, Math.max(state.clockMs, getHalfEndMs(state)));
  return endHalf(stateAtEnd, { isFullyCredited: true, isMatchOver: false });
}

function listChangeBetween(before: MatchState, after: MatchState, kind: UpcomingChange['kind']): UpcomingChange[] {
  const change = compareLineups(before.setup, before.lineup, after.lineup);
  return change ? [{ kind, dueMs: after.clockMs, minute: Math.floor(after.clockMs / MINUTE_MS), change }] : [];
}

/** Lists what will change in the rest of this half and at its break if the coach does nothing. */
export function listUpcomingChanges(state: MatchState): UpcomingChange[] {
  const dueMs = getNextDueMs(state);
  if (dueMs >= getHalfEndMs(state)) return listChangeBetween(state, finishHalf(state), 'break');
  const nextState = advanceMatch(state, dueMs);
  const isSinBinReturn = state.timers.some((timer) => timer.kind === 'sinBinReturn' && timer.dueMs === dueMs);
  const changes = listChangeBetween(state, nextState, isSinBinReturn ? 'sinBinReturn' : 'planned');
  return [...changes, ...listUpcomingChanges(nextState)];
}

/** Returns the state at full time if the coach does nothing but run the clock. */
export function forecastFullTime(state: MatchState): MatchState {
  return state.phase === 'fullTime' ? state : forecastFullTime(finishHalf(state));
}
