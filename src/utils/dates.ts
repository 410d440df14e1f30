import moment, { type MomentInput } from 'moment';

/** Returns the local calendar date in its stored form, "2027-01-16". */
export function formatIsoDate(value: MomentInput): string {
  return moment(value).format('YYYY-MM-DD');
}

/** Returns the local wall-clock time in its stored form, "2027-01-16T10:30". */
export function formatIsoDateTime(value: MomentInput): string {
  return moment(value).format('YYYY-MM-DDTHH:mm');
}

/** Formats a stored date or kick-off. It is parsed as UTC so that a time which a clock change skips is shown as stored. */
export function formatStoredDate(storedValue: string, pattern: string): string {
  return moment.utc(storedValue).format(pattern);
}
