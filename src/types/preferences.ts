import { z } from 'zod';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** A missing or invalid field takes its default, because a preference is never a reason to refuse to start. */
export const preferencesSchema = z.object({
  activeTeamId: z.string().nullable().catch(null),
  appearance: z.enum(APPEARANCES).catch('dark'),
  alertSound: z.boolean().catch(true),
  alertVibration: z.boolean().catch(true),
  getReadyAlert: z.boolean().catch(false),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
