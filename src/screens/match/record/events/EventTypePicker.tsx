import type { ReactElement } from 'react';
import { Field } from '@/components/ui';
import { EVENT_LABELS } from '@/engine/match/record/recordText';
import type { MatchEventType } from '@/types/record';
import { ExpandableChips } from './ExpandableChips';

const LABEL = 'What happened?';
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
  return (
    <Field label={LABEL}>
      <ExpandableChips
        label={LABEL}
        options={types.map((type) => ({ value: type, label: EVENT_LABELS[type] }))}
        value={value}
        onChange={onChange}
        isShownAtFirst={(type) => isNewEvent && COMMON_TYPES.includes(type)}
        expandLabel="Something else"
      />
    </Field>
  );
}
