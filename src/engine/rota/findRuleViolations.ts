import { isEqual, uniq } from 'es-toolkit';
import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout } from './availability';
import { checkAbilityFloor } from './rules/checkAbilityFloor';
import { checkKeepers, checkNotInGoal } from './rules/checkKeepers';
import { checkPositions } from './rules/checkPositions';
import type { RuleDeparture, RuleViolation } from './rules/types';
import { buildSegments, getFieldedSlots } from './stages/segments';
import type { RotaInput } from './types';

export type { RuleDeparture, RuleViolation };

function checkLineup(input: RotaInput, segment: PlannedSegment): RuleDeparture[] {
  const { assignments, startMinute: minute } = segment;
  const slotNames = assignments.map(({ slotIndex, slotPosition }) => `${slotIndex} ${slotPosition}`);
  const expectedNames = getFieldedSlots(input, segment).map(({ slotIndex, position }) => `${slotIndex} ${position}`);
  const playerIds = uniq(assignments.map(({ playerId }) => playerId));
  const isValid = isEqual(slotNames.sort(), expectedNames.sort()) && playerIds.length === assignments.length;
  const unavailable = playerIds
    .filter((id) => !input.players.some((player) => player.id === id && isAvailableThroughout(player, segment)))
    .map((playerId): RuleDeparture => ({ rule: 'unavailable', minute, playerId, isAllowed: false }));
  return isValid || unavailable.length > 0 ? unavailable : [{ rule: 'lineup', minute, isAllowed: false }];
}

/** Lists every departure from the hard rules in the planned part of `rota`, allowed exceptions included. */
export function findRuleDepartures(input: RotaInput, rota: readonly PlannedSegment[]): RuleDeparture[] {
  const segments = rota.slice(input.replan?.elapsedSegments.length ?? 0);
  const expectedSegments = buildSegments(input);
  const listRanges = (ranges: readonly Omit<PlannedSegment, 'assignments'>[]) =>
    ranges.map((range) => [range.startMinute, range.endMinute]);
  if (!isEqual(listRanges(segments), listRanges(expectedSegments))) return [{ rule: 'segments', isAllowed: false }];
  const segmentDepartures = segments.flatMap((segment, index) => {
    const lineupDepartures = [
      ...(input.settings.positionMode === 'keep' ? checkPositions(input, segment, rota) : []),
      ...(input.settings.abilityBalance ? checkAbilityFloor(input, segment, rota) : []),
    ];
    // Nobody is substituted between changes, so the lineup there is inherited rather than chosen.
    const isInherited = expectedSegments[index].isContinuation;
    return [
      ...checkLineup(input, segment),
      ...checkNotInGoal(input, segment),
      ...lineupDepartures.map((departure) => ({ ...departure, isAllowed: departure.isAllowed || isInherited })),
    ];
  });
  return [...segmentDepartures, ...checkKeepers(input, segments)];
}

/** Lists the hard rules that `rota` breaks without an allowed exception. A generated rota has none. */
export function findRuleViolations(input: RotaInput, rota: readonly PlannedSegment[]): RuleViolation[] {
  return findRuleDepartures(input, rota).filter((departure) => !departure.isAllowed);
}
