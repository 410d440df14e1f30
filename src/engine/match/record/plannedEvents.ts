import { listChanges } from '@/engine/rota/changes';
import type { PlannedSegment } from '@/types/rota';
import { saveEvent, type EventContext } from './editEvents';
import { createEventDraft, type EventDraft } from './eventDraft';
import type { MatchRecord } from './MatchRecord';
import { getTimelineMinutes } from './recordMinutes';

const COMPARED_FIELDS = ['minutesPlayed', 'keeperMinutes', 'possibleMinutes'] as const;

function listChangeDrafts(plan: readonly PlannedSegment[]): EventDraft[] {
  return listChanges(plan).flatMap(({ minute, substitutions, moves }) => [
    ...substitutions.map(({ onPlayerId, offPlayerId, position }) =>
      createEventDraft('sub', {
        minute,
        playerId: onPlayerId,
        replacedPlayerId: offPlayerId,
        position: onPlayerId ? position : null,
      }),
    ),
    ...moves
      .filter((move) => move.fromPosition !== move.toPosition)
      .map(({ playerId, toPosition }) =>
        createEventDraft('positionChange', { minute, playerId, position: toPosition }),
      ),
  ]);
}

/**
 * Gives a manual result the changes of its `plan`, as a live match has, so that they can be corrected one by one.
 * Returns `record` itself if they would contradict its players or their minutes.
 */
export function addPlannedChanges(
  record: MatchRecord,
  plan: readonly PlannedSegment[],
  context: EventContext,
): MatchRecord {
  const playerIds = record.playerMatches.map((row) => row.playerId);
  const plannedIds = plan.flatMap((segment) => segment.assignments.map((assignment) => assignment.playerId));
  if (!plannedIds.every((playerId) => playerIds.includes(playerId))) return record;

  const events = listChangeDrafts(plan).reduce((saved, draft) => saveEvent(saved, draft, context), record.events);
  const isInAgreement = getTimelineMinutes({ ...record, events }).every((minutes, index) =>
    COMPARED_FIELDS.every((field) => minutes[field] === record.playerMatches[index][field]),
  );
  return isInAgreement ? { ...record, events } : record;
}
