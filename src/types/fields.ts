import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.string().min(1).max(64);

/** A calendar date, "2027-01-16". */
export const dateSchema = z.iso.date();

/** A wall-clock time with no zone, "2027-01-16T10:30", so that a clock change or travel never moves a kick-off. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

/** A match minute, counted from kick-off across halves. */
export const minuteSchema = z
  .int()
  .min(0)
  .max(LIMITS.halfCount * LIMITS.halfLength);

export const formatSchema = z.int().min(3).max(11);

/** Single-line text as typed: trimmed, in composed Unicode form and within the name limit. */
export const shortTextSchema = z
  .string()
  .trim()
  .normalize()
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer.`);

export const nameSchema = shortTextSchema.min(1, 'Enter a name.');

export const noteSchema = z.string().trim().max(LIMITS.noteLength, 'A note can be up to 2,000 characters.');
