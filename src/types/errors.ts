/** An expected refusal whose `message` is written for the coach. `field` names the form field that it belongs under. */
export class UserError extends Error {
  readonly field: string | null;

  constructor(message: string, field: string | null = null) {
    super(message);
    this.name = 'UserError';
    this.field = field;
  }
}

/** Matches SQLITE_FULL, and the file system errors of Android and iOS for a full volume. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

/** Returns the text that the coach sees for a failed action. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  if (STORAGE_FULL_PATTERN.test(detail)) {
    return 'Your phone’s storage is full, so this wasn’t saved. Free up some space and try again.';
  }
  return `Something went wrong (${detail}). Please try again.`;
}
