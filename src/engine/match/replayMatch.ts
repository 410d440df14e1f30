import type { LiveActionOf, LiveLogEntry } from '@/types/liveAction';
import { advanceMatch, updateHistory } from './advanceMatch';
import { correctClock, endHalf, setPhase } from './clockActions';
import { removeEvent } from './liveEvents';
import { getClockMs, MINUTE_MS } from './matchClock';
import type { MatchSetup, MatchState } from './MatchState';
import { adoptPlan, holdChange, listPlannedChanges, makeChange, revertBreakChange, skipChange } from './plannedChanges';
import {
  endPowerPlay,
  endSinBin,
  logEvent,
  markAbsent,
  movePlayer,
  recordInjury,
  returnPlayer,
  startPowerPlay,
  startSinBin,
} from './playerActions';

/** Returns the state before kick-off. */
export function createMatchState(setup: MatchSetup, { planVersion, roster }: LiveActionOf<'kickOff'>): MatchState {
  const slotCount = setup.slotPositions.length;
  const [firstChange, ...pendingChanges] = listPlannedChanges(setup.segmentsByVersion[planVersion] ?? [], slotCount);
  if (!firstChange) throw new Error(`The plan with planVersion ${planVersion} has no segments`);
  return {
    setup,
    phase: 'beforeKickOff',
    halfIndex: 0,
    clockMs: 0,
    clockAnchor: { occurredAt: 0, clockMs: 0 },
    playedHalfMinutes: [],
    statuses: Object.fromEntries(
      roster.map(({ playerId, arrivedMinute }) => [playerId, arrivedMinute ? 'expected' : 'available']),
    ),
    startingLineup: firstChange.lineup,
    lineup: firstChange.lineup,
    closedSlots: [],
    timers: roster.flatMap(({ playerId, arrivedMinute }) =>
      arrivedMinute ? [{ kind: 'lateArrival', playerId, dueMs: arrivedMinute * MINUTE_MS }] : [],
    ),
    history: [],
    planVersion,
    pendingChanges,
    heldChange: null,
    automaticChanges: [],
    isOffPlan: false,
    events: [],
    nextEventSequence: 0,
  };
}

function applyAction(state: MatchState, { action, occurredAt }: LiveLogEntry): MatchState {
  switch (action.type) {
    case 'kickOff':
    case 'startHalf':
    case 'resume':
      return setPhase(state, 'running', occurredAt);
    case 'pause':
      return setPhase(state, 'paused', occurredAt);
    case 'endHalf':
      return endHalf(state, action);
    case 'correctClock':
      return correctClock(state, action.clockMs, occurredAt);
    case 'logEvent':
      return logEvent(state, action);
    case 'removeEvent':
      return removeEvent(state, action.eventSequence);
    case 'holdChange':
      return holdChange(state, action.changeMinute);
    case 'skipChange':
      return skipChange(state, action.changeMinute);
    case 'makeChange':
      return makeChange(state, action.changeMinute);
    case 'movePlayer':
      return movePlayer(state, action);
    case 'injury':
      return recordInjury(state, action);
    case 'injuryReturn':
    case 'lateArrival':
      return returnPlayer(state, action.playerId, action.type);
    case 'sinBinReturn':
      return endSinBin(state, action.playerId);
    case 'markAbsent':
      return markAbsent(state, action.playerId);
    case 'sinBin':
      return startSinBin(state, action);
    case 'powerPlayStart':
      return startPowerPlay(state, action.playerId);
    case 'powerPlayEnd':
      return endPowerPlay(state, action.playerId);
    case 'replan':
      return adoptPlan(revertBreakChange(state), action.planVersion);
  }
}

/** Runs the match up to the entry's clock reading and applies its action. */
export function applyLogEntry(state: MatchState, entry: LiveLogEntry): MatchState {
  return updateHistory(applyAction(advanceMatch(state, entry.clockMs), entry));
}

/** Returns the state at the last entry of `log`, whose first entry is the kick-off. */
export function replayMatch(setup: MatchSetup, log: readonly LiveLogEntry[]): MatchState {
  const firstAction = log.at(0)?.action;
  if (firstAction?.type !== 'kickOff') throw new Error(`Expected log to begin with kickOff, not ${firstAction?.type}`);
  return log.reduce(applyLogEntry, createMatchState(setup, firstAction));
}

/** Returns the state at the device time `now`. */
export function getStateAt(state: MatchState, now: number): MatchState {
  return state.phase === 'fullTime' ? state : advanceMatch(state, getClockMs(state, now));
}
