import { z } from 'zod';
import { idSchema } from './fields';
import { fixtureSchema, type Competition } from './fixture';
import { playerMatchSchema } from './record';

export interface StatsFilter {
  readonly seasonId: string;
  /** Null selects every competition. */
  readonly competition: Competition | null;
}

export const teamTotalsSchema = z.object({
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  cleanSheets: z.int(),
});
export type TeamTotals = z.infer<typeof teamTotalsSchema>;

export const matchResultSchema = fixtureSchema
  .pick({ id: true, opponent: true, kickOff: true, competition: true })
  .extend({ ourScore: z.int(), theirScore: z.int() });
export type MatchResult = z.infer<typeof matchResultSchema>;

/** A player's sums over their match records. */
export const appearanceTotalsSchema = z.object({
  playerId: idSchema,
  appearances: z.int(),
  starts: z.int(),
  minutes: z.int(),
  playerOfTheMatchAwards: z.int(),
});
export type AppearanceTotals = z.infer<typeof appearanceTotalsSchema>;

/** A player's counts of logged events. `goals` includes `penaltiesScored`. */
export const eventTotalsSchema = z.object({
  playerId: idSchema,
  goals: z.int(),
  assists: z.int(),
  saves: z.int(),
  penaltiesScored: z.int(),
  penaltiesMissed: z.int(),
  yellowCards: z.int(),
  redCards: z.int(),
});
export type EventTotals = z.infer<typeof eventTotalsSchema>;

/** The `matchCount` matches of one length in which nothing was conceded and a player had `keeperMinutes` in goal. */
export const keeperSpellGroupSchema = fixtureSchema
  .pick({ halves: true, halfLength: true, theirScore: true })
  .extend({ playerId: idSchema, keeperMinutes: z.int(), matchCount: z.int() });
export type KeeperSpellGroup = z.infer<typeof keeperSpellGroupSchema>;

/** One player's record of one match, with the fixture's details. */
export const playerHistoryEntrySchema = playerMatchSchema
  .omit({ startPosition: true, potm: true })
  .extend({ started: z.coerce.boolean() })
  .extend(fixtureSchema.pick({ opponent: true, kickOff: true, competition: true }).shape);
export type PlayerHistoryEntry = z.infer<typeof playerHistoryEntrySchema>;
