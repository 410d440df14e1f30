import type { Position } from '@/types/player';
import type { Assignment, PlannedSegment } from '@/types/rota';

export interface Substitution {
  /** Null when a player leaves without a replacement. */
  readonly onPlayerId: string | null;
  /** Null when a player fills an empty slot. */
  readonly offPlayerId: string | null;
  /** The slot that the incoming player takes, or else the one that is left empty. */
  readonly slotIndex: number;
  readonly position: Position;
}

/** A player who stays on the pitch in another slot, in or out of goal included. */
interface SlotMove {
  readonly playerId: string;
  readonly fromSlotIndex: number;
  readonly toSlotIndex: number;
  readonly fromPosition: Position;
  readonly toPosition: Position;
}

export interface LineupChange {
  readonly substitutions: Substitution[];
  readonly moves: SlotMove[];
  /** Set when the keeper changes. Both players also appear in `substitutions` or `moves`. */
  readonly keeperChange: { readonly fromPlayerId: string | null; readonly toPlayerId: string } | null;
}

export interface RotaChange extends LineupChange {
  readonly minute: number;
}

type Lineup = readonly Assignment[];

export function findAssignment(lineup: Lineup, playerId: string): Assignment | undefined {
  return lineup.find((assignment) => assignment.playerId === playerId);
}

export function findKeeperId(lineup: Lineup): string | null {
  return lineup.find((assignment) => assignment.slotPosition === 'GK')?.playerId ?? null;
}

/** Follows the players who move on from `slotIndex` to the one who leaves the pitch. */
function findReplacedPlayerId(slotIndex: number, before: Lineup, after: Lineup): string | null {
  const occupant = before.find((assignment) => assignment.slotIndex === slotIndex);
  if (!occupant) return null;
  const destination = findAssignment(after, occupant.playerId);
  return destination ? findReplacedPlayerId(destination.slotIndex, before, after) : occupant.playerId;
}

function listSubstitutions(before: Lineup, after: Lineup): Substitution[] {
  const arrivals = after
    .filter(({ playerId }) => !findAssignment(before, playerId))
    .map(({ playerId, slotIndex, slotPosition }) => ({
      onPlayerId: playerId,
      offPlayerId: findReplacedPlayerId(slotIndex, before, after),
      slotIndex,
      position: slotPosition,
    }));
  const unreplacedDepartures = before
    .filter(({ playerId }) => !findAssignment(after, playerId))
    .filter(({ playerId }) => !arrivals.some((arrival) => arrival.offPlayerId === playerId))
    .map(({ playerId, slotIndex, slotPosition }) => ({
      onPlayerId: null,
      offPlayerId: playerId,
      slotIndex,
      position: slotPosition,
    }));
  return [...arrivals, ...unreplacedDepartures];
}

function listMoves(before: Lineup, after: Lineup): SlotMove[] {
  return after.flatMap(({ playerId, slotIndex, slotPosition }) => {
    const previous = findAssignment(before, playerId);
    if (!previous || previous.slotIndex === slotIndex) return [];
    const origin = { fromSlotIndex: previous.slotIndex, fromPosition: previous.slotPosition };
    return [{ playerId, ...origin, toSlotIndex: slotIndex, toPosition: slotPosition }];
  });
}

/** Returns what turns the lineup `before` into `after`, or null if they are the same. */
export function getLineupChange(before: Lineup, after: Lineup): LineupChange | null {
  const substitutions = listSubstitutions(before, after);
  const moves = listMoves(before, after);
  if (substitutions.length === 0 && moves.length === 0) return null;
  const fromPlayerId = findKeeperId(before);
  const toPlayerId = findKeeperId(after);
  const keeperChange = toPlayerId !== null && toPlayerId !== fromPlayerId ? { fromPlayerId, toPlayerId } : null;
  return { substitutions, moves, keeperChange };
}

/** Lists the changes between consecutive segments. A minute at which nothing changes has no entry. */
export function listChanges(segments: readonly PlannedSegment[]): RotaChange[] {
  return segments.slice(1).flatMap((segment, index) => {
    const change = getLineupChange(segments[index].assignments, segment.assignments);
    return change ? [{ minute: segment.startMinute, ...change }] : [];
  });
}

/** Exchanges two players' slots. If one is on the bench, they take the other's slot. */
export function swapInLineup(lineup: Lineup, [firstId, secondId]: readonly [string, string]): Assignment[] {
  return lineup.map((assignment) => {
    if (assignment.playerId === firstId) return { ...assignment, playerId: secondId };
    return assignment.playerId === secondId ? { ...assignment, playerId: firstId } : assignment;
  });
}
