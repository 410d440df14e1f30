import { compact, sumBy } from 'es-toolkit';
import type { GetPlayerName } from '@/engine/rota/types';
import type { PlayerMatch } from '@/types/record';
import { joinFacts } from '@/utils/labels';
import { saveEvent } from './editEvents';
import { setEvents } from './editRecord';
import type { EventDraft } from './eventDraft';
import { getCreditedMinutes, type MatchRecord } from './MatchRecord';
import { getTimelineMinutes } from './recordMinutes';

/** Returns "Started · 25 min in goal", or an empty string when there is nothing to add to the minutes. */
export function describeRole(
  { started, keeperMinutes, possibleMinutes }: PlayerMatch,
  creditedMinutes: number,
): string {
  return joinFacts([
    started && 'Started',
    keeperMinutes > 0 && `${keeperMinutes} min in goal`,
    possibleMinutes < creditedMinutes && `Available for ${possibleMinutes} min`,
  ]);
}

export function describePlanDifference(minutesPlayed: number, plannedMinutes: number): string {
  if (minutesPlayed === plannedMinutes) return 'as planned';
  return `${Math.abs(minutesPlayed - plannedMinutes)} min ${minutesPlayed > plannedMinutes ? 'over' : 'under'} plan`;
}

/** Returns a warning for each total that does not fit the match. */
export function listTotalWarnings(record: MatchRecord): string[] {
  const { fixture, playerMatches } = record;
  const creditedMinutes = getCreditedMinutes(fixture);
  const expectedTotal = fixture.format * creditedMinutes;
  const playedTotal = sumBy(playerMatches, (row) => row.minutesPlayed);
  const keeperTotal = sumBy(playerMatches, (row) => row.keeperMinutes);
  // The timeline of a match run on the clock accounts for a short side, a sin bin and a power play.
  const isTotalExplained =
    fixture.status === 'completed' && playedTotal === sumBy(getTimelineMinutes(record), (row) => row.minutesPlayed);
  const possibleReason = playedTotal < expectedTotal ? 'you played short' : 'you had an extra player on';
  return compact([
    playedTotal !== expectedTotal &&
      !isTotalExplained &&
      `The minutes add up to ${playedTotal}, but ${fixture.format} players for ${creditedMinutes} min is ${expectedTotal}. That’s fine if ${possibleReason}.`,
    keeperTotal > creditedMinutes && `Time in goal adds up to ${keeperTotal} min in a ${creditedMinutes} min match.`,
  ]);
}

/** Returns "Ben: 35 → 30 min played" for each player whose minutes differ between two versions of a record. */
export function listMinuteChanges(before: MatchRecord, after: MatchRecord, getName: GetPlayerName): string[] {
  const fieldLabels = [
    ['minutesPlayed', 'played'],
    ['keeperMinutes', 'in goal'],
    ['possibleMinutes', 'available'],
  ] as const;
  return before.playerMatches.flatMap((row, index) => {
    const nextRow = after.playerMatches[index];
    const changes = fieldLabels
      .filter(([field]) => row[field] !== nextRow[field])
      .map(([field, label]) => `${row[field]} → ${nextRow[field]} min ${label}`);
    return changes.length > 0 ? [`${getName(row.playerId)}: ${changes.join(', ')}`] : [];
  });
}

/** Says what saving `draft` would do to the players' minutes; null when there is nothing to say. */
export function describeMinutesEffect(record: MatchRecord, draft: EventDraft, getName: GetPlayerName): string | null {
  const events = saveEvent(record.events, draft, { fixtureId: record.fixture.id, createId: () => 'unsaved' });
  const changes = listMinuteChanges(record, setEvents(record, events), getName);
  if (changes.length > 0) return changes.join('\n');
  const isUntimedDismissal = draft.type === 'red' && draft.minute === null;
  return isUntimedDismissal ? 'Add the minute to take the rest of the match off their time.' : null;
}
