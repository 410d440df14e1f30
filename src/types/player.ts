import { z } from 'zod';
import { idSchema, nameSchema } from './fields';

export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

export const playerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  name: nameSchema,
  number: z.int().min(0).max(99).nullable(),
  /** Ordered: the first is the preferred position. A player who lists none plays anywhere outfield. */
  positions: z.array(positionSchema).max(POSITIONS.length),
  ability: z.int().min(1).max(5),
  notInGoal: z.boolean(),
  /** Relative to the document directory, which moves when iOS updates the app. */
  photoPath: z.string().nullable(),
  archived: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

export type PlayerDetails = Omit<Player, 'id' | 'teamId' | 'archived'>;

export const NEW_PLAYER_DETAILS: PlayerDetails = {
  name: '',
  number: null,
  positions: [],
  ability: 3,
  notInGoal: false,
  photoPath: null,
};

/** A shirt number as typed: empty, "7", "07" or "#7". */
export const shirtNumberTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^(#?\s*0*\d{1,2})?$/, 'Use a number from 0 to 99.')
  .transform((text) => (text === '' ? null : Number(text.replace('#', ''))));
