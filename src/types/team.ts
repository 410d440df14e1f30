import { z } from 'zod';
import { dateSchema, formatSchema, idSchema, nameSchema } from './fields';

export const TEAM_COLOURS = [
  'sky',
  'royal',
  'teal',
  'green',
  'lime',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
] as const;
export type TeamColour = (typeof TEAM_COLOURS)[number];

export const KEEPER_CREDITS = ['full', 'half', 'none'] as const;
export type KeeperCredit = (typeof KEEPER_CREDITS)[number];

/** The fraction of a minute in goal that counts towards a fair share. */
export const KEEPER_CREDIT_WEIGHTS: Record<KeeperCredit, number> = { full: 1, half: 0.5, none: 0 };

export const teamSchema = z.object({
  id: idSchema,
  name: nameSchema,
  defaultFormat: formatSchema,
  colour: z.enum(TEAM_COLOURS),
  keeperCredit: z.enum(KEEPER_CREDITS),
  createdAt: z.iso.datetime(),
});
export type Team = z.infer<typeof teamSchema>;

export const teamDetailsSchema = teamSchema.omit({ id: true, createdAt: true });
export type TeamDetails = z.infer<typeof teamDetailsSchema>;

export const seasonSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  name: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type Season = z.infer<typeof seasonSchema>;

export const seasonDetailsSchema = seasonSchema
  .omit({ id: true, teamId: true })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first day.',
  });
export type SeasonDetails = z.infer<typeof seasonDetailsSchema>;

/** What belongs to one season. */
export interface SeasonUsage {
  seasonId: string;
  fixtureCount: number;
  tournamentDayCount: number;
}
