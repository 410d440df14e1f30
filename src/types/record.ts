import { z } from 'zod';
import { idSchema, minuteSchema, noteSchema } from './fields';
import { LOGGED_EVENT_TYPES } from './liveAction';
import { positionSchema } from './player';

export const MATCH_EVENT_TYPES = [
  ...LOGGED_EVENT_TYPES,
  'sub',
  'positionChange',
  'injury',
  'injuryReturn',
  'lateArrival',
  'sinBin',
  'sinBinReturn',
  'powerPlayStart',
  'powerPlayEnd',
] as const;
export type MatchEventType = (typeof MATCH_EVENT_TYPES)[number];

export const matchEventSchema = z.object({
  id: idSchema,
  fixtureId: idSchema,
  /** Null when the coach does not know it. Such an event counts in the score and stats but moves no minutes. */
  minute: minuteSchema.nullable(),
  /** Orders the events of one minute. */
  sequence: z.int().min(0),
  type: z.enum(MATCH_EVENT_TYPES),
  /** For a `sub`, the player who comes on. */
  playerId: idSchema.nullable(),
  /** For a `sub`, the player who goes off. */
  replacedPlayerId: idSchema.nullable(),
  /** The position that `playerId` takes, for an event that puts them on the pitch or moves them. */
  position: positionSchema.nullable(),
  /** For an `assist`, its goal. */
  linkedEventId: idSchema.nullable(),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

/** One row for every player who was present, also with 0 minutes. */
export const playerMatchSchema = z.object({
  fixtureId: idSchema,
  playerId: idSchema,
  minutesPlayed: minuteSchema,
  /** The four position totals sum to at most `minutesPlayed`; the remainder was played in an unrecorded position. */
  keeperMinutes: minuteSchema,
  defenceMinutes: minuteSchema,
  midfieldMinutes: minuteSchema,
  forwardMinutes: minuteSchema,
  /** The minutes the player was available for. */
  possibleMinutes: minuteSchema,
  started: z.boolean(),
  /** Null for a substitute, and for a starter in a manual result whose position is not recorded. */
  startPosition: positionSchema.nullable(),
  rating: z.int().min(1).max(5).nullable(),
  note: noteSchema.nullable(),
  potm: z.boolean(),
});
export type PlayerMatch = z.infer<typeof playerMatchSchema>;
