import type { PlannedSegment } from '@/types/rota';
import { findKeeperId } from './changes';
import { EPSILON } from './problem';
import { buildSegments } from './stages/segments';
import { getKeeperCreditWeight, getTargets } from './stages/targets';
import { getKeeperMinutes, getPlayedMinutes } from './summary';
import type { RotaInput } from './types';

export interface CatchUp {
  /** The flagged players who end above the equal share. */
  readonly favouredIds: string[];
  /** The flagged players who do not, although their minutes are not fixed. */
  readonly missedIds: string[];
}

/** Measures the catch-up in a first plan. The flags in `input` may be newer than `rota`. */
export function measureCatchUp(input: RotaInput, rota: readonly PlannedSegment[]): CatchUp {
  const { players } = input;
  const keepers = rota.map(({ assignments }) => players.findIndex(({ id }) => id === findKeeperId(assignments)));
  const targets = getTargets(input, buildSegments(input), keepers);
  const flagged = players.flatMap(({ id, season }, index) => {
    if (!season?.isFlagged || !targets[index].isRotating) return [];
    const minutes = getPlayedMinutes(rota, id) - getKeeperMinutes(rota, id) * (1 - getKeeperCreditWeight(input));
    return [{ id, isFavoured: minutes > targets[index].catchUpMinutes + EPSILON }];
  });
  return {
    favouredIds: flagged.filter((player) => player.isFavoured).map((player) => player.id),
    missedIds: flagged.filter((player) => !player.isFavoured).map((player) => player.id),
  };
}
