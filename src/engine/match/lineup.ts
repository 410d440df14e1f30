import { compact, difference } from 'es-toolkit';
import { getLineupChange, type LineupChange } from '@/engine/rota/changes';
import type { LiveAction } from '@/types/liveAction';
import type { Position } from '@/types/player';
import type { Assignment } from '@/types/rota';
import type { Lineup, MatchSetup, MatchState } from './MatchState';

const POWER_PLAY_POSITION: Position = 'MID';

export function getSlotPosition({ slotPositions }: MatchSetup, slotIndex: number): Position {
  return slotPositions[slotIndex] ?? POWER_PLAY_POSITION;
}

export function isPowerPlay({ lineup, setup }: MatchState): boolean {
  return lineup.length > setup.slotPositions.length;
}

/** Returns -1 for a formation without a keeper. */
export function getKeeperSlotIndex({ setup }: MatchState): number {
  return setup.slotPositions.indexOf('GK');
}

export function getKeeperId(state: MatchState): string | null {
  return state.lineup[getKeeperSlotIndex(state)] ?? null;
}

export function isKeeperMissing(state: MatchState): boolean {
  return getKeeperSlotIndex(state) >= 0 && getKeeperId(state) === null && listPitchIds(state).length > 0;
}

export function listPitchIds({ lineup }: MatchState): string[] {
  return compact(lineup);
}

export function listBenchIds({ statuses, lineup }: MatchState): string[] {
  return Object.keys(statuses).filter((playerId) => statuses[playerId] === 'available' && !lineup.includes(playerId));
}

/** Returns the slots that may hold a player, from the goal forwards. */
export function listOpenSlots({ lineup, closedSlots }: MatchState): number[] {
  const closedIndexes = closedSlots.map((slot) => slot.slotIndex);
  return difference([...lineup.keys()], closedIndexes);
}

export function listVacantSlots(state: MatchState): number[] {
  return listOpenSlots(state).filter((slotIndex) => state.lineup[slotIndex] === null);
}

/** Returns the slot to ask the coach about: an empty goal, or the slot that its new keeper left if a substitute can take it. */
export function findSlotToFill(state: MatchState, lastAction: LiveAction | undefined): number | null {
  const keeperSlotIndex = getKeeperSlotIndex(state);
  if (isKeeperMissing(state)) return keeperSlotIndex;
  const hasNewKeeper = lastAction?.type === 'movePlayer' && lastAction.slotIndex === keeperSlotIndex;
  return hasNewKeeper && listBenchIds(state).length > 0 ? (listVacantSlots(state).at(0) ?? null) : null;
}

export function assignSlot(lineup: Lineup, slotIndex: number, playerId: string | null): Lineup {
  return lineup.map((occupantId, index) => (index === slotIndex ? playerId : occupantId));
}

export function toAssignments(setup: MatchSetup, lineup: Lineup): Assignment[] {
  return lineup.flatMap((playerId, slotIndex) =>
    playerId ? [{ playerId, slotIndex, slotPosition: getSlotPosition(setup, slotIndex) }] : [],
  );
}

/** Returns null when the coach has nothing to do: the same players are on, each in the same position. */
export function compareLineups(setup: MatchSetup, before: Lineup, after: Lineup): LineupChange | null {
  const change = getLineupChange(toAssignments(setup, before), toAssignments(setup, after));
  if (!change) return null;
  const moves = change.moves.filter((move) => move.fromPosition !== move.toPosition);
  return change.substitutions.length + moves.length > 0 ? { ...change, moves } : null;
}
