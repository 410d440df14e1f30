import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { createEventDraft, type EventDraft } from '@/engine/match/record/eventDraft';

/** Starts a new event as a goal, the most common kind. */
export function AddEventButton({ onAdd }: { onAdd(draft: EventDraft): void }): ReactElement {
  return (
    <Button
      label="Add event"
      icon={Plus}
      variant="secondary"
      size="small"
      onPress={() => onAdd(createEventDraft('goal'))}
    />
  );
}
