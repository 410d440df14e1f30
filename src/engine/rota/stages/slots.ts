import { munkres } from 'munkres';
import type { Position } from '@/types/player';
import type { Assignment, PlannedSegment } from '@/types/rota';
import { findAssignment } from '../changes';
import { getPlayablePositions } from '../positions';
import type { Problem } from '../problem';
import { BENCH, GOAL, type Selection } from '../Selection';
import { getLatestLineup } from './segments';

/** Stage 6: gives each selected player a slot. */
export function assignSlots({ input, segments }: Problem, { roles }: Selection): PlannedSegment[] {
  let previous: readonly Assignment[] = getLatestLineup(input);
  const isPlayable = (player: number, position: Position) =>
    getPlayablePositions(input, input.players[player]).includes(position);
  return segments.map(({ startMinute, endMinute, slots }, segment) => {
    const players = [...roles.keys()].filter((player) => roles[player][segment] !== BENCH);
    const costs = slots.map((slot) =>
      players.map((player) => {
        if ((roles[player][segment] === GOAL) !== (slot.position === 'GK')) return 1000;
        const isMove = findAssignment(previous, input.players[player].id)?.slotIndex !== slot.slotIndex;
        return Number(isMove) + (isPlayable(player, slot.position) ? 0 : 20);
      }),
    );
    const assignments = munkres(costs)
      .map(([row, column]) => ({
        playerId: input.players[players[column]].id,
        slotIndex: slots[row].slotIndex,
        slotPosition: slots[row].position,
      }))
      .sort((a, b) => a.slotIndex - b.slotIndex);
    previous = assignments;
    return { startMinute, endMinute, assignments };
  });
}
