import moment from 'moment';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { Text, useInputStyles } from '@/components/ui';
import type { DateTimeInputProps } from '@/services/types';
import { useTheme } from '@/theme';
import { formatIsoDateTime } from '@/utils/dates';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** Shows the value as a phone does. The browser's input formats it in the browser's locale, so it lies invisibly on top. */
export function BrowserDateTimeInput({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  const { scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [date, time] = formatIsoDateTime(value).split('T');

  function handleChange(text: string): void {
    // The input is empty while its value is incomplete, a state that a phone's picker never has.
    if (text === '') return;
    onChange(moment(mode === 'date' ? `${text}T${time}` : `${date}T${text}`).toDate());
  }

  return (
    <View style={[inputStyles.box, { justifyContent: 'center' }]}>
      <Text aria-hidden style={inputStyles.text}>
        {mode === 'date' ? moment(value).format('ddd D MMM YYYY') : time}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={mode === 'date' ? date : time}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleChange(event.target.value)}
        style={{ ...OVERLAY_STYLE, colorScheme: scheme }}
      />
    </View>
  );
}
