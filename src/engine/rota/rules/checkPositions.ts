import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout } from '../availability';
import { findAssignment, findKeeperId } from '../changes';
import { getPlayablePositions } from '../positions';
import { listPositionQuotas } from '../quotas';
import { getFieldedSlots } from '../stages/segments';
import type { RotaInput } from '../types';
import type { RuleDeparture } from './types';

export function isOnlyAppearance(playerId: string, segment: PlannedSegment, rota: readonly PlannedSegment[]): boolean {
  return rota.every((other) => other === segment || !findAssignment(other.assignments, playerId));
}

/** Returns the fewest players out of position in `segment` if only those who pass `isCandidate` may play outfield. */
export function countUnfillableSlots(
  input: RotaInput,
  segment: PlannedSegment,
  isCandidate: readonly boolean[],
): number {
  const slots = getFieldedSlots(input, segment);
  const shortfalls = listPositionQuotas(input).map(({ isMember, getMinCount }) => {
    const memberCount = isMember.filter((member, player) => member && isCandidate[player]).length;
    return getMinCount(slots, isCandidate) - memberCount;
  });
  return Math.max(0, ...shortfalls);
}

export function checkPositions(
  input: RotaInput,
  segment: PlannedSegment,
  rota: readonly PlannedSegment[],
): RuleDeparture[] {
  const misplaced = input.players.flatMap((player) => {
    const position = findAssignment(segment.assignments, player.id)?.slotPosition;
    const isListed = !position || position === 'GK' || player.positions.includes(position);
    return isListed || player.positions.length === 0 ? [] : [{ player, position }];
  });
  if (misplaced.length === 0) return [];
  const mustPlayHere = ({ player, position }: (typeof misplaced)[number]) =>
    getPlayablePositions(input, player).includes(position) || isOnlyAppearance(player.id, segment, rota);
  const keeperId = findKeeperId(segment.assignments);
  const isCandidate = input.players.map((player) => player.id !== keeperId && isAvailableThroughout(player, segment));
  const unfillableCount = countUnfillableSlots(input, segment, isCandidate);
  const isForced = misplaced.filter((entry) => !mustPlayHere(entry)).length <= unfillableCount;
  return misplaced.map((entry) => ({
    rule: 'position',
    minute: segment.startMinute,
    playerId: entry.player.id,
    position: entry.position,
    fillsUnlistedSlot:
      isForced && unfillableCount > 0 && !getPlayablePositions(input, entry.player).includes(entry.position),
    isAllowed: isForced || mustPlayHere(entry),
  }));
}
