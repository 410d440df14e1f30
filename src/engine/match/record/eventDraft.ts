import { z } from 'zod';
import { idSchema } from '@/types/fields';
import { positionSchema } from '@/types/player';
import { MATCH_EVENT_TYPES, type MatchEvent, type MatchEventType } from '@/types/record';
import { EVENT_RULES, type EventField } from './eventRules';
import { findLateArrival } from './MatchRecord';
import { createMinuteTextSchema } from './minutesInput';

/** An event as the coach edits it: a goal comes with its assist. `id` is null for a new event. */
export interface EventDraft extends Omit<MatchEvent, 'id' | 'fixtureId' | 'sequence'> {
  id: string | null;
  assistPlayerId: string | null;
}

export type EventInput = Omit<EventDraft, 'minute'> & { minute: string };

const MISSING_VALUE_MESSAGES: readonly (readonly [EventField, string])[] = [
  ['minute', 'Enter the minute, so that everyone’s time adds up.'],
  ['playerId', 'Choose a player.'],
  ['position', 'Choose a position.'],
  ['linkedEventId', 'Choose the goal that this assist set up.'],
];

export function createEventDraft(type: MatchEventType, values: Partial<EventDraft> = {}): EventDraft {
  return {
    id: null,
    type,
    minute: null,
    playerId: null,
    replacedPlayerId: null,
    position: null,
    assistPlayerId: null,
    linkedEventId: null,
    ...values,
  };
}

export function findAssist(events: readonly MatchEvent[], goalId: string | null): MatchEvent | undefined {
  return goalId === null ? undefined : events.find((event) => event.linkedEventId === goalId);
}

export function listUnassistedGoals(events: readonly MatchEvent[]): MatchEvent[] {
  return events.filter((event) => event.type === 'goal' && !findAssist(events, event.id));
}

export function toEventDraft(event: MatchEvent, events: readonly MatchEvent[]): EventDraft {
  const { fixtureId: _fixtureId, sequence: _sequence, ...fields } = event;
  return { ...fields, assistPlayerId: findAssist(events, event.id)?.playerId ?? null };
}

export function toEventInput(draft: EventDraft): EventInput {
  return { ...draft, minute: String(draft.minute ?? '') };
}

/** The form keeps what was chosen under another type, which must not be stored. */
function clearUnusedFields(draft: EventDraft): EventDraft {
  const rule = EVENT_RULES[draft.type];
  return {
    id: draft.id,
    type: draft.type,
    minute: rule.minute ? draft.minute : null,
    playerId: rule.playerId ? draft.playerId : null,
    replacedPlayerId: rule.replacedPlayerId ? draft.replacedPlayerId : null,
    position: rule.position ? draft.position : null,
    assistPlayerId: rule.assistPlayerId ? draft.assistPlayerId : null,
    linkedEventId: rule.linkedEventId ? draft.linkedEventId : null,
  };
}

function findConflict(draft: EventDraft, events: readonly MatchEvent[]): readonly [EventField, string] | null {
  const { type, playerId } = draft;
  const otherEvents = events.filter((event) => event.id !== draft.id);
  if (type === 'sub' && playerId === draft.replacedPlayerId) {
    return ['playerId', playerId ? 'A player can’t replace themselves.' : 'Choose who came on or who went off.'];
  }
  if (playerId === null) return null;
  if (playerId === draft.assistPlayerId) return ['assistPlayerId', 'The scorer can’t assist their own goal.'];
  if (otherEvents.some((goal) => goal.id === draft.linkedEventId && goal.playerId === playerId)) {
    return ['playerId', 'The scorer can’t assist their own goal.'];
  }
  if (type === 'lateArrival' && findLateArrival(otherEvents, playerId)) {
    return ['playerId', 'They already have a late arrival. Edit that one instead.'];
  }
  return null;
}

/** Validates an event that is to join, or to replace one of, `events`. */
export function createEventSchema(
  matchMinutes: number,
  events: readonly MatchEvent[],
): z.ZodType<EventDraft, EventInput> {
  return z
    .object({
      id: idSchema.nullable(),
      type: z.enum(MATCH_EVENT_TYPES),
      minute: createMinuteTextSchema(matchMinutes),
      playerId: idSchema.nullable(),
      replacedPlayerId: idSchema.nullable(),
      position: positionSchema.nullable(),
      assistPlayerId: idSchema.nullable(),
      linkedEventId: idSchema.nullable(),
    })
    .transform((values, context) => {
      const draft = clearUnusedFields(values);
      const missingValues = MISSING_VALUE_MESSAGES.filter(
        ([field]) => EVENT_RULES[draft.type][field] === 'required' && draft[field] === null,
      );
      const conflict = findConflict(draft, events);
      for (const [field, message] of conflict ? [...missingValues, conflict] : missingValues) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
      return draft;
    });
}
