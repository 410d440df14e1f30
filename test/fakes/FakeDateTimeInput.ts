import moment from 'moment';
import { createElement } from 'react';
import type { DateTimeInputProps } from '@/services/types';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const UNITS = { date: ['year', 'month', 'date'], time: ['hour', 'minute'] } as const;

/**
 * A text input that holds "2027-01-16" or "10:30". Change it with `fireEvent.changeText(screen.getByLabelText(…), text)`.
 * It names the host component instead of importing React Native, so the fakes also load in plain Node.
 */
export function FakeDateTimeInput({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps) {
  function handleChangeText(text: string): void {
    const picked = moment(text, PATTERNS[mode], true);
    if (!picked.isValid()) throw new Error(`Expected text in the form ${PATTERNS[mode]}, received "${text}"`);
    const changes = Object.fromEntries(UNITS[mode].map((unit) => [unit, picked.get(unit)]));
    onChange(moment(value).set(changes).toDate());
  }

  return createElement('TextInput', {
    accessibilityLabel,
    value: moment(value).format(PATTERNS[mode]),
    onChangeText: handleChangeText,
  });
}
