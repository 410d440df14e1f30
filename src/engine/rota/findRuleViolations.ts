import { countBy, isEqual, uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout } from './availability';
import { findAssignment, findKeeperId } from './changes';
import { getPlayablePositions } from './positions';
import { ABILITY_FLOOR_LEVELS, getAbilityQuota, listPositionQuotas } from './quotas';
import { createNamedKeeperLookup } from './stages/keepers';
import { buildSegments, getFieldedSlots } from './stages/segments';
import { getSpread } from './summary';
import type { RotaInput, RotaPlayer } from './types';

/** A broken hard rule. `minute` is the start of the segment concerned. */
export type RuleViolation =
  | { readonly rule: 'segments' }
  | { readonly rule: 'lineup'; readonly minute: number }
  | { readonly rule: 'unavailable'; readonly minute: number; readonly playerId: string }
  | { readonly rule: 'notInGoal'; readonly minute: number; readonly playerId: string }
  /** `playerId` is the keeper whom the settings name, who is not in goal. */
  | { readonly rule: 'namedKeeper'; readonly minute: number; readonly playerId: string }
  | { readonly rule: 'keeperTurns' }
  | {
      readonly rule: 'position';
      readonly minute: number;
      readonly playerId: string;
      readonly position: Position;
      readonly fillsUnlistedSlot: boolean;
    }
  | { readonly rule: 'abilityFloor'; readonly minute: number; readonly minAbility: number; readonly minCount: number };

/** A departure from a rule. The rules allow it as an exception when `isAllowed` is true. */
export type RuleDeparture = RuleViolation & { readonly isAllowed: boolean };

function listAvailability(input: RotaInput, segment: PlannedSegment): boolean[] {
  return input.players.map((player) => isAvailableThroughout(player, segment));
}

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

function checkNotInGoal(input: RotaInput, segment: PlannedSegment): RuleDeparture[] {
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
  const eligibleCount = input.players.filter((player) => !player.notInGoal).length;
  const turnLengths = Object.values(countBy(keeperIds, (id) => id));
  const turnCount = keeperIds.filter((id, index) => id !== keeperIds[index - 1]).length;
  const isEven =
    turnLengths.length >= Math.min(eligibleCount, keeperIds.length) &&
    turnCount === turnLengths.length &&
    getSpread(turnLengths) <= 1;
  const isAllowed = segments.some((segment) => listAvailability(input, segment).includes(false));
  return isEven ? [] : [{ rule: 'keeperTurns', isAllowed }];
}

/** Returns the fewest players out of position in `segment` if only those who pass `isCandidate` may play outfield. */
function countUnfillableSlots(input: RotaInput, segment: PlannedSegment, isCandidate: readonly boolean[]): number {
  const slots = getFieldedSlots(input, segment);
  const shortfalls = listPositionQuotas(input).map(({ isMember, getMinCount }) => {
    const memberCount = isMember.filter((member, player) => member && isCandidate[player]).length;
    return getMinCount(slots, isCandidate) - memberCount;
  });
  return Math.max(0, ...shortfalls);
}

function checkPositions(input: RotaInput, segment: PlannedSegment, rota: readonly PlannedSegment[]): RuleDeparture[] {
  const misplaced = input.players.flatMap((player) => {
    const position = findAssignment(segment.assignments, player.id)?.slotPosition;
    const isListed = !position || position === 'GK' || player.positions.includes(position);
    return isListed || player.positions.length === 0 ? [] : [{ player, position }];
  });
  if (misplaced.length === 0) return [];
  const mustPlayHere = ({ player, position }: (typeof misplaced)[number]) =>
    getPlayablePositions(input, player).includes(position) ||
    rota.every((other) => other === segment || !findAssignment(other.assignments, player.id));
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

/** True when a stronger substitute could replace a weaker outfield player without breaking keep mode or their only turn. */
function canRaiseAbility(
  input: RotaInput,
  segment: PlannedSegment,
  isReplaceable: (player: RotaPlayer) => boolean,
  minAbility: number,
): boolean {
  const positions = input.players.map((player) => findAssignment(segment.assignments, player.id)?.slotPosition);
  const isOutfield = positions.map((position) => position !== undefined && position !== 'GK');
  const countBreaks = (isCandidate: boolean[]) =>
    input.settings.positionMode === 'keep' ? countUnfillableSlots(input, segment, isCandidate) : 0;
  return input.players.some(
    (substitute, incoming) =>
      substitute.ability >= minAbility &&
      positions[incoming] === undefined &&
      isAvailableThroughout(substitute, segment) &&
      input.players.some(
        (player, outgoing) =>
          isOutfield[outgoing] &&
          player.ability < minAbility &&
          isReplaceable(player) &&
          countBreaks(isOutfield.map((isOn, index) => index === incoming || (isOn && index !== outgoing))) <=
            countBreaks(isOutfield),
      ),
  );
}

function checkAbilityFloor(
  input: RotaInput,
  segment: PlannedSegment,
  rota: readonly PlannedSegment[],
): RuleDeparture[] {
  const playsElsewhere = (player: RotaPlayer) =>
    rota.some((other) => other !== segment && findAssignment(other.assignments, player.id));
  return ABILITY_FLOOR_LEVELS.flatMap((minAbility): RuleDeparture[] => {
    const { isMember, getMinCount } = getAbilityQuota(input.players, minAbility);
    const minCount = getMinCount(getFieldedSlots(input, segment), listAvailability(input, segment));
    const members = input.players.filter(
      ({ id }, player) => isMember[player] && findAssignment(segment.assignments, id),
    );
    if (members.length >= minCount) return [];
    const isAllowed = !canRaiseAbility(input, segment, playsElsewhere, minAbility);
    return [{ rule: 'abilityFloor', minute: segment.startMinute, minAbility, minCount, isAllowed }];
  });
}

function checkKeepers(input: RotaInput, segments: readonly PlannedSegment[]): RuleDeparture[] {
  if (!input.slots.includes('GK')) return [];
  const departures =
    input.settings.keeperMode === 'everyone' ? checkKeeperTurns(input, segments) : checkNamedKeepers(input, segments);
  // Once the match is under way, the coach's own keeper changes stand.
  return departures.map((departure) => ({
    ...departure,
    isAllowed: departure.isAllowed || input.replan !== undefined,
  }));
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
