import { z } from 'zod';
import { idSchema, minuteSchema } from './fields';
import { positionSchema } from './player';

export const KEEPER_MODES = ['single', 'shared', 'everyone'] as const;
export type KeeperMode = (typeof KEEPER_MODES)[number];

export const POSITION_MODES = ['keep', 'cover', 'rotate'] as const;
export type PositionMode = (typeof POSITION_MODES)[number];

export const rotaSettingsSchema = z.object({
  fixtureId: idSchema,
  keeperMode: z.enum(KEEPER_MODES),
  /** In order of play: one id in single mode, two in shared mode, none in everyone mode. */
  keeperIds: z.array(idSchema).max(2),
  positionMode: z.enum(POSITION_MODES),
  abilityBalance: z.boolean(),
  strongStart: z.boolean(),
  strongFinish: z.boolean(),
  fewerChanges: z.boolean(),
  /** Exactly one of `changeEvery` and `customChanges` is set. */
  changeEvery: minuteSchema.min(1).nullable(),
  customChanges: z.array(minuteSchema.min(1)).nullable(),
});
export type RotaSettings = z.infer<typeof rotaSettingsSchema>;

/** The fixture's pre-match plan. Its lineups are the rota segments of the same `version`. */
export const rotaSchema = z.object({
  fixtureId: idSchema,
  version: z.int().min(1),
  seed: z.int(),
  /** The result of `getRotaSignature` at planning time; the rota is out of date when the current one differs. */
  signature: z.string(),
  editedByHand: z.boolean(),
  plannedAt: z.iso.datetime(),
});
export type Rota = z.infer<typeof rotaSchema>;

const assignmentSchema = z.object({
  playerId: idSchema,
  /** Index into the formation's slots. */
  slotIndex: z.int().min(0),
  slotPosition: positionSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const rotaSegmentSchema = z.object({
  id: idSchema,
  fixtureId: idSchema,
  startMinute: minuteSchema,
  endMinute: minuteSchema,
  /** An empty slot has no assignment. */
  assignments: z.array(assignmentSchema),
  version: z.int().min(1),
});
export type RotaSegment = z.infer<typeof rotaSegmentSchema>;

/** A segment as the engine reads and returns it, without its storage fields. */
export type PlannedSegment = Pick<RotaSegment, 'startMinute' | 'endMinute' | 'assignments'>;
