import { countBy } from 'es-toolkit';
import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout, listAvailability } from '../availability';
import { findKeeperId } from '../changes';
import { listEligibleKeepers } from '../settings';
import { createNamedKeeperLookup } from '../stages/keepers';
import { getSpread } from '../summary';
import type { RotaInput } from '../types';
import type { RuleDeparture } from './types';

export function checkNotInGoal(input: RotaInput, segment: PlannedSegment): RuleDeparture[] {
  const keeper = input.players.find((player) => player.id === findKeeperId(segment.assignments));
  if (!keeper?.notInGoal) return [];
  const hasAlternative = input.players.some((player) => !player.notInGoal && isAvailableThroughout(player, segment));
  const isAllowed = !hasAlternative || input.replan !== undefined;
  return [{ rule: 'notInGoal', minute: segment.startMinute, playerId: keeper.id, isAllowed }];
}

function checkNamedKeepers(input: RotaInput, segments: readonly PlannedSegment[]): RuleDeparture[] {
  const getNamedKeeperId = createNamedKeeperLookup(input);
  return segments.flatMap(({ startMinute: minute, ...segment }): RuleDeparture[] => {
    const keeper = input.players.find((player) => player.id === getNamedKeeperId(minute));
    if (!keeper || keeper.id === findKeeperId(segment.assignments)) return [];
    const isAllowed = !isAvailableThroughout(keeper, { startMinute: 0, endMinute: segment.endMinute });
    return [{ rule: 'namedKeeper', minute, playerId: keeper.id, isAllowed }];
  });
}

/** Turns can only be equal among players who are there throughout, so arrivals and departures excuse uneven ones. */
function checkKeeperTurns(input: RotaInput, segments: readonly PlannedSegment[]): RuleDeparture[] {
  const keeperIds = segments.flatMap((segment) => findKeeperId(segment.assignments) ?? []);
  const eligibleCount = listEligibleKeepers(input.players).length;
  const turnLengths = Object.values(countBy(keeperIds, (id) => id));
  const turnCount = keeperIds.filter((id, index) => id !== keeperIds[index - 1]).length;
  const isEven =
    turnLengths.length >= Math.min(eligibleCount, keeperIds.length) &&
    turnCount === turnLengths.length &&
    getSpread(turnLengths) <= 1;
  const isAllowed = segments.some((segment) => listAvailability(input.players, segment).includes(false));
  return isEven ? [] : [{ rule: 'keeperTurns', isAllowed }];
}

export function checkKeepers(input: RotaInput, segments: readonly PlannedSegment[]): RuleDeparture[] {
  if (!input.slots.includes('GK')) return [];
  const departures =
    input.settings.keeperMode === 'everyone' ? checkKeeperTurns(input, segments) : checkNamedKeepers(input, segments);
  // Once the match is under way, the coach's own keeper changes stand.
  return departures.map((departure) => ({
    ...departure,
    isAllowed: departure.isAllowed || input.replan !== undefined,
  }));
}
