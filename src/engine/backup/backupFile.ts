import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, backupHeaderSchema, backupSchema, type Backup } from '@/types/backup';
import { UserError } from '@/types/errors';
import { LIMITS } from '@/types/limits';
import { checkDuplicates } from './checkDuplicates';
import { checkReferences } from './checkReferences';
import { checkRules } from './checkRules';
import { createDamageError, ROW_LABELS } from './damage';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const SIZE_LIMIT_LABEL = `${LIMITS.backupByteCount / BYTES_PER_MEGABYTE} MB`;
const FILE_NAME_HINT = 'Look for a file whose name starts with “evenside-backup”.';

/** Matches the start of a backup in any indentation, which tells a truncated backup from an unrelated file. */
const BACKUP_START_PATTERN = new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${BACKUP_APP_ID}"`);

/** `date` is a calendar date in its stored form. */
export function getBackupFileName(date: string): string {
  return `evenside-backup-${date}.json`;
}

function formatSize(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

export function checkImportSize(byteCount: number): void {
  if (byteCount <= LIMITS.backupByteCount) return;
  throw new UserError(
    `This file is too large: it is ${formatSize(byteCount)}, and a backup can be up to ${SIZE_LIMIT_LABEL}.`,
  );
}

/** Returns the text of the backup file. Throws if it is too large to be imported again. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, ...backup });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount <= LIMITS.backupByteCount) return text;
  throw new UserError(
    `This backup would be ${formatSize(byteCount)}, and the limit is ${SIZE_LIMIT_LABEL}. Remove some photos or an old team, then try again.`,
  );
}

function parseJson(text: string): unknown {
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (!error) return json;
  if (text.trim() === '') throw new UserError('This file is empty. Download or copy the backup again.');
  if (BACKUP_START_PATTERN.test(text)) {
    throw new UserError(
      'This backup is incomplete: part of the file is cut off or unreadable. Download or copy it again.',
    );
  }
  throw new UserError(`This isn’t a backup: it isn’t a JSON file. ${FILE_NAME_HINT}`);
}

function checkHeader(json: unknown): void {
  if (!backupHeaderSchema.pick({ app: true }).safeParse(json).success) {
    throw new UserError(`This file wasn’t made by Evenside. ${FILE_NAME_HINT}`);
  }
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) throw createDamageError('it has no version number');
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserError('This backup was made by a newer version of Evenside. Update the app, then try again.');
  }
}

/** `path` is such as ["tables", "players", 2, "ability"], ["photos", 0, "jpegBase64"] or ["exportedAt"]. */
function describeIssue({ path }: z.core.$ZodIssue): string {
  const [listName, rowIndex, fieldName] = path.length > 1 && path[0] === 'tables' ? path.slice(1) : path;
  const rowLabel = Object.entries(ROW_LABELS).find(([name]) => name === listName)?.[1];
  if (rowLabel === undefined) return `its “${String(listName)}” is missing or invalid`;
  if (typeof rowIndex !== 'number') return `its ${rowLabel} list is missing`;
  const fault = fieldName === undefined ? 'is unreadable' : `has a missing or invalid “${String(fieldName)}”`;
  return `${rowLabel} ${rowIndex + 1} ${fault}`;
}

/** Returns a backup that the database will accept, or throws a `UserError` that names the first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  checkHeader(json);
  const result = backupSchema.safeParse(json);
  if (!result.success) throw createDamageError(describeIssue(result.error.issues[0]));
  const backup = result.data;
  if (backup.tables.teams.length === 0)
    throw new UserError('This backup holds no teams, so there is nothing to restore.');
  checkDuplicates(backup);
  checkReferences(backup);
  checkRules(backup.tables);
  return backup;
}
