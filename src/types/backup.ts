import { z } from 'zod';
import { idSchema } from './fields';
import { availabilitySchema, fixtureSchema, tournamentDaySchema } from './fixture';
import { liveLogEntrySchema } from './liveAction';
import { playerSchema } from './player';
import { matchEventSchema, playerMatchSchema } from './record';
import { rotaSchema, rotaSegmentSchema, rotaSettingsSchema } from './rota';
import { seasonSchema, teamSchema } from './team';

export const BACKUP_APP_ID = 'evenside';
export const BACKUP_FORMAT_VERSION = 1;

/** The base64 of the three bytes that begin every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/';

/** The rows of every table. A table comes after those it references, which is the order of insertion. */
export const backupTablesSchema = z.object({
  teams: z.array(teamSchema),
  seasons: z.array(seasonSchema),
  players: z.array(playerSchema),
  tournamentDays: z.array(tournamentDaySchema),
  fixtures: z.array(fixtureSchema),
  availability: z.array(availabilitySchema),
  rotaSettings: z.array(rotaSettingsSchema),
  rotas: z.array(rotaSchema),
  rotaSegments: z.array(rotaSegmentSchema),
  matchEvents: z.array(matchEventSchema),
  playerMatches: z.array(playerMatchSchema),
  liveLogEntries: z.array(liveLogEntrySchema),
});

export const TABLE_NAMES = backupTablesSchema.keyof().options;
export type TableName = (typeof TABLE_NAMES)[number];
export type TableRow<Name extends TableName> = z.infer<typeof backupTablesSchema>[Name][number];
export type BackupTables = { [Name in TableName]: TableRow<Name>[] };

/** A photo is identified by its player, so nothing in a backup names a file. */
export const backupPhotoSchema = z.object({
  playerId: idSchema,
  jpegBase64: z.base64().startsWith(JPEG_BASE64_PREFIX),
});
export type BackupPhoto = z.infer<typeof backupPhotoSchema>;

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.int().min(1) });

export const backupSchema = z.object({
  exportedAt: z.iso.datetime(),
  tables: backupTablesSchema,
  photos: z.array(backupPhotoSchema),
});
export type Backup = z.infer<typeof backupSchema>;
