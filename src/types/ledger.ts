import { z } from 'zod';
import { idSchema } from './fields';

/** A player's sums over the recorded matches that they were present at. */
export const ledgerTotalsSchema = z.object({
  playerId: idSchema,
  matchCount: z.int(),
  startCount: z.int(),
  /** Includes `keeperMinutes`. */
  minutes: z.int(),
  keeperMinutes: z.int(),
  possibleMinutes: z.int(),
  /** The part of `minutes` from matches in which the player kept goal and was never on the bench. */
  unbenchedMinutes: z.int(),
  /** The part of `keeperMinutes` from those matches. */
  unbenchedKeeperMinutes: z.int(),
});
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;
