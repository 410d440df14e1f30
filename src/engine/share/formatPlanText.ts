import { partition } from 'es-toolkit';
import { describeChange } from '@/engine/match/matchText';
import { findAssignment, listChanges } from '@/engine/rota/changes';
import {
  createNameLookup,
  describeKeepers,
  describeKickOff,
  describeMinutes,
  formatChangeMinute,
  type SharedPlan,
} from './planWording';

/** Returns the plan as a chat message. Players go by their short names, so surnames stay out of it where they can. */
export function formatPlanText({ teamName, fixture, players, segments, summary }: SharedPlan): string {
  const getName = createNameLookup(players);
  const [starterIds, substituteIds] = partition(
    players.map((player) => player.id),
    (playerId) => findAssignment(segments[0].assignments, playerId) !== undefined,
  );
  const listNames = (label: string, playerIds: string[]) =>
    playerIds.length > 0 ? [`${label}: ${playerIds.map((id) => getName(id)).join(', ')}`] : [];
  const paragraphs = [
    [`${teamName} v ${fixture.opponent}`, describeKickOff(fixture)],
    [`${describeMinutes(summary)}. ${describeKeepers(segments, getName)}.`],
    [...listNames('Starting', starterIds), ...listNames('Subs', substituteIds)],
    listChanges(segments).map(
      (change) => `${formatChangeMinute(fixture, change.minute)} ${describeChange(change, getName)}`,
    ),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
