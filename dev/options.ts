import { z } from 'zod';
import { APPEARANCES } from '@/types/preferences';

const failureSchema = z.enum(['open', 'read', 'write']);
export type Failure = z.infer<typeof failureSchema>;

const previewOptionsSchema = z.object({
  /** Loads demo data into a database and a key-value prefix of its own. */
  demo: z.enum(['season', 'overfull']).optional(),
  /** The local time on the app's clock when the tab first opens, such as "2027-01-11T09:00". */
  startTime: z.iso.datetime({ local: true }).optional(),
  /** Seconds on the app's clock per real second. */
  clockRate: z.coerce.number().min(0).default(1),
  /** Overwrites the stored appearance preference at launch. */
  appearance: z.enum(APPEARANCES).optional(),
  /** The permission at launch. By default it is granted in a demo and otherwise asked for once. */
  notifications: z.enum(['granted', 'denied', 'undetermined']).optional(),
  exactAlarms: z.enum(['granted', 'denied']).default('granted'),
  photos: z.enum(['granted', 'denied']).default('granted'),
  /** "open": the database does not open. "read": screens fail to load. "write": the disk is full. */
  fail: failureSchema.optional(),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Parses the page's query string, for example "?demo=season&clockRate=60". */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
