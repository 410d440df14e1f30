import { uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { RotaInput, RotaPlayer } from './types';

export function listOutfieldPositions(input: RotaInput): Position[] {
  const extraPositions = (input.extraSlots ?? []).map((slot) => slot.position);
  return uniq([...input.slots, ...extraPositions]).filter((position) => position !== 'GK');
}

/** Returns the outfield positions that suit `player`. One who lists none of the formation's may take any, or never play. */
export function getPlayablePositions(input: RotaInput, player: RotaPlayer): Position[] {
  const listedPositions = player.positions.filter((position) => position !== 'GK' && input.slots.includes(position));
  if (listedPositions.length === 0) return listOutfieldPositions(input);
  return player.positions.filter((position) => position !== 'GK');
}
