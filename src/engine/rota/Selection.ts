import { ABILITY_FLOOR_LEVELS, getAbilityQuota, getStrongestQuota, listPositionQuotas, type Quota } from './quotas';
import type { Segment } from './stages/segments';
import { getKeeperCreditWeight } from './stages/targets';
import type { RotaInput } from './types';

export const BENCH = 0;
export const OUTFIELD = 1;
export const GOAL = 2;
export type Role = typeof BENCH | typeof OUTFIELD | typeof GOAL;

function listQuotaIndexes(quotas: readonly Quota[], player: number): number[] {
  return [...quotas.keys()].filter((index) => quotas[index].isMember[player]);
}

/**
 * Who is on the pitch in each segment, without their slots. It keeps running totals, so that the search can judge a
 * swap without recounting. Players and segments are indexes into the input's players and the planned segments.
 */
export class Selection {
  /** `roles[player][segment]`. Write through `setRole`. */
  readonly roles: Role[][];
  /** `isLocked[player][segment]` is true where a hard rule settles the role. */
  readonly isLocked: boolean[][];
  /** Credited minutes by player. */
  readonly minutes: number[];

  /** `shortfalls[segment][quota]`: the position quotas, then the ability floors, then the strongest players' quota. */
  private readonly shortfalls: number[][];
  private readonly positionQuotaCount: number;
  private readonly floorQuotaEnd: number;
  /** `quotaIndexes[player][role]` lists the quotas that the player counts towards in that role. */
  private readonly quotaIndexes: number[][][];
  /** `credits[segment][role]`. */
  readonly credits: number[][];

  constructor(input: RotaInput, segments: readonly Segment[]) {
    const { players, settings } = input;
    const positionQuotas = settings.positionMode === 'rotate' ? [] : listPositionQuotas(input);
    const floorQuotas = settings.abilityBalance
      ? ABILITY_FLOOR_LEVELS.map((level) => getAbilityQuota(players, level))
      : [];
    const quotas = [
      ...positionQuotas,
      ...floorQuotas,
      ...(settings.abilityBalance ? [getStrongestQuota(players)] : []),
    ];
    this.roles = players.map(() => segments.map(() => BENCH));
    this.isLocked = players.map((_, player) => segments.map((segment) => !segment.isAvailable[player]));
    this.minutes = players.map(() => 0);
    this.shortfalls = segments.map(({ slots, isAvailable }) =>
      quotas.map((quota) => quota.getMinCount(slots, isAvailable)),
    );
    this.positionQuotaCount = positionQuotas.length;
    this.floorQuotaEnd = positionQuotas.length + floorQuotas.length;
    this.quotaIndexes = players.map((_, player) => {
      const indexes = listQuotaIndexes(quotas, player);
      return [[], indexes, indexes.filter((index) => index >= positionQuotas.length)];
    });
    this.credits = segments.map(({ minutes }) => [0, minutes, minutes * getKeeperCreditWeight(input)]);
  }

  setRole(player: number, segment: number, role: Role): void {
    const previousRole = this.roles[player][segment];
    const shortfalls = this.shortfalls[segment];
    const leftQuotas = this.quotaIndexes[player][previousRole];
    const joinedQuotas = this.quotaIndexes[player][role];
    for (let index = 0; index < leftQuotas.length; index++) shortfalls[leftQuotas[index]]++;
    for (let index = 0; index < joinedQuotas.length; index++) shortfalls[joinedQuotas[index]]--;
    this.minutes[player] += this.credits[segment][role] - this.credits[segment][previousRole];
    this.roles[player][segment] = role;
  }

  swapRoles(first: number, second: number, segment: number): void {
    const firstRole = this.roles[first][segment];
    this.setRole(first, segment, this.roles[second][segment]);
    this.setRole(second, segment, firstRole);
  }

  copyRoles(): Role[][] {
    return this.roles.map((roles) => roles.slice());
  }

  restoreRoles(savedRoles: readonly Role[][]): void {
    savedRoles.forEach((roles, player) => roles.forEach((role, segment) => this.setRole(player, segment, role)));
  }

  /** Returns the fewest players who must take a position that they do not list; 0 in rotate mode. */
  countOutOfPosition(segment: number): number {
    const shortfalls = this.shortfalls[segment];
    let count = 0;
    for (let quota = 0; quota < this.positionQuotaCount; quota++) {
      if (shortfalls[quota] > count) count = shortfalls[quota];
    }
    return count;
  }

  countFloorShortfall(segment: number): number {
    const shortfalls = this.shortfalls[segment];
    let count = 0;
    for (let quota = this.positionQuotaCount; quota < this.floorQuotaEnd; quota++) {
      if (shortfalls[quota] > 0) count += shortfalls[quota];
    }
    return count;
  }

  areStrongestAllResting(segment: number): boolean {
    return this.shortfalls[segment][this.floorQuotaEnd] > 0;
  }
}
