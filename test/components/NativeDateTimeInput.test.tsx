import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from '@/components/NativeDateTimeInput';
import { createTheme, ThemeContext } from '@/theme';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const KICK_OFF = new Date(2027, 0, 16, 10, 30);
const PICKED_VALUE = new Date(2027, 0, 23, 10, 30);
const PICKER_EVENT = { nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 0 } };
const theme = createTheme('light', 'red');
const onChange = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  await render(
    <ThemeContext value={theme}>
      <NativeDateTimeInput mode="date" value={KICK_OFF} accessibilityLabel="Date" onChange={onChange} />
    </ThemeContext>,
  );
});

if (Platform.OS === 'ios') {
  const getPickerProps = () => jest.mocked(DateTimePicker).mock.calls[0][0];

  test('the compact picker follows the app’s theme', () => {
    expect(getPickerProps()).toMatchObject({
      display: 'compact',
      themeVariant: 'light',
      accentColor: theme.colours.accent,
    });
  });

  test('reports the date chosen in the picker', () => {
    getPickerProps().onValueChange?.(PICKER_EVENT, PICKED_VALUE);

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
} else {
  test('the field shows the date in British order', () => {
    expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent('Sat 16 Jan 2027');
  });

  test('reports the date chosen in the dialog', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Date' }));
    const [dialogOptions] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];

    dialogOptions.onValueChange?.(PICKER_EVENT, PICKED_VALUE);

    expect(dialogOptions).toMatchObject({ mode: 'date', value: KICK_OFF });
    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
}
