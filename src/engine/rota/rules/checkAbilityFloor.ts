import { partition } from 'es-toolkit';
import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout, listAvailability } from '../availability';
import { findAssignment, findKeeperId, swapInLineup } from '../changes';
import { ABILITY_FLOOR_LEVELS, getAbilityQuota } from '../quotas';
import { getFieldedSlots } from '../stages/segments';
import type { RotaInput } from '../types';
import { countUnfillableSlots, isOnlyAppearance } from './checkPositions';
import type { RuleDeparture } from './types';

function countKeepModeBreaks(input: RotaInput, segment: PlannedSegment): number {
  if (input.settings.positionMode !== 'keep') return 0;
  const keeperId = findKeeperId(segment.assignments);
  const isOutfield = input.players.map(
    ({ id }) => id !== keeperId && findAssignment(segment.assignments, id) !== undefined,
  );
  return countUnfillableSlots(input, segment, isOutfield);
}

function canSubstitute(input: RotaInput, segment: PlannedSegment, playerIds: readonly [string, string]): boolean {
  const swapped = { ...segment, assignments: swapInLineup(segment.assignments, playerIds) };
  return countKeepModeBreaks(input, swapped) <= countKeepModeBreaks(input, segment);
}

/** The floor may give way when no stronger substitute can come on without breaking a keeper or position rule. */
export function checkAbilityFloor(
  input: RotaInput,
  segment: PlannedSegment,
  rota: readonly PlannedSegment[],
): RuleDeparture[] {
  const availablePlayers = input.players.filter((player) => isAvailableThroughout(player, segment));
  const [playing, resting] = partition(
    availablePlayers,
    ({ id }) => findAssignment(segment.assignments, id) !== undefined,
  );
  return ABILITY_FLOOR_LEVELS.flatMap((minAbility): RuleDeparture[] => {
    const { getMinCount } = getAbilityQuota(input.players, minAbility);
    const minCount = getMinCount(getFieldedSlots(input, segment), listAvailability(input.players, segment));
    const [stronger, weaker] = partition(playing, (player) => player.ability >= minAbility);
    if (stronger.length >= minCount) return [];
    const replaceable = weaker.filter(
      ({ id }) => id !== findKeeperId(segment.assignments) && !isOnlyAppearance(id, segment, rota),
    );
    const isAvoidable = resting
      .filter((player) => player.ability >= minAbility)
      .some((incoming) => replaceable.some((outgoing) => canSubstitute(input, segment, [incoming.id, outgoing.id])));
    return [{ rule: 'abilityFloor', minute: segment.startMinute, minAbility, minCount, isAllowed: !isAvoidable }];
  });
}
