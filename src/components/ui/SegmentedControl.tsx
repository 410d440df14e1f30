import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import type { OptionGroupProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              <Text variant="captionStrong" colour={isSelected ? 'text' : 'textSecondary'} align="center" isCompact>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours, scheme }) => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: scheme === 'dark' ? colours.card : colours.raised,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs, paddingHorizontal: spacing.xxs },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.sm },
  selectedOption: { backgroundColor: scheme === 'dark' ? colours.track : colours.card },
}));
