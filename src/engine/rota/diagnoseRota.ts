import { uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import { findFairnessLimit, type FairnessLimit } from './findFairnessLimit';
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
  /** The flagged players, whom the rota favours. */
  | { readonly kind: 'catchUp'; readonly playerIds: string[] }
  /** `missingCount` slots are empty at kick-off; the side is complete from `completeMinute`, if ever. */
  | { readonly kind: 'shortSide'; readonly missingCount: number; readonly completeMinute: number | null };

function findShortSide(input: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const missingCount = input.slots.length - rota[0].assignments.length;
  const firstComplete = rota.find((segment) => segment.assignments.length >= input.slots.length);
  return missingCount > 0
    ? [{ kind: 'shortSide', missingCount, completeMinute: firstComplete?.startMinute ?? null }]
    : [];
}

function findCatchUp({ players }: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const playerIds = players.filter((player) => player.season?.isFlagged).map((player) => player.id);
  const hasBench = rota.some((segment) => segment.assignments.length < players.length);
  return hasBench && playerIds.length > 0 ? [{ kind: 'catchUp', playerIds }] : [];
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

/**
 * Stage 7: explains a first plan, generated or edited by hand. When the spread exceeds one change interval it
 * generates several more rotas, so call it after the preview has painted.
 */
export function diagnoseRota(input: RotaInput, rota: readonly PlannedSegment[]): Finding[] {
  const limit = findFairnessLimit(input, rota);
  const exceptions = findRuleDepartures(input, rota).filter((departure) => departure.isAllowed);
  return [
    ...(limit ? [limit] : []),
    ...findShortSide(input, rota),
    ...(limit?.cause.rule === 'catchUp' ? [] : findCatchUp(input, rota)),
    ...findPositionExceptions(input, exceptions),
    ...findAbilityFloorExceptions(exceptions),
  ];
}
