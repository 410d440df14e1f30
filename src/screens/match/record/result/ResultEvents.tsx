import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui';
import { addGoal, deleteEvent, removeGoal, saveResultEvent } from '@/engine/match/record/editEvents';
import type { EventDraft } from '@/engine/match/record/eventDraft';
import { createId } from '@/store/core/createId';
import { LOGGED_EVENT_TYPES } from '@/types/liveAction';
import type { MatchEvent, MatchEventType } from '@/types/record';
import { AddEventButton } from '../events/AddEventButton';
import { EventList } from '../events/EventList';
import { EventSheet } from '../events/EventSheet';
import { ScoreCard } from '../ScoreCard';
import type { ResultDraft } from './ResultDraft';

/** Changes of lineup are left out, because the form takes each player's minutes directly. */
const RESULT_EVENT_TYPES: readonly MatchEventType[] = [
  ...LOGGED_EVENT_TYPES,
  'injury',
  'injuryReturn',
  'lateArrival',
  'sinBin',
  'sinBinReturn',
];

/** A goal against that has no minute says no more than the score does. */
function isWorthListing(event: MatchEvent): boolean {
  return event.type !== 'goalAgainst' || event.minute !== null;
}

export function ResultEvents({ draft, teamName }: { draft: ResultDraft; teamName: string }): ReactElement {
  const { preview, getName, updateInput } = draft;
  const [eventDraft, setEventDraft] = useState<EventDraft | null>(null);
  const context = { fixtureId: preview.fixture.id, createId };

  function updateEvents(update: (events: MatchEvent[]) => MatchEvent[]): void {
    updateInput((input) => ({ ...input, events: update(input.events) }));
  }

  return (
    <>
      <ScoreCard
        teamName={teamName}
        fixture={preview.fixture}
        controls={{
          onAddGoal: (side) => updateEvents((events) => addGoal(events, side, context)),
          onRemoveGoal: (side) => updateEvents((events) => removeGoal(events, side)),
        }}
      />
      <Section title="Scorers and events">
        <EventList events={preview.events} isVisible={isWorthListing} getName={getName} onEdit={setEventDraft} />
        <AddEventButton onAdd={setEventDraft} />
      </Section>
      {eventDraft && (
        <EventSheet
          draft={eventDraft}
          types={RESULT_EVENT_TYPES}
          record={preview}
          getName={getName}
          onSave={async (nextDraft) => updateEvents((events) => saveResultEvent(events, nextDraft, context))}
          onDelete={async (eventId) => updateEvents((events) => deleteEvent(events, eventId))}
          onClose={() => setEventDraft(null)}
        />
      )}
    </>
  );
}
