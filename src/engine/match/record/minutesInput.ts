import { z } from 'zod';
import { positionSchema } from '@/types/player';
import type { PlayerMatch } from '@/types/record';

type MinuteTotals = Pick<PlayerMatch, 'minutesPlayed' | 'keeperMinutes' | 'possibleMinutes'>;
type PlayerStart = Pick<PlayerMatch, 'started' | 'startPosition'>;

export type PlayerMinutesEdit = MinuteTotals & PlayerStart;
export type PlayerMinutesInput = Record<keyof MinuteTotals, string> & PlayerStart;

/** Parses minutes as typed, such as "35", " 07" or "35′". Blank text gives null. */
export function createMinuteTextSchema(matchMinutes: number): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d+['’′]?)?$/, 'Use whole minutes.')
    .transform((text) => (text === '' ? null : parseInt(text, 10)))
    .refine((minutes) => (minutes ?? 0) <= matchMinutes, `The match was only ${matchMinutes} min long.`);
}

/** Parses a number of minutes as typed. Blank text gives 0. */
export function createMinuteCountSchema(matchMinutes: number): z.ZodType<number, string> {
  return createMinuteTextSchema(matchMinutes).transform((minutes) => minutes ?? 0);
}

/** Returns the first contradiction between a player's figures, or null. */
export function findMinutesIssue(totals: MinuteTotals): { field: keyof MinuteTotals; message: string } | null {
  if (totals.minutesPlayed > totals.possibleMinutes) {
    return { field: 'minutesPlayed', message: `They were only available for ${totals.possibleMinutes} min.` };
  }
  if (totals.keeperMinutes > totals.minutesPlayed) {
    return {
      field: 'keeperMinutes',
      message: `Time in goal can’t be more than the ${totals.minutesPlayed} min played.`,
    };
  }
  return null;
}

export function createPlayerMinutesSchema(matchMinutes: number): z.ZodType<PlayerMinutesEdit, PlayerMinutesInput> {
  const minuteCountSchema = createMinuteCountSchema(matchMinutes);
  return z
    .object({
      minutesPlayed: minuteCountSchema,
      keeperMinutes: minuteCountSchema,
      possibleMinutes: minuteCountSchema,
      started: z.boolean(),
      startPosition: positionSchema.nullable(),
    })
    .transform((edit, context) => {
      const issue = findMinutesIssue(edit);
      if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
      return edit;
    });
}

export function toPlayerMinutesInput(row: PlayerMatch): PlayerMinutesInput {
  return {
    minutesPlayed: String(row.minutesPlayed),
    keeperMinutes: String(row.keeperMinutes),
    possibleMinutes: String(row.possibleMinutes),
    started: row.started,
    startPosition: row.startPosition,
  };
}
