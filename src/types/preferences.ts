import { z } from 'zod';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  activeTeamId: z.string().nullable().default(null),
  appearance: z.enum(APPEARANCES).default('dark'),
  alertSound: z.boolean().default(true),
  alertVibration: z.boolean().default(true),
  getReadyAlert: z.boolean().default(false),
  lastBackupAt: z.iso.datetime().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
