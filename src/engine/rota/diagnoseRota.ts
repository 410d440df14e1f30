import { intersection, uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import { isAvailableThroughout } from './availability';
import { measureCatchUp } from './catchUp';
import { findFairnessLimit, type DiagnosisOptions, type FairnessLimit, type GenerateTrial } from './findFairnessLimit';
import { findRuleDepartures, type RuleDeparture } from './findRuleViolations';
import { listOutfieldPositions } from './positions';
import type { RotaInput } from './types';

export type Finding =
  | FairnessLimit
  /** Keep mode's first exception: too few available players list `position`, so `playerIds` fill in. */
  | { readonly kind: 'unlistedSlot'; readonly position: Position; readonly playerIds: string[] }
  /** Keep mode's second exception: `playerIds` would otherwise get no time outfield. */
  | { readonly kind: 'outOfPosition'; readonly playerIds: string[] }
  /** `minutes` are the starts of the segments in which the ability floor gives way. */
  | { readonly kind: 'abilityFloor'; readonly minutes: number[] }
  /** The flagged players whom the rota favours. */
  | { readonly kind: 'catchUp'; readonly playerIds: string[] }
  /** The flagged players whom only a new rota would favour. */
  | { readonly kind: 'missedCatchUp'; readonly playerIds: string[] }
  /** `playerIds` arrive after the last change, so they do not play. */
  | { readonly kind: 'tooLate'; readonly playerIds: string[] }
  /** `playerIds` are marked not in goal, but keep goal because nobody else can. */
  | { readonly kind: 'markedKeeper'; readonly playerIds: string[] }
  /** `missingCount` slots are empty at kick-off; the side is complete from `completeMinute`, if ever. */
  | { readonly kind: 'shortSide'; readonly missingCount: number; readonly completeMinute: number | null };

function findShortSide(input: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const missingCount = input.slots.length - rota[0].assignments.length;
  const firstComplete = rota.find((segment) => segment.assignments.length >= input.slots.length);
  return missingCount > 0
    ? [{ kind: 'shortSide', missingCount, completeMinute: firstComplete?.startMinute ?? null }]
    : [];
}

function findTooLateArrivals({ players }: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const playerIds = players
    .filter((player) => !rota.some((segment) => isAvailableThroughout(player, segment)))
    .map((player) => player.id);
  return playerIds.length > 0 ? [{ kind: 'tooLate', playerIds }] : [];
}

function findCatchUp(input: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const { favouredIds } = measureCatchUp(input, rota);
  return favouredIds.length > 0 ? [{ kind: 'catchUp', playerIds: favouredIds }] : [];
}

function findPositionExceptions(input: RotaInput, exceptions: readonly RuleDeparture[]): Finding[] {
  const misplaced = exceptions.filter((exception) => exception.rule === 'position');
  const displacedIds = uniq(misplaced.filter((entry) => !entry.fillsUnlistedSlot).map((entry) => entry.playerId));
  const unlistedSlots = listOutfieldPositions(input).flatMap((position): Finding[] => {
    const fillIns = misplaced.filter((entry) => entry.fillsUnlistedSlot && entry.position === position);
    return fillIns.length > 0
      ? [{ kind: 'unlistedSlot', position, playerIds: uniq(fillIns.map((entry) => entry.playerId)) }]
      : [];
  });
  return displacedIds.length > 0
    ? [...unlistedSlots, { kind: 'outOfPosition', playerIds: displacedIds }]
    : unlistedSlots;
}

function findAbilityFloorExceptions(exceptions: readonly RuleDeparture[]): Finding[] {
  const minutes = uniq(exceptions.filter((exception) => exception.rule === 'abilityFloor').map(({ minute }) => minute));
  return minutes.length > 0 ? [{ kind: 'abilityFloor', minutes }] : [];
}

function findMarkedKeepers(exceptions: readonly RuleDeparture[]): Finding[] {
  const playerIds = uniq(exceptions.flatMap((exception) => (exception.rule === 'notInGoal' ? exception.playerId : [])));
  return playerIds.length > 0 ? [{ kind: 'markedKeeper', playerIds }] : [];
}

/** Lists the findings that need no trial rota, which is quick enough for a first paint. */
export function listFindings(input: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const exceptions = findRuleDepartures(input, rota).filter((departure) => departure.isAllowed);
  return [
    ...findTooLateArrivals(input, rota),
    ...findShortSide(input, rota),
    ...findMarkedKeepers(exceptions),
    ...findCatchUp(input, rota),
    ...findPositionExceptions(input, exceptions),
    ...findAbilityFloorExceptions(exceptions),
  ];
}

/** Finds the flagged players whom a new rota would favour and `rota` does not, as when they were flagged after it. */
async function findMissedCatchUp(
  input: RotaInput,
  rota: readonly PlannedSegment[],
  generateTrial: GenerateTrial,
): Promise<Finding[]> {
  const { favouredIds, missedIds } = measureCatchUp(input, rota);
  if (missedIds.length === 0) return [];
  const trial = measureCatchUp(input, await generateTrial(input));
  if (trial.favouredIds.length <= favouredIds.length) return [];
  return [{ kind: 'missedCatchUp', playerIds: intersection(missedIds, trial.favouredIds) }];
}

/** Stage 7: explains a first plan, generated or edited by hand. It may generate several trial rotas. */
export async function diagnoseRota(
  input: RotaInput,
  rota: readonly PlannedSegment[],
  options: DiagnosisOptions,
): Promise<Finding[]> {
  const limit = await findFairnessLimit(input, rota, options);
  const isCatchUpNamed = limit?.cause.rule === 'catchUp';
  return [
    ...(limit ? [limit] : []),
    ...(await findMissedCatchUp(input, rota, options.generateTrial)),
    ...listFindings(input, rota).filter((finding) => !(isCatchUpNamed && finding.kind === 'catchUp')),
  ];
}
