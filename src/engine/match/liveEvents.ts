import { LOGGED_EVENT_TYPES, type LoggedEventType } from '@/types/liveAction';
import type { MatchEventType } from '@/types/record';
import { compareLineups } from './lineup';
import { getMatchMinute } from './matchClock';
import type { Lineup, LiveEvent, MatchState } from './MatchState';

type EventDetails = Pick<LiveEvent, 'type'> & Partial<Omit<LiveEvent, 'minute' | 'sequence'>>;

/** Records an event at the current match minute. */
export function appendEvent(state: MatchState, details: EventDetails): MatchState {
  const event: LiveEvent = {
    minute: getMatchMinute(state),
    sequence: state.nextEventSequence,
    playerId: null,
    replacedPlayerId: null,
    position: null,
    linkedSequence: null,
    ...details,
  };
  return { ...state, events: [...state.events, event], nextEventSequence: state.nextEventSequence + 1 };
}

/** Fields `lineup`, and records the difference as `sub` and `positionChange` events. */
export function recordLineup(state: MatchState, lineup: Lineup): MatchState {
  const { substitutions = [], moves = [] } = compareLineups(state.setup, state.lineup, lineup) ?? {};
  const events = [
    ...substitutions.map(({ onPlayerId, offPlayerId, position }): EventDetails => {
      return { type: 'sub', playerId: onPlayerId, replacedPlayerId: offPlayerId, position };
    }),
    ...moves.map(({ playerId, toPosition }): EventDetails => ({
      type: 'positionChange',
      playerId,
      position: toPosition,
    })),
  ];
  return events.reduce(appendEvent, { ...state, lineup });
}

/** A live match or a stored record. */
interface EventLog {
  readonly events: readonly Pick<LiveEvent, 'type' | 'playerId'>[];
}

export function countEvents({ events }: EventLog, type: MatchEventType, playerId?: string): number {
  return events.filter((event) => event.type === type && (!playerId || event.playerId === playerId)).length;
}

export function listLoggedEvents({ events }: MatchState): (LiveEvent & { type: LoggedEventType })[] {
  return events.flatMap((event) => {
    const type = LOGGED_EVENT_TYPES.find((candidate) => candidate === event.type);
    return type ? [{ ...event, type }] : [];
  });
}

export function getScore(state: EventLog): { ourScore: number; theirScore: number } {
  return {
    ourScore: countEvents(state, 'goal') + countEvents(state, 'penaltyScored'),
    theirScore: countEvents(state, 'goalAgainst'),
  };
}

/** Returns the goal that a new assist belongs to: the latest one without an assist. */
export function findUnassistedGoal({ events }: MatchState): LiveEvent | undefined {
  const assistedSequences = events.map((event) => event.linkedSequence);
  return events.filter((event) => event.type === 'goal' && !assistedSequences.includes(event.sequence)).at(-1);
}

/** An event that changed who is on the pitch is only undone, because later lineups depend on it. */
export function isRemovableEvent(state: MatchState, { type, playerId }: LiveEvent): boolean {
  if (type === 'yellow') return playerId === null || state.statuses[playerId] !== 'dismissed';
  return ['goal', 'assist', 'penaltyScored', 'penaltyMissed', 'save', 'goalAgainst'].includes(type);
}

/** Removes an event, and with a goal its assist. */
export function removeEvent(state: MatchState, sequence: number): MatchState {
  const events = state.events.filter((event) => event.sequence !== sequence && event.linkedSequence !== sequence);
  return { ...state, events };
}
