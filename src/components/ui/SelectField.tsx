import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { createStylesHook, radius, spacing, useTheme } from '@/theme';
import type { Option } from './Chip';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange(value: Value): void;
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
        selectedTextProps={{ numberOfLines: 1 }}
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
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.track,
    backgroundColor: colours.raised,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48, paddingHorizontal: 14 },
  optionLabel: { flex: 1 },
}));
