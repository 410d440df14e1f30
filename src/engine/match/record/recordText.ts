import { compact, countBy } from 'es-toolkit';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import type { GetPlayerName } from '@/engine/rota/types';
import { getCleanSheetMinutes, isCleanSheet } from '@/engine/stats/cleanSheets';
import type { MatchEvent, MatchEventType, PlayerMatch } from '@/types/record';
import { formatCount, formatList, formatScore, joinFacts, POSITION_LABELS } from '@/utils/labels';
import { countEvents } from '../liveEvents';
import { LOGGED_EVENT_LABELS } from '../matchText';
import { deleteEvent } from './editEvents';
import { setEvents } from './editRecord';
import { findAssist } from './eventDraft';
import { isOurGoal } from './eventRules';
import type { MatchRecord } from './MatchRecord';
import { listMinuteChanges } from './minutesText';

export const EVENT_LABELS: Record<MatchEventType, string> = {
  ...LOGGED_EVENT_LABELS,
  sub: 'Change',
  positionChange: 'New position',
  injury: 'Injury/off',
  injuryReturn: 'Back from injury',
  lateArrival: 'Late arrival',
  sinBin: 'Sin bin',
  sinBinReturn: 'Back from sin bin',
  powerPlayStart: 'Power play',
  powerPlayEnd: 'Power play over',
};

export interface EventText {
  title: string;
  detail: string;
}

function describeSubstitution({ playerId, replacedPlayerId }: MatchEvent, getName: GetPlayerName): string {
  if (playerId && replacedPlayerId) return `${getName(playerId)} on for ${getName(replacedPlayerId)}`;
  if (playerId) return `${getName(playerId)} on`;
  return replacedPlayerId ? `${getName(replacedPlayerId)} off` : EVENT_LABELS.sub;
}

/** The title is the player, or the kind of event where it has no player. */
export function describeEvent(event: MatchEvent, events: readonly MatchEvent[], getName: GetPlayerName): EventText {
  const label = EVENT_LABELS[event.type];
  const assistPlayerId = findAssist(events, event.id)?.playerId;
  const details = [
    event.position && POSITION_LABELS[event.position],
    assistPlayerId && `Assist: ${getName(assistPlayerId)}`,
  ];
  const playerName = event.playerId && getName(event.playerId);
  const title = event.type === 'sub' ? describeSubstitution(event, getName) : playerName;
  if (title) return { title, detail: joinFacts([label, ...details]) };
  return { title: label, detail: joinFacts([isOurGoal(event) && 'No scorer named', ...details]) };
}

/** Returns "Isaac ×2" for each named scorer, in order of their first goal. One goal has no figure. */
export function listScorers(events: readonly MatchEvent[], getName: GetPlayerName): string[] {
  const scorerIds = compact(events.filter(isOurGoal).map((goal) => goal.playerId));
  const goalCounts = countBy(scorerIds, (playerId) => playerId);
  return [...new Set(scorerIds)].map((playerId) =>
    goalCounts[playerId] > 1 ? `${getName(playerId)} ×${goalCounts[playerId]}` : getName(playerId),
  );
}

export function listCleanSheetKeeperIds({ fixture, playerMatches }: MatchRecord): string[] {
  return playerMatches.filter((row) => isCleanSheet(fixture, row.keeperMinutes)).map((row) => row.playerId);
}

/** Says who earns the clean sheet, or why nobody does. */
export function describeCleanSheet(record: MatchRecord, getName: GetPlayerName): string {
  const { fixture, playerMatches } = record;
  const keeperNames = listCleanSheetKeeperIds(record).map(getName);
  if (keeperNames.length > 0) return `Clean sheet for ${formatList(keeperNames)}`;
  if (fixture.theirScore !== 0) return `No clean sheet: ${fixture.opponent} scored.`;
  if (!hasKeeperSlot(getFormation(fixture.formationId))) {
    return 'The clean sheet is the team’s: this formation has no keeper.';
  }
  if (playerMatches.every((row) => row.keeperMinutes === 0)) {
    return 'No keeper gets the clean sheet until you say who was in goal.';
  }
  return `No keeper gets the clean sheet: it takes ${getCleanSheetMinutes(fixture)} min in goal, half of the match.`;
}

/** Returns "35 min · 2 goals · 1 assist". */
export function describeContribution({ playerId, minutesPlayed }: PlayerMatch, events: readonly MatchEvent[]): string {
  const counts = {
    goal: events.filter((event) => isOurGoal(event) && event.playerId === playerId).length,
    assist: countEvents({ events }, 'assist', playerId),
    save: countEvents({ events }, 'save', playerId),
  };
  const figures = Object.entries(counts).map(([noun, count]) => count > 0 && formatCount(count, noun));
  return joinFacts([`${minutesPlayed} min`, ...figures]);
}

/** Says what else changes when an event is deleted. */
export function describeDeletion(record: MatchRecord, eventId: string, getName: GetPlayerName): string {
  const nextRecord = setEvents(record, deleteEvent(record.events, eventId));
  const { ourScore, theirScore } = nextRecord.fixture;
  const isScoreChanged = ourScore !== record.fixture.ourScore || theirScore !== record.fixture.theirScore;
  const consequences = compact([
    isScoreChanged && `The score becomes ${formatScore(nextRecord.fixture)}.`,
    findAssist(record.events, eventId) && 'Its assist goes with it.',
    ...listMinuteChanges(record, nextRecord, getName),
  ]);
  return consequences.join('\n') || 'It leaves the timeline and the stats.';
}
