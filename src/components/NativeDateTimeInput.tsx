import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from '@/services/types';
import { spacing, useTheme } from '@/theme';
import { useInputStyles } from './ui/Field';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const DISPLAY_PATTERNS = { date: 'ddd D MMM YYYY', time: 'HH:mm' };

function CompactPicker({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  const { scheme, colours } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.row, styles.compactPickerBox]}>
      <DateTimePicker
        display="compact"
        mode={mode}
        value={value}
        locale="en-GB"
        themeVariant={scheme}
        accentColor={colours.accent}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      />
    </View>
  );
}

function DialogField({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  const inputStyles = useInputStyles();
  const valueText = moment(value).format(DISPLAY_PATTERNS[mode]);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, pickedValue) => onChange(pickedValue),
    });
  }

  return (
    <Touchable
      feedback="dim"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      style={[inputStyles.box, styles.row]}
      onPress={openDialog}
    >
      <Text style={[inputStyles.text, styles.value]}>{valueText}</Text>
    </Touchable>
  );
}

/** The phone's `Services.DateTimeInput`: iOS has an inline picker, whereas Android has only a dialog. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactElement {
  return Platform.OS === 'ios' ? <CompactPicker {...props} /> : <DialogField {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The compact picker draws a padded background of its own.
  compactPickerBox: { paddingHorizontal: spacing.xs },
  value: { flexShrink: 1 },
});
