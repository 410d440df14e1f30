import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Field } from '@/components/ui';
import { EVENT_LABELS } from '@/engine/match/record/recordText';
import type { MatchEventType } from '@/types/record';

const COMMON_TYPES: readonly MatchEventType[] = [
  'goal',
  'goalAgainst',
  'penaltyScored',
  'save',
  'yellow',
  'sub',
  'injury',
  'lateArrival',
];

interface EventTypePickerProps {
  types: readonly MatchEventType[];
  value: MatchEventType;
  /** An existing event seldom changes its type, so only that type shows at first. */
  isNewEvent: boolean;
  onChange(type: MatchEventType): void;
}

export function EventTypePicker({ types, value, isNewEvent, onChange }: EventTypePickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTypes = types.filter(
    (type) => isExpanded || type === value || (isNewEvent && COMMON_TYPES.includes(type)),
  );
  return (
    <Field label="What happened?">
      <View role="radiogroup" aria-label="What happened?" style={styles.chips}>
        {visibleTypes.map((type) => (
          <Chip key={type} label={EVENT_LABELS[type]} isSelected={type === value} onPress={() => onChange(type)} />
        ))}
        {!isExpanded && (
          <Chip role="button" label="Something else" trailingIcon={ChevronDown} onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
