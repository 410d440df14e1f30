import { sumBy } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { PlannedSegment } from '@/types/rota';
import { getAvailableMinutes, getRangeMinutes, isAvailableThroughout } from './availability';
import { findAssignment, findKeeperId, listChanges } from './changes';
import type { RotaInput, RotaPlayer } from './types';

/** England's FA recommends, and AYSO requires, that every child plays half of the time. */
export const MIN_RECOMMENDED_SHARE = 0.5;

export interface PlayerSummary {
  readonly playerId: string;
  /** Includes `keeperMinutes`. */
  readonly minutes: number;
  readonly keeperMinutes: number;
  readonly availableMinutes: number;
  readonly longestBenchMinutes: number;
  readonly isStarter: boolean;
}

export interface RotaSummary {
  /** In the order of the input's players. */
  readonly players: PlayerSummary[];
  /** Most minutes less fewest, over everyone. */
  readonly spread: number;
  readonly wholeGameKeeperId: string | null;
  /** The spread without the whole-game keeper; null when there is none. */
  readonly outfieldSpread: number | null;
  /** How many times a player comes on after kick-off. */
  readonly substitutionCount: number;
  readonly longestBenchMinutes: number;
  /** The players who get less than half of the time that they are available. */
  readonly underHalfPlayerIds: string[];
}

export function getSpread(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

export function getPlayedMinutes(segments: readonly PlannedSegment[], playerId: string): number {
  return sumBy(segments, (segment) => (findAssignment(segment.assignments, playerId) ? getRangeMinutes(segment) : 0));
}

export function getKeeperMinutes(segments: readonly PlannedSegment[], playerId: string): number {
  return sumBy(segments, (segment) => (findKeeperId(segment.assignments) === playerId ? getRangeMinutes(segment) : 0));
}

function getLongestBenchMinutes(segments: readonly PlannedSegment[], player: RotaPlayer): number {
  let spellMinutes = 0;
  let longestMinutes = 0;
  for (const segment of segments) {
    const isWaiting = !findAssignment(segment.assignments, player.id) && isAvailableThroughout(player, segment);
    spellMinutes = isWaiting ? spellMinutes + getRangeMinutes(segment) : 0;
    longestMinutes = Math.max(longestMinutes, spellMinutes);
  }
  return longestMinutes;
}

function findWholeGameKeeperId(segments: readonly PlannedSegment[]): string | null {
  const keeperIds = new Set(segments.map((segment) => findKeeperId(segment.assignments)));
  return keeperIds.size === 1 ? [...keeperIds][0] : null;
}

/** Measures any rota: generated, edited by hand, or elapsed segments followed by the plan. */
export function summariseRota(
  input: Pick<RotaInput, 'players' | 'halves' | 'halfLength'>,
  segments: readonly PlannedSegment[],
): RotaSummary {
  const match = { startMinute: 0, endMinute: getMatchMinutes(input) };
  const players = input.players.map((player) => ({
    playerId: player.id,
    minutes: getPlayedMinutes(segments, player.id),
    keeperMinutes: getKeeperMinutes(segments, player.id),
    availableMinutes: getAvailableMinutes(player, match),
    longestBenchMinutes: getLongestBenchMinutes(segments, player),
    isStarter: findAssignment(segments[0]?.assignments ?? [], player.id) !== undefined,
  }));
  const wholeGameKeeperId = findWholeGameKeeperId(segments);
  const outfieldPlayers = players.filter((player) => player.playerId !== wholeGameKeeperId);
  const substitutions = listChanges(segments).flatMap((change) => change.substitutions);
  return {
    players,
    spread: getSpread(players.map((player) => player.minutes)),
    wholeGameKeeperId,
    outfieldSpread: wholeGameKeeperId === null ? null : getSpread(outfieldPlayers.map((player) => player.minutes)),
    substitutionCount: substitutions.filter((substitution) => substitution.onPlayerId !== null).length,
    longestBenchMinutes: Math.max(0, ...players.map((player) => player.longestBenchMinutes)),
    underHalfPlayerIds: players
      .filter((player) => player.minutes < player.availableMinutes * MIN_RECOMMENDED_SHARE)
      .map((player) => player.playerId),
  };
}
