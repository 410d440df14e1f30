import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '@/components/hooks/useAction';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { Button, ErrorNotice, Notice, Sheet, useRequestConfirmation } from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { createEventSchema, toEventInput, type EventDraft, type EventInput } from '@/engine/match/record/eventDraft';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { describeDeletion } from '@/engine/match/record/recordText';
import type { GetPlayerName } from '@/engine/rota/types';
import { getErrorMessage } from '@/types/errors';
import type { MatchEventType } from '@/types/record';
import { EventFields } from './EventFields';
import { EventTypePicker } from './EventTypePicker';

interface EventSheetProps {
  draft: EventDraft;
  types: readonly MatchEventType[];
  record: MatchRecord;
  getName: GetPlayerName;
  /** Says what saving would do to the players' minutes; null when there is nothing to say. */
  describeEffect?(draft: EventDraft): string | null;
  onSave(draft: EventDraft): Promise<void>;
  onDelete(eventId: string): Promise<void>;
  onClose(): void;
}

export function EventSheet(props: EventSheetProps): ReactElement {
  const { draft, types, record, getName, describeEffect, onSave, onDelete, onClose } = props;
  const requestConfirmation = useRequestConfirmation();
  const schema = createEventSchema(getMatchMinutes(record.fixture), record.events);
  const form = useForm<EventInput, unknown, EventDraft>({
    resolver: zodResolver(schema),
    defaultValues: toEventInput(draft),
  });
  const input = useWatch({ control: form.control, compute: (values) => values });
  const validDraft = schema.safeParse(input).data;
  const effect = validDraft && describeEffect?.(validDraft);
  const { errors, isDirty } = form.formState;
  const errorMessage = errors.root?.message;

  const submit = useFormSubmit(form, async (nextDraft) => {
    await onSave(nextDraft);
    onClose();
  });

  const deleteEvent = useAction(
    async (eventId: string) => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this event?',
        message: describeDeletion(record, eventId, getName),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await onDelete(eventId);
      onClose();
    },
    (error) => form.setError('root', { message: getErrorMessage(error) }),
  );

  function changeType(type: MatchEventType): void {
    form.setValue('type', type, { shouldDirty: true });
    form.clearErrors();
  }

  const eventId = draft.id;
  return (
    <Sheet title={eventId === null ? 'New event' : 'Edit event'} hasUnsavedChanges={isDirty} onClose={onClose}>
      <EventTypePicker types={types} value={input.type} isNewEvent={eventId === null} onChange={changeType} />
      <EventFields control={form.control} draft={draft} record={record} getName={getName} />
      {effect ? <Notice tone="accent" message={effect} /> : null}
      <ErrorNotice message={errorMessage} />
      <Button label="Save event" isBusy={submit.isRunning} onPress={submit.run} />
      {eventId !== null && (
        <Button
          label="Delete event"
          icon={Trash}
          variant="danger"
          size="small"
          onPress={() => deleteEvent.run(eventId)}
        />
      )}
    </Sheet>
  );
}
