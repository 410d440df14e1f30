import type { LiveAction, LiveActionOf } from '@/types/liveAction';
import { isPowerPlay, listBenchIds, listOpenSlots, listVacantSlots } from './lineup';
import { findUnassistedGoal, isRemovableEvent } from './liveEvents';
import { getHalfEndMs, getHalfStartMs, isHalfInProgress, isLastHalf } from './matchClock';
import type { MatchState } from './MatchState';
import { findChange } from './plannedChanges';

/** Start, Pause and Resume share one button, so the second tap of a double tap would reverse the first. */
const DOUBLE_TAP_MS = 500;

const MATCH_MOVED_ON = 'The match has moved on, so that’s no longer possible.';

/** Returns true for the second tap of a double tap on a clock button, which is ignored without a message. */
export function isRepeatedTap(state: MatchState, action: LiveAction, now: number): boolean {
  const isJustToggled = Math.abs(now - state.clockAnchor.occurredAt) < DOUBLE_TAP_MS;
  switch (action.type) {
    case 'kickOff':
      return state.phase !== 'beforeKickOff';
    case 'pause':
      return state.phase !== 'running' || isJustToggled;
    case 'resume':
      return state.phase !== 'paused' || isJustToggled;
    case 'startHalf':
      return state.phase !== 'break' || state.halfIndex !== action.halfIndex;
    case 'endHalf':
      return state.halfIndex !== action.halfIndex || !(isHalfInProgress(state) || action.isMatchOver);
    default:
      return false;
  }
}

export function canReplan(state: MatchState): boolean {
  return !isLastHalf(state) || state.clockMs < getHalfEndMs(state);
}

/** Returns true for a player who was ticked but has taken no part. */
function canMarkAbsent({ statuses, startingLineup, events }: MatchState, playerId: string): boolean {
  const hasTakenPart = events.some(
    (event) => event.playerId === playerId && (event.type !== 'lateArrival' || event.position !== null),
  );
  return playerId in statuses && !startingLineup.includes(playerId) && !hasTakenPart;
}

function isPossibleEvent(state: MatchState, { eventType, playerId }: LiveActionOf<'logEvent'>): boolean {
  if (playerId === null) return !['assist', 'yellow', 'red'].includes(eventType);
  return ['available', 'injured', 'sinBin'].includes(state.statuses[playerId]);
}

function isPossibleMove(state: MatchState, { playerId, slotIndex }: LiveActionOf<'movePlayer'>): boolean {
  if (state.lineup.includes(playerId)) return slotIndex < state.lineup.length && state.lineup[slotIndex] !== playerId;
  return state.statuses[playerId] === 'available' && listOpenSlots(state).includes(slotIndex);
}

function isPossibleInjury(state: MatchState, { playerId, replacementId }: LiveActionOf<'injury'>): boolean {
  if (replacementId === null) return state.statuses[playerId] === 'available';
  return state.lineup.includes(playerId) && listBenchIds(state).includes(replacementId);
}

function isPossibleAction(state: MatchState, action: LiveAction): boolean {
  switch (action.type) {
    case 'correctClock':
      return isHalfInProgress(state) && action.clockMs >= getHalfStartMs(state);
    case 'logEvent':
      return isPossibleEvent(state, action);
    case 'removeEvent':
      return state.events.some((event) => event.sequence === action.eventSequence && isRemovableEvent(state, event));
    case 'holdChange':
    case 'skipChange':
      return findChange(state, action.changeMinute) !== undefined;
    case 'makeChange':
      return [state.heldChange, ...state.pendingChanges].some((change) => change?.minute === action.changeMinute);
    case 'movePlayer':
      return isPossibleMove(state, action);
    case 'injury':
      return isPossibleInjury(state, action);
    case 'injuryReturn':
      return state.statuses[action.playerId] === 'injured';
    case 'lateArrival':
      return (state.statuses[action.playerId] ?? 'expected') === 'expected';
    case 'markAbsent':
      return canMarkAbsent(state, action.playerId);
    case 'sinBin':
      return state.lineup.includes(action.playerId);
    case 'sinBinReturn':
      return state.statuses[action.playerId] === 'sinBin';
    case 'powerPlayStart':
      return !isPowerPlay(state) && listBenchIds(state).includes(action.playerId);
    case 'powerPlayEnd':
      if (!isPowerPlay(state)) return false;
      return action.playerId ? state.lineup.includes(action.playerId) : listVacantSlots(state).length > 0;
    default:
      return true;
  }
}

/** Returns the reason, in the coach's words, why `action` cannot happen in `state`; null if it can. */
export function getRefusal(state: MatchState, action: LiveAction): string | null {
  if (action.type === 'logEvent' && action.eventType === 'assist') {
    const goal = findUnassistedGoal(state);
    if (!goal) return 'Log the goal first, then its assist.';
    if (goal.playerId === action.playerId) return 'The scorer can’t also get the assist.';
  }
  if (action.type === 'replan' && !canReplan(state)) return 'Time is up, so there’s nothing left to plan.';
  return isPossibleAction(state, action) ? null : MATCH_MOVED_ON;
}
