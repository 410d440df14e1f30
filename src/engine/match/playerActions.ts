import { omit } from 'es-toolkit';
import type { LiveActionOf } from '@/types/liveAction';
import { assignSlot, getKeeperId, getSlotPosition, listVacantSlots } from './lineup';
import { appendEvent, countEvents, findUnassistedGoal, recordLineup } from './liveEvents';
import { getCreditedMs, getMatchMinute, MINUTE_MS } from './matchClock';
import type { MatchState, MatchTimer, PlayerStatus } from './MatchState';
import { getPlannedKeeperId } from './plannedChanges';

type ReturnEventType = 'lateArrival' | 'injuryReturn' | 'sinBinReturn';

function markDeviation(state: MatchState): MatchState {
  return { ...state, isOffPlan: true, automaticChanges: [] };
}

/** A new status also cancels the player's timer. */
function setStatus(state: MatchState, playerId: string, status: PlayerStatus): MatchState {
  return {
    ...state,
    statuses: { ...state.statuses, [playerId]: status },
    timers: state.timers.filter((timer) => timer.playerId !== playerId),
  };
}

/** Takes the player off, if they are on, and leaves their slot closed. */
function closeSlot(state: MatchState, playerId: string): MatchState {
  const slotIndex = state.lineup.indexOf(playerId);
  if (slotIndex < 0) return state;
  return {
    ...state,
    lineup: assignSlot(state.lineup, slotIndex, null),
    closedSlots: [...state.closedSlots, { slotIndex, playerId }],
  };
}

/** Moving into a closed slot closes the mover's previous slot instead, so the side stays a player short. */
function swapSlots(state: MatchState, playerId: string, slotIndex: number): MatchState {
  const previousSlotIndex = state.lineup.indexOf(playerId);
  const lineup = assignSlot(assignSlot(state.lineup, previousSlotIndex, state.lineup[slotIndex]), slotIndex, playerId);
  const closedSlots = state.closedSlots.map((slot) =>
    slot.slotIndex === slotIndex ? { ...slot, slotIndex: previousSlotIndex } : slot,
  );
  return { ...state, lineup, closedSlots };
}

export function movePlayer(state: MatchState, { playerId, slotIndex }: LiveActionOf<'movePlayer'>): MatchState {
  const { lineup, closedSlots } = swapSlots(state, playerId, slotIndex);
  const nextState = { ...markDeviation(state), closedSlots };
  // A swap before anything has happened corrects who started.
  const isAtKickOff = getMatchMinute(state) === 0 && state.events.length === 0;
  return isAtKickOff ? { ...nextState, lineup, startingLineup: lineup } : recordLineup(nextState, lineup);
}

export function logEvent(state: MatchState, { eventType, playerId }: LiveActionOf<'logEvent'>): MatchState {
  const linkedSequence = eventType === 'assist' ? (findUnassistedGoal(state)?.sequence ?? null) : null;
  const nextState = appendEvent(state, { type: eventType, playerId, linkedSequence });
  if (playerId === null) return nextState;
  const isDismissal = eventType === 'red' || (eventType === 'yellow' && countEvents(nextState, 'yellow', playerId) > 1);
  return isDismissal ? markDeviation(closeSlot(setStatus(nextState, playerId, 'dismissed'), playerId)) : nextState;
}

export function recordInjury(state: MatchState, { playerId, replacementId }: LiveActionOf<'injury'>): MatchState {
  const nextState = markDeviation(appendEvent(setStatus(state, playerId, 'injured'), { type: 'injury', playerId }));
  const lineup = assignSlot(state.lineup, state.lineup.indexOf(playerId), replacementId);
  return replacementId ? recordLineup(nextState, lineup) : { ...nextState, lineup };
}

export function startSinBin(state: MatchState, { playerId, minuteCount }: LiveActionOf<'sinBin'>): MatchState {
  const nextState = appendEvent(closeSlot(setStatus(state, playerId, 'sinBin'), playerId), {
    type: 'sinBin',
    playerId,
  });
  const dueMs = getCreditedMs(state) + minuteCount * MINUTE_MS;
  return markDeviation({ ...nextState, timers: [...nextState.timers, { kind: 'sinBinReturn', playerId, dueMs }] });
}

/** Makes the player available. They go on in the slot that they left closed, or else in any vacant one. */
export function returnPlayer(state: MatchState, playerId: string, type: ReturnEventType): MatchState {
  const closedSlot = state.closedSlots.find((slot) => slot.playerId === playerId);
  const slotIndex = closedSlot?.slotIndex ?? listVacantSlots(state)[0] ?? -1;
  const nextState = {
    ...markDeviation(setStatus(state, playerId, 'available')),
    lineup: assignSlot(state.lineup, slotIndex, playerId),
    closedSlots: state.closedSlots.filter((slot) => slot !== closedSlot),
    // Joining the bench leaves the lineup as it is, so the last change can still be held or skipped.
    automaticChanges: slotIndex < 0 ? state.automaticChanges : [],
  };
  const position = slotIndex < 0 ? null : getSlotPosition(state.setup, slotIndex);
  return appendEvent(nextState, { type, playerId, position });
}

/** A keeper whom the plan still has in goal goes back there, and the stand-in takes the slot that was closed. */
export function endSinBin(state: MatchState, playerId: string): MatchState {
  const standInId = getPlannedKeeperId(state) === playerId ? getKeeperId(state) : null;
  const closedSlot = state.closedSlots.find((slot) => slot.playerId === playerId);
  if (!standInId || !closedSlot) return returnPlayer(state, playerId, 'sinBinReturn');
  const { lineup, closedSlots } = swapSlots(state, standInId, closedSlot.slotIndex);
  return returnPlayer(recordLineup({ ...state, closedSlots }, lineup), playerId, 'sinBinReturn');
}

/** Neither is a deviation. After an expected arrival, the plan decides when the player goes on. */
export function applyTimer(state: MatchState, { kind, playerId }: MatchTimer): MatchState {
  if (kind === 'lateArrival') return appendEvent(setStatus(state, playerId, 'available'), { type: kind, playerId });
  return { ...endSinBin(state, playerId), isOffPlan: state.isOffPlan };
}

/** Removes a player who was ticked but has not come, with their arrival. */
export function markAbsent(state: MatchState, playerId: string): MatchState {
  return {
    ...markDeviation(state),
    statuses: omit(state.statuses, [playerId]),
    timers: state.timers.filter((timer) => timer.playerId !== playerId),
    events: state.events.filter((event) => event.playerId !== playerId),
  };
}

export function startPowerPlay(state: MatchState, playerId: string): MatchState {
  const position = getSlotPosition(state.setup, state.lineup.length);
  const nextState = markDeviation({ ...state, lineup: [...state.lineup, playerId] });
  return appendEvent(nextState, { type: 'powerPlayStart', playerId, position });
}

/** Removes the extra slot. Its occupant, or its closure, moves to the slot that `playerId` leaves or to a vacant one. */
export function endPowerPlay(state: MatchState, playerId: string | null): MatchState {
  const extraSlotIndex = state.lineup.length - 1;
  const freedSlotIndex = playerId ? state.lineup.indexOf(playerId) : Math.max(...listVacantSlots(state));
  const closedSlots = state.closedSlots.map((slot) =>
    slot.slotIndex === extraSlotIndex ? { ...slot, slotIndex: freedSlotIndex } : slot,
  );
  const clearedLineup = assignSlot(state.lineup, freedSlotIndex, null);
  const lineup = assignSlot(clearedLineup, freedSlotIndex, clearedLineup[extraSlotIndex]).slice(0, extraSlotIndex);
  const nextState = markDeviation({ ...state, lineup: clearedLineup, closedSlots });
  return recordLineup(appendEvent(nextState, { type: 'powerPlayEnd', playerId }), lineup);
}
