import { compact, uniq } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { findKeeperId } from '@/engine/rota/changes';
import type { RotaSummary } from '@/engine/rota/summary';
import type { GetPlayerName } from '@/engine/rota/types';
import { getShortNames, type NamedPlayer } from '@/engine/squad/names';
import type { Fixture } from '@/types/fixture';
import type { PlannedSegment } from '@/types/rota';
import { formatStoredDate } from '@/utils/dates';
import { joinFacts } from '@/utils/labels';

/** A plan as it leaves the phone. Its type has no ability, so that nothing shared can show it. */
export interface SharedPlan {
  readonly teamName: string;
  readonly fixture: Fixture;
  readonly players: readonly NamedPlayer[];
  readonly segments: readonly PlannedSegment[];
  readonly summary: RotaSummary;
}

/** A locked plan may still name a player who has since been deleted. */
export function createNameLookup(players: readonly NamedPlayer[]): GetPlayerName {
  const shortNames = getShortNames(players);
  return (playerId) => shortNames.get(playerId) ?? 'Former player';
}

/** Returns "10′", or "HT" at half-time. */
export function formatChangeMinute(
  { halves, halfLength }: Pick<Fixture, 'halves' | 'halfLength'>,
  minute: number,
): string {
  return halves % 2 === 0 && minute * 2 === getMatchMinutes({ halves, halfLength }) ? 'HT' : `${minute}′`;
}

export function describeKickOff({ kickOff, venue }: Fixture): string {
  return joinFacts([formatStoredDate(kickOff, 'ddd D MMM, HH:mm'), venue]);
}

/** Returns "Everyone plays 35 min". A whole-game keeper is left out, because their minutes are not shared. */
export function describeMinutes({ players, wholeGameKeeperId }: RotaSummary): string {
  const isEqualForAll = uniq(players.map((player) => player.minutes)).length === 1;
  const excludedId = isEqualForAll ? null : wholeGameKeeperId;
  const minutes = players.filter((player) => player.playerId !== excludedId).map((player) => player.minutes);
  const range = uniq([Math.min(...minutes), Math.max(...minutes)]).join('–');
  return `${excludedId === null ? 'Everyone plays' : 'Outfielders play'} ${range} min`;
}

export function describeKeepers(segments: readonly PlannedSegment[], getName: GetPlayerName): string {
  const names = uniq(compact(segments.map((segment) => findKeeperId(segment.assignments)))).map((id) => getName(id));
  if (names.length === 0) return 'No keeper in this formation';
  if (names.length === 1) return `${names[0]} is in goal all match`;
  return names.length === 2
    ? `${names[0]} and ${names[1]} share the gloves`
    : `${names.length} players take a turn in goal`;
}
