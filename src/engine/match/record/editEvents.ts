import { sortBy } from 'es-toolkit';
import type { MatchEvent } from '@/types/record';
import { createEventDraft, findAssist, type EventDraft } from './eventDraft';
import { isGoal, isOurGoal } from './eventRules';

export interface EventContext {
  fixtureId: string;
  createId(): string;
}

export type Side = 'ours' | 'theirs';

const GOAL_TYPES = { ours: 'goal', theirs: 'goalAgainst' } as const;

/** Returns the events in order of play, those of unknown minute last. */
export function sortEvents(events: readonly MatchEvent[]): MatchEvent[] {
  return sortBy(events, [(event) => event.minute ?? Infinity, 'sequence']);
}

/** Removes an event, and with a goal its assist. */
export function deleteEvent(events: readonly MatchEvent[], eventId: string): MatchEvent[] {
  return events.filter((event) => event.id !== eventId && event.linkedEventId !== eventId);
}

/** Removes a player from the events. A goal stays without its scorer, and a change stays for the other player. */
export function deletePlayerEvents(events: readonly MatchEvent[], playerId: string): MatchEvent[] {
  return events.flatMap((event) => {
    if (event.playerId !== playerId && event.replacedPlayerId !== playerId) return [event];
    const remainder = {
      ...event,
      playerId: event.playerId === playerId ? null : event.playerId,
      replacedPlayerId: event.replacedPlayerId === playerId ? null : event.replacedPlayerId,
    };
    return isOurGoal(event) || remainder.playerId || remainder.replacedPlayerId ? [remainder] : [];
  });
}

/** An injury and the change that replaced the injured player are one moment, so they move together. */
function moveReplacement(events: readonly MatchEvent[], before: MatchEvent, after: MatchEvent): MatchEvent[] {
  const isSameInjury = before.type === 'injury' && after.type === 'injury' && before.playerId === after.playerId;
  return events.map((event) => {
    const isReplacement = isSameInjury && event.replacedPlayerId === before.playerId && event.minute === before.minute;
    return isReplacement ? { ...event, minute: after.minute } : event;
  });
}

/** Adds the event, or replaces the one with its id. An assist always has the minute of its goal. */
export function saveEvent(events: readonly MatchEvent[], draft: EventDraft, context: EventContext): MatchEvent[] {
  const { assistPlayerId, ...fields } = draft;
  const previousEvent = events.find((event) => event.id === draft.id);
  const linkedGoal = events.find((event) => event.id === draft.linkedEventId);
  const savedEvent: MatchEvent = {
    ...fields,
    id: draft.id ?? context.createId(),
    fixtureId: context.fixtureId,
    minute: linkedGoal ? linkedGoal.minute : draft.minute,
    sequence: previousEvent?.sequence ?? Math.max(-1, ...events.map((event) => event.sequence)) + 1,
  };
  const otherEvents = previousEvent
    ? moveReplacement(deleteEvent(events, previousEvent.id), previousEvent, savedEvent)
    : events;
  const nextEvents = sortEvents([...otherEvents, savedEvent]);
  if (assistPlayerId === null) return nextEvents;
  const assist = createEventDraft('assist', { playerId: assistPlayerId, linkedEventId: savedEvent.id });
  return saveEvent(nextEvents, assist, context);
}

/** Adds a goal with no scorer and no minute. */
export function addGoal(events: readonly MatchEvent[], side: Side, context: EventContext): MatchEvent[] {
  return saveEvent(events, createEventDraft(GOAL_TYPES[side]), context);
}

function findBlankGoal(events: readonly MatchEvent[], type: MatchEvent['type']): MatchEvent | undefined {
  return events.find(
    (event) => event.type === type && event.playerId === null && event.minute === null && !findAssist(events, event.id),
  );
}

/** Removes one of the side's goals that has no details, or else its last goal. */
export function removeGoal(events: readonly MatchEvent[], side: Side): MatchEvent[] {
  const goals = events.filter((event) => (side === 'ours' ? isOurGoal(event) : event.type === 'goalAgainst'));
  const goal = findBlankGoal(events, GOAL_TYPES[side]) ?? goals.at(-1);
  return goal ? deleteEvent(events, goal.id) : [...events];
}

/** In the result form the score usually comes first, so a new goal describes one that is already counted, if any is blank. */
export function saveResultEvent(events: readonly MatchEvent[], draft: EventDraft, context: EventContext): MatchEvent[] {
  const hasDetails = draft.playerId !== null || draft.minute !== null || draft.type === 'penaltyScored';
  const blankGoal =
    isGoal(draft) && hasDetails ? findBlankGoal(events, isOurGoal(draft) ? 'goal' : 'goalAgainst') : undefined;
  return saveEvent(events, { ...draft, id: draft.id ?? blankGoal?.id ?? null }, context);
}
