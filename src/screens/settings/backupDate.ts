import moment from 'moment';

/** Returns "today at 09:00", "yesterday at 18:30" or "9 Jan 2027 at 10:30", in the phone's time zone. */
export function formatBackupDate(timestamp: string, now: number): string {
  const date = moment(timestamp);
  if (date.isSame(now, 'day')) return date.format('[today at] HH:mm');
  if (date.isSame(moment(now).subtract(1, 'day'), 'day')) return date.format('[yesterday at] HH:mm');
  return date.format('D MMM YYYY [at] HH:mm');
}
