import type { Position } from '@/types/player';
import { getPlayablePositions, listOutfieldPositions } from './positions';
import type { Slot } from './stages/segments';
import type { RotaInput, RotaPlayer } from './types';

/** The ability floor holds separately at each level, or ability-4 players could stand in for every 5. */
export const ABILITY_FLOOR_LEVELS = [4, 5];

/** A group of players, of whom a minimum number should be on the pitch. */
export interface Quota {
  /** By player index. */
  readonly isMember: readonly boolean[];
  readonly getMinCount: (slots: readonly Slot[], isAvailable: readonly boolean[]) => number;
}

export interface PositionQuota extends Quota {
  readonly positions: readonly Position[];
}

function countAvailable(isMember: readonly boolean[], isAvailable: readonly boolean[]): number {
  return isMember.filter((member, player) => member && isAvailable[player]).length;
}

function listSubsets<Item>(items: readonly Item[]): Item[][] {
  return items.reduce<Item[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]]);
}

/**
 * Returns one quota per set of outfield positions: its slots need as many outfield players who list one of them.
 * By Hall's theorem, the largest shortfall over these quotas is how many players must be out of position. The search
 * can therefore choose who plays without yet choosing where.
 */
export function listPositionQuotas(input: RotaInput): PositionQuota[] {
  const playablePositions = input.players.map((player) => getPlayablePositions(input, player));
  return listSubsets<Position>(listOutfieldPositions(input))
    .map((subset) => ({
      positions: subset,
      isMember: playablePositions.map((positions) => positions.some((position) => subset.includes(position))),
      getMinCount: (slots: readonly Slot[]) => slots.filter((slot) => subset.includes(slot.position)).length,
    }))
    .filter((quota) => quota.positions.length > 0 && quota.isMember.includes(false));
}

/** Returns the quota floor(count x S / P) of the players at or above `minAbility`. */
export function getAbilityQuota(players: readonly RotaPlayer[], minAbility: number): Quota {
  const isMember = players.map((player) => player.ability >= minAbility);
  return {
    isMember,
    getMinCount: (slots, isAvailable) =>
      Math.floor(
        (countAvailable(isMember, isAvailable) * slots.length) / Math.max(1, countAvailable(isAvailable, isAvailable)),
      ),
  };
}

/** Returns the quota that keeps one of the strongest players on: the two best and all who equal them. */
export function getStrongestQuota(players: readonly RotaPlayer[]): Quota {
  const [, secondBestAbility = Infinity] = players.map((player) => player.ability).sort((a, b) => b - a);
  const isMember = players.map((player) => player.ability >= secondBestAbility);
  return { isMember, getMinCount: (slots, isAvailable) => Number(countAvailable(isMember, isAvailable) >= 2) };
}
