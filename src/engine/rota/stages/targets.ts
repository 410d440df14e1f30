import { sum, sumBy } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getAvailableMinutes } from '../availability';
import { getKeeperMinutes, getPlayedMinutes } from '../summary';
import type { RotaInput, RotaPlayer } from '../types';
import { areKeepersFixed, NO_KEEPER, type Keepers } from './keepers';
import type { Segment } from './segments';

const MAX_CATCH_UP_RATIO = 0.1;

/** All minutes here are credited minutes still to plan: a minute in goal counts as `keeperCreditWeight`. */
export interface Target {
  /** False for a player whose minutes no choice can alter, such as a whole-game keeper. The spread leaves them out. */
  readonly isRotating: boolean;
  readonly minutes: number;
  /** The equal share that a flagged player must exceed; -Infinity for anyone else. */
  readonly catchUpMinutes: number;
}

export function getKeeperCreditWeight(input: RotaInput): number {
  return input.keeperCreditWeight ?? 1;
}

/** Returns the credited minutes from the elapsed part of this match and the earlier games of the day. */
function getPriorCredit(input: RotaInput, player: RotaPlayer): number {
  const elapsedSegments = input.replan?.elapsedSegments ?? [];
  const minutes = getPlayedMinutes(elapsedSegments, player.id) + (player.day?.minutes ?? 0);
  const keeperMinutes = getKeeperMinutes(elapsedSegments, player.id) + (player.day?.keeperMinutes ?? 0);
  return minutes - keeperMinutes * (1 - getKeeperCreditWeight(input));
}

/** Scales `weights` so that they add up to `total`. */
function divideInProportion(total: number, weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  return weights.map((weight) => (totalWeight === 0 ? 0 : (total * weight) / totalWeight));
}

/** Stage 3: shares the minutes out in proportion to availability, with a little more for flagged players. */
export function getTargets(input: RotaInput, segments: readonly Segment[], keepers: Keepers): Target[] {
  const { players } = input;
  const match = { startMinute: 0, endMinute: getMatchMinutes(input) };
  const isRotating = players.map((_, player) =>
    segments.some(
      (segment, index) => segment.isAvailable[player] && (keepers[index] !== player || !areKeepersFixed(input)),
    ),
  );
  const priorCredits = players.map((player, index) => (isRotating[index] ? getPriorCredit(input, player) : 0));
  const remainingCredit = sumBy([...segments.entries()], ([index, segment]) => {
    if (keepers[index] === NO_KEEPER) return segment.minutes * segment.slots.length;
    const keeperWeight = isRotating[keepers[index]] ? getKeeperCreditWeight(input) : 0;
    return segment.minutes * (segment.slots.length - 1 + keeperWeight);
  });
  const totalCredit = sum(priorCredits) + remainingCredit;
  const possibleMinutes = players.map((player, index) =>
    isRotating[index] ? getAvailableMinutes(player, match) + (player.day?.possibleMinutes ?? 0) : 0,
  );
  const equalShares = divideInProportion(totalCredit, possibleMinutes);
  const raisedShares = equalShares.map((share, index) => {
    const { season } = players[index];
    return season?.isFlagged ? share + Math.min(season.deficitMinutes, share * MAX_CATCH_UP_RATIO) : share;
  });
  return divideInProportion(totalCredit, raisedShares).map((share, index) => ({
    isRotating: isRotating[index],
    minutes: share - priorCredits[index],
    catchUpMinutes:
      isRotating[index] && players[index].season?.isFlagged ? equalShares[index] - priorCredits[index] : -Infinity,
  }));
}
