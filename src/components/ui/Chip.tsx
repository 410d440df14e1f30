import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** Null selects nothing. */
  value: Value | null;
  onChange(value: Value): void;
}

interface ChipProps extends Pick<TouchableProps, 'aria-label'> {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colour = isSelected ? 'onFill' : 'textSecondary';
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="captionStrong" colour={colour} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} colour={colour} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> extends OptionGroupProps<Value> {
  /** `scroll` is one line that runs to the screen edges, for a filter. */
  layout?: 'wrap' | 'scroll';
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[layout]]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === 'wrap') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selectedChip: { borderColor: colours.accent, backgroundColor: colours.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: spacing.md },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
}));
