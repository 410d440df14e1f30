import { z } from 'zod';
import {
  dateSchema,
  formatSchema,
  idSchema,
  localDateTimeSchema,
  minuteSchema,
  nameSchema,
  shortTextSchema,
} from './fields';
import { LIMITS } from './limits';
import type { Player } from './player';

export const COMPETITIONS = ['league', 'cup', 'friendly', 'tournament'] as const;
export type Competition = (typeof COMPETITIONS)[number];

const FIXTURE_STATUSES = ['scheduled', 'planned', 'live', 'completed', 'manual'] as const;

export const tournamentDaySchema = z.object({
  id: idSchema,
  teamId: idSchema,
  seasonId: idSchema,
  date: dateSchema,
  name: nameSchema,
});
export type TournamentDay = z.infer<typeof tournamentDaySchema>;

export const fixtureSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  seasonId: idSchema,
  tournamentDayId: idSchema.nullable(),
  opponent: nameSchema,
  kickOff: localDateTimeSchema,
  venue: shortTextSchema,
  format: formatSchema,
  formationId: z.string(),
  halves: z.int().min(1).max(LIMITS.halfCount),
  halfLength: z
    .int()
    .min(1, 'A half is at least 1 minute.')
    .max(LIMITS.halfLength, `A half can be up to ${LIMITS.halfLength} minutes.`),
  competition: z.enum(COMPETITIONS),
  status: z.enum(FIXTURE_STATUSES),
  /** The scores and `playedHalfMinutes` are null until the match has a record. */
  ourScore: z.int().min(0).nullable(),
  theirScore: z.int().min(0).nullable(),
  /** Credited minutes per half: below `halfLength` where a half ended early, 0 where it was not played. */
  playedHalfMinutes: z.array(z.int().min(0).max(LIMITS.halfLength)).max(LIMITS.halfCount).nullable(),
});
export type Fixture = z.infer<typeof fixtureSchema>;

export const availabilitySchema = z.object({
  fixtureId: idSchema,
  playerId: idSchema,
  present: z.boolean(),
  /** Null when the player is there from kick-off. */
  arrivedMinute: minuteSchema.nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** A player with their availability for one fixture. */
export type FixturePlayer = Player & Pick<Availability, 'present' | 'arrivedMinute'>;

/** The parts of the fixture list. An overdue fixture is past and has no result. */
export const FIXTURE_SECTIONS = ['overdue', 'upcoming', 'played'] as const;
export type FixtureSection = (typeof FIXTURE_SECTIONS)[number];
