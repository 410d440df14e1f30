import type { LiveActionOf } from '@/types/liveAction';
import { advanceMatch, applyDueItems } from './advanceMatch';
import { getCreditedMs, getHalfEndMs, getHalfMinutesPlayed, getMatchMinute, isLastHalf } from './matchClock';
import type { MatchPhase, MatchState } from './MatchState';
import { revertAutomaticChanges, revertBreakChange, scheduleBreakChange } from './plannedChanges';

export function setPhase(state: MatchState, phase: MatchPhase, occurredAt: number): MatchState {
  return { ...state, phase, clockAnchor: { occurredAt, clockMs: state.clockMs } };
}

/** A jump of the clock is not time served, so each sin bin keeps its remaining time. */
function shiftSinBins(state: MatchState, offsetMs: number): MatchState {
  const timers = state.timers.map((timer) =>
    timer.kind === 'sinBinReturn' ? { ...timer, dueMs: timer.dueMs + offsetMs } : timer,
  );
  return { ...state, timers };
}

/** The break is at the next half's nominal minute, so the half-time change takes effect here. */
export function endHalf(
  state: MatchState,
  { isFullyCredited, isMatchOver }: Pick<LiveActionOf<'endHalf'>, 'isFullyCredited' | 'isMatchOver'>,
): MatchState {
  const minuteCount = isFullyCredited ? state.setup.halfLength : getHalfMinutesPlayed(state);
  const playedHalfMinutes = [...state.playedHalfMinutes, minuteCount];
  // A match that is abandoned during a break never made that break's change.
  if (isMatchOver || isLastHalf(state)) return { ...revertBreakChange(state), playedHalfMinutes, phase: 'fullTime' };

  const halfEndMs = getHalfEndMs(state);
  const breakState: MatchState = {
    ...shiftSinBins(state, halfEndMs - getCreditedMs(state)),
    playedHalfMinutes,
    phase: 'break',
    halfIndex: state.halfIndex + 1,
    clockMs: halfEndMs,
  };
  return applyDueItems(scheduleBreakChange(breakState));
}

/** Forwards, planned changes take effect at their minutes. Backwards, those that are no longer due are reverted. */
export function correctClock(state: MatchState, clockMs: number, occurredAt: number): MatchState {
  const targetState = { ...state, clockMs };
  const minute = getMatchMinute(targetState);
  const shiftedState = shiftSinBins(state, getCreditedMs(targetState) - getCreditedMs(state));
  const revertedState = revertAutomaticChanges(shiftedState, minute + 1);
  // No event may lie in the future, or a later one would sort before it.
  const events = revertedState.events.map((event) => ({ ...event, minute: Math.min(event.minute, minute) }));
  const rewoundState = { ...revertedState, events, clockMs: Math.min(state.clockMs, clockMs) };
  return setPhase(advanceMatch(rewoundState, clockMs), state.phase, occurredAt);
}
