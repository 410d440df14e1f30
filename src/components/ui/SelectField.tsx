import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StatusBar, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { COMPACT_MAX_FONT_SCALE, createStylesHook, radius, spacing, useTheme } from '@/theme';
import { ChipGroup, type Option } from './Chip';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange(value: Value): void;
}

function useIsVoiceOverEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function SelectField<Value extends string>({
  options,
  value,
  placeholder,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { colours } = useTheme();
  const isVoiceOverEnabled = useIsVoiceOverEnabled();

  // The dropdown wraps its open list in one accessible element, inside which VoiceOver cannot reach an option.
  if (isVoiceOverEnabled) {
    return (
      <Field {...fieldProps}>
        <ChipGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
      </Field>
    );
  }

  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={`${fieldProps.label}: ${selectedLabel}`}
        data={[...options]}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholder}
        onChange={(option: Option<Value>) => onChange(option.value)}
        autoScroll={false}
        maxHeight={300}
        activeColor={colours.track}
        style={[inputStyles.box, styles.control, fieldProps.errorMessage !== undefined && inputStyles.invalidBox]}
        selectedTextStyle={inputStyles.text}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }}
        placeholderStyle={[inputStyles.text, styles.placeholder]}
        containerStyle={styles.list}
        renderRightIcon={() => <Icon icon={ChevronDown} colour="textSecondary" />}
        renderItem={(option: Option<Value>, isSelected) => (
          <View style={styles.option}>
            <Text variant="bodyStrong" style={styles.optionLabel}>
              {option.label}
            </Text>
            {isSelected && <Icon icon={Check} size={18} />}
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  control: { height: 50 },
  placeholder: { color: colours.textSecondary },
  list: {
    // The dropdown adds Android's status bar to a position that, edge to edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.track,
    backgroundColor: colours.raised,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48, paddingHorizontal: 14 },
  optionLabel: { flex: 1 },
}));
