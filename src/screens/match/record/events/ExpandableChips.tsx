import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import type { OptionGroupProps } from '@/components/ui/Chip';

interface ExpandableChipsProps<Value> extends OptionGroupProps<Value> {
  /** The options that show beside the selected one until the coach asks for the rest. */
  isShownAtFirst(value: Value): boolean;
  expandLabel: string;
}

/** A chip group that hides its unlikely options, so that a sheet with several groups still fits on the screen. */
export function ExpandableChips<Value>(props: ExpandableChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, isShownAtFirst, expandLabel } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    (option) => isExpanded || option.value === value || isShownAtFirst(option.value),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {visibleOptions.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {visibleOptions.length < options.length && (
        <Chip
          role="button"
          label={expandLabel}
          aria-label={`${label}: ${expandLabel}`}
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
