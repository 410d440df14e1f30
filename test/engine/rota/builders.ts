import { range } from 'es-toolkit';
import { findKeeperId } from '@/engine/rota/changes';
import { generateRota } from '@/engine/rota/generateRota';
import { getDefaultRotaOptions } from '@/engine/rota/settings';
import { getPlayedMinutes } from '@/engine/rota/summary';
import type { RotaInput, RotaOptions, RotaPlayer, SeasonCarryOver } from '@/engine/rota/types';
import type { Position } from '@/types/player';
import type { Assignment, PlannedSegment } from '@/types/rota';

export const THREE_A_SIDE: Position[] = ['GK', 'DEF', 'FWD'];
export const FIVE_A_SIDE: Position[] = ['GK', 'DEF', 'MID', 'MID', 'FWD'];
const SEVEN_A_SIDE: Position[] = ['GK', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'FWD'];

/** Returns "p1", "p2" and so on, of ability 3 and with no listed position unless `overrides` has an entry for the id. */
export function buildPlayers(count: number, overrides: Record<string, Partial<RotaPlayer>> = {}): RotaPlayer[] {
  return range(1, count + 1).map((number) => ({
    id: `p${number}`,
    positions: [],
    ability: 3,
    ...overrides[`p${number}`],
  }));
}

export function buildCarryOver(overrides: Partial<SeasonCarryOver> = {}): SeasonCarryOver {
  return { deficitMinutes: 0, isFlagged: false, keeperMinutes: 0, startShare: 0.5, ...overrides };
}

export type InputOverrides = Partial<Omit<RotaInput, 'settings'>> & { settings?: Partial<RotaOptions> };

/** Returns a 7v7 match of 2 x 25 minutes for ten players, on the default settings. */
export function buildInput({ players = buildPlayers(10), settings, ...overrides }: InputOverrides = {}): RotaInput {
  const match = { slots: SEVEN_A_SIDE, halves: 2, halfLength: 25, seed: 1 };
  return { ...match, players, settings: { ...getDefaultRotaOptions(players), ...settings }, ...overrides };
}

export function planRota(overrides: InputOverrides = {}): PlannedSegment[] {
  return generateRota(buildInput(overrides)).segments;
}

export function buildLineup(playerIds: readonly string[], slots: readonly Position[] = THREE_A_SIDE): Assignment[] {
  return playerIds.map((playerId, slotIndex) => ({ playerId, slotIndex, slotPosition: slots[slotIndex] }));
}

/** Returns 3v3 segments of 5 minutes, each from its player ids in slot order: "p1 p2 p3". */
export function buildSegments(...lineups: string[]): PlannedSegment[] {
  return lineups.map((lineup, index) => ({
    startMinute: index * 5,
    endMinute: index * 5 + 5,
    assignments: buildLineup(lineup.split(' ')),
  }));
}

export function listMinutes(segments: readonly PlannedSegment[], playerCount: number): number[] {
  return buildPlayers(playerCount).map((player) => getPlayedMinutes(segments, player.id));
}

export function listKeepers(segments: readonly PlannedSegment[]): (string | null)[] {
  return segments.map((segment) => findKeeperId(segment.assignments));
}

export function getLineupAt(segments: readonly PlannedSegment[], minute: number): Assignment[] {
  return segments.find((segment) => segment.startMinute <= minute && minute < segment.endMinute)?.assignments ?? [];
}

export function listPlayersAt(segments: readonly PlannedSegment[], minute: number): string[] {
  return getLineupAt(segments, minute).map((assignment) => assignment.playerId);
}

/** Returns the `replan` of a match that has followed `segments` up to `fromMinute`. */
export function followPlan(segments: readonly PlannedSegment[], fromMinute: number) {
  const elapsedSegments = segments
    .filter((segment) => segment.startMinute < fromMinute)
    .map((segment) => ({ ...segment, endMinute: Math.min(segment.endMinute, fromMinute) }));
  return { fromMinute, elapsedSegments, lineup: getLineupAt(segments, fromMinute) };
}
