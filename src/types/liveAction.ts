import { z } from 'zod';
import { idSchema, minuteSchema } from './fields';
import { LIMITS } from './limits';

/** The events that the coach logs directly. Every other event follows from a change of lineup or availability. */
export const LOGGED_EVENT_TYPES = [
  'goal',
  'assist',
  'penaltyScored',
  'penaltyMissed',
  'save',
  'yellow',
  'red',
  'goalAgainst',
] as const;
export type LoggedEventType = (typeof LOGGED_EVENT_TYPES)[number];

const halfIndexSchema = z.int().min(0).lt(LIMITS.halfCount);
const planVersionSchema = z.int().min(1);

const liveActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('kickOff'),
    planVersion: planVersionSchema,
    /** A copy of the availability at kick-off, so that later edits to the squad cannot change the replay. */
    roster: z.array(z.object({ playerId: idSchema, arrivedMinute: minuteSchema.nullable() })),
  }),
  z.object({ type: z.enum(['pause', 'resume']) }),
  z.object({ type: z.literal('startHalf'), halfIndex: halfIndexSchema }),
  z.object({
    type: z.literal('endHalf'),
    halfIndex: halfIndexSchema,
    isFullyCredited: z.boolean(),
    /** Ends the match even if halves remain. */
    isMatchOver: z.boolean(),
  }),
  z.object({ type: z.literal('correctClock'), clockMs: z.int().min(0) }),
  z.object({ type: z.literal('logEvent'), eventType: z.enum(LOGGED_EVENT_TYPES), playerId: idSchema.nullable() }),
  z.object({ type: z.literal('removeEvent'), eventSequence: z.int().min(0) }),
  z.object({ type: z.enum(['holdChange', 'skipChange', 'makeChange']), changeMinute: minuteSchema }),
  /** The slot's occupant, if any, takes the player's previous slot or goes to the bench. */
  z.object({ type: z.literal('movePlayer'), playerId: idSchema, slotIndex: z.int().min(0) }),
  z.object({ type: z.literal('injury'), playerId: idSchema, replacementId: idSchema.nullable() }),
  z.object({
    type: z.enum(['injuryReturn', 'lateArrival', 'markAbsent', 'sinBinReturn', 'powerPlayStart']),
    playerId: idSchema,
  }),
  z.object({ type: z.literal('sinBin'), playerId: idSchema, minuteCount: z.int().min(1).max(LIMITS.halfLength) }),
  /** `playerId` is null when nobody needs to come off, because the side already has an empty slot. */
  z.object({ type: z.literal('powerPlayEnd'), playerId: idSchema.nullable() }),
  z.object({ type: z.literal('replan'), planVersion: planVersionSchema }),
]);
export type LiveAction = z.infer<typeof liveActionSchema>;
export type LiveActionOf<Type extends LiveAction['type']> = LiveAction & { type: Type };

/** One entry of a live match's log. Replaying the log over the plan gives the whole state of the match. */
export const liveLogEntrySchema = z.object({
  fixtureId: idSchema,
  sequence: z.int().min(0),
  /** Milliseconds since the Unix epoch. */
  occurredAt: z.int(),
  /** The match clock's reading at the action, counted from kick-off across halves and including added time. */
  clockMs: z.int().min(0),
  action: liveActionSchema,
});
export type LiveLogEntry = z.infer<typeof liveLogEntrySchema>;
