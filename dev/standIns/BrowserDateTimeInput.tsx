import moment from 'moment';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '@/services/types';
import { FONT_FAMILIES, radius, spacing, useTheme } from '@/theme';
import { formatIsoDateTime } from '@/utils/dates';

export function BrowserDateTimeInput({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  const { scheme, colours } = useTheme();
  const [date, time] = formatIsoDateTime(value).split('T');

  function handleChange(text: string): void {
    // The input is empty while its value is incomplete, a state that a phone's picker never has.
    if (text === '') return;
    onChange(moment(mode === 'date' ? `${text}T${time}` : `${date}T${text}`).toDate());
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={mode === 'date' ? date : time}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: 50,
        padding: `0 ${spacing.sm}px 0 14px`,
        border: `1px solid ${colours.track}`,
        borderRadius: radius.md,
        background: colours.card,
        color: colours.text,
        colorScheme: scheme,
        font: `17px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
