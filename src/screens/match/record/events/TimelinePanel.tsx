import { useState, type ReactElement } from 'react';
import { EmptyState, ListCard, SwitchRow } from '@/components/ui';
import type { EventDraft } from '@/engine/match/record/eventDraft';
import { isLineupChange } from '@/engine/match/record/eventRules';
import { describeMinutesEffect } from '@/engine/match/record/minutesText';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import { MATCH_EVENT_TYPES } from '@/types/record';
import { formatCount } from '@/utils/labels';
import type { RecordView } from '../useRecordView';
import { AddEventButton } from './AddEventButton';
import { EventList } from './EventList';
import { EventSheet } from './EventSheet';

export function TimelinePanel({ view: { record, getName } }: { view: RecordView }): ReactElement {
  const saveMatchEvent = useAppStore(recordStore, (state) => state.saveMatchEvent);
  const removeMatchEvent = useAppStore(recordStore, (state) => state.removeMatchEvent);
  const [draft, setDraft] = useState<EventDraft | null>(null);
  const { fixture, events } = record;
  const changeCount = events.filter((event) => isLineupChange(event.type)).length;
  const [areChangesShown, setAreChangesShown] = useState(changeCount === events.length);

  async function saveDraft(nextDraft: EventDraft): Promise<void> {
    await saveMatchEvent(fixture.id, nextDraft);
    if (isLineupChange(nextDraft.type)) setAreChangesShown(true);
  }

  const addButton = <AddEventButton onAdd={setDraft} />;
  return (
    <>
      {events.length > 0 ? (
        addButton
      ) : (
        <EmptyState
          illustration="pitch"
          title="Nothing logged"
          message="Add any goals, saves or cards that you remember."
        >
          {addButton}
        </EmptyState>
      )}
      {changeCount > 0 && (
        <ListCard>
          <SwitchRow
            title={`Show ${formatCount(changeCount, 'change')}`}
            value={areChangesShown}
            onChange={setAreChangesShown}
          />
        </ListCard>
      )}
      <EventList
        events={events}
        isVisible={(event) => areChangesShown || !isLineupChange(event.type)}
        getName={getName}
        onEdit={setDraft}
      />
      {draft && (
        <EventSheet
          draft={draft}
          types={MATCH_EVENT_TYPES}
          record={record}
          getName={getName}
          describeEffect={(nextDraft) => describeMinutesEffect(record, nextDraft, getName)}
          onSave={saveDraft}
          onDelete={(eventId) => removeMatchEvent(fixture.id, eventId)}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
