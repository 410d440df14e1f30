import { z } from 'zod';
import { formatSchema } from './fields';
import { positionSchema } from './player';

export const formationSchema = z.object({
  id: z.string(),
  format: formatSchema,
  name: z.string(),
  /** Ordered from the goal forwards. `x` runs 0 to 1 from left to right, `y` 0 to 1 from the own goal line forwards. */
  slots: z.array(z.object({ position: positionSchema, x: z.number(), y: z.number() })),
});
export type Formation = z.infer<typeof formationSchema>;
