import { maxBy, meanBy, minBy, partition, sortBy } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import { getRangeMinutes } from './availability';
import { measureCatchUp } from './catchUp';
import { listPositionQuotas } from './quotas';
import { DEFAULT_CHANGE_INTERVAL } from './settings';
import { getKeeperCreditWeight } from './stages/targets';
import { summariseRota } from './summary';
import type { RotaInput, RotaOptions, RotaPlayer } from './types';

export type LimitCause =
  /** Only `playerIds` list any of `positions`. */
  | {
      readonly rule: 'keepPositions';
      readonly positions: readonly Position[];
      readonly playerIds: string[];
      readonly areAlwaysOn: boolean;
    }
  | { readonly rule: 'catchUp' | 'lateArrival' | 'sharedKeepers'; readonly playerIds: string[] }
  /** `changedInput`: the squad, the ledger or the day's minutes are no longer those that the rota was planned from. */
  | {
      readonly rule:
        'handEdits' | 'changedInput' | 'abilityBalance' | 'keeperCredit' | 'tournamentDay' | 'schedule' | 'several';
    };

/** The "constraints limit fairness" note. */
export interface FairnessLimit {
  readonly kind: 'fairnessLimit';
  readonly cause: LimitCause;
  /**
   * The one-tap change: merge `settings` into the rota's settings and regenerate with the same seed to get `spread`.
   * `settings` is empty when regenerating is enough. Null when no rota setting is the cause.
   */
  readonly fix: { readonly settings: Partial<RotaOptions>; readonly spread: number } | null;
}

/**
 * Resolves to the segments of `generateRota(input)`. It is asynchronous so that a screen can handle taps between the
 * several trials that one diagnosis needs.
 */
export type GenerateTrial = (input: RotaInput) => Promise<readonly PlannedSegment[]>;

export interface DiagnosisOptions {
  readonly isEditedByHand: boolean;
  readonly generateTrial: GenerateTrial;
}

/** The input with one rule removed, by a change of `settings` or else of the `input` itself. */
interface Relaxation {
  readonly cause: LimitCause;
  readonly settings?: Partial<RotaOptions>;
  readonly input?: Partial<RotaInput>;
}

function getLeadingSpread(input: RotaInput, rota: readonly PlannedSegment[]): number {
  const { spread, outfieldSpread } = summariseRota(input, rota);
  return outfieldSpread ?? spread;
}

export function isSpreadWithinInterval(input: RotaInput, rota: readonly PlannedSegment[]): boolean {
  return getLeadingSpread(input, rota) <= (input.settings.changeEvery ?? Math.max(...rota.map(getRangeMinutes)));
}

/** Finds the positions whose players get the most minutes. */
function findScarcePositions(input: RotaInput, rota: readonly PlannedSegment[]): LimitCause {
  const summary = summariseRota(input, rota);
  const groups = sortBy(listPositionQuotas(input), [(quota) => quota.positions.length]).map(
    ({ positions, isMember }) => ({
      positions,
      members: summary.players.filter(
        ({ playerId }, index) => isMember[index] && playerId !== summary.wholeGameKeeperId,
      ),
    }),
  );
  const scarcest = maxBy(
    groups.filter(({ members }) => members.length > 0),
    ({ members }) => meanBy(members, (member) => member.minutes),
  );
  if (!scarcest) return { rule: 'several' };
  return {
    rule: 'keepPositions',
    positions: scarcest.positions,
    playerIds: scarcest.members.map((member) => member.playerId),
    areAlwaysOn: scarcest.members.every((member) => member.longestBenchMinutes === 0),
  };
}

function listSettingRelaxations(input: RotaInput, rota: readonly PlannedSegment[]): Relaxation[] {
  const { positionMode, abilityBalance, keeperMode, keeperIds } = input.settings;
  const relaxations: Relaxation[] = [];
  if (positionMode === 'keep') {
    relaxations.push({ cause: findScarcePositions(input, rota), settings: { positionMode: 'cover' } });
  }
  if (abilityBalance) relaxations.push({ cause: { rule: 'abilityBalance' }, settings: { abilityBalance: false } });
  if (keeperMode === 'shared' && input.slots.includes('GK')) {
    const cause = { rule: 'sharedKeepers', playerIds: keeperIds } as const;
    relaxations.push({ cause, settings: { keeperMode: 'everyone', keeperIds: [] } });
  }
  if (rota.some((segment) => getRangeMinutes(segment) > DEFAULT_CHANGE_INTERVAL)) {
    const settings = { changeEvery: DEFAULT_CHANGE_INTERVAL, customChanges: null };
    relaxations.push({ cause: { rule: 'schedule' }, settings });
  }
  return relaxations;
}

/** Lists the circumstances in which unequal minutes are the fair outcome, so that there is nothing to fix. */
function listCircumstanceRelaxations(input: RotaInput, rota: readonly PlannedSegment[]): Relaxation[] {
  const { players } = input;
  const override = (fields: Partial<RotaPlayer>) => ({ players: players.map((player) => ({ ...player, ...fields })) });
  const { favouredIds } = measureCatchUp(input, rota);
  const relaxations: Relaxation[] = [];
  if (favouredIds.length > 0) {
    relaxations.push({ cause: { rule: 'catchUp', playerIds: favouredIds }, input: override({ season: undefined }) });
  }
  if (getKeeperCreditWeight(input) < 1 && input.slots.includes('GK')) {
    relaxations.push({ cause: { rule: 'keeperCredit' }, input: { keeperCreditWeight: 1 } });
  }
  if (players.some((player) => player.day)) {
    relaxations.push({ cause: { rule: 'tournamentDay' }, input: override({ day: undefined }) });
  }
  return relaxations;
}

/** Returns the relaxations to try in turn: each rule alone, then every setting together. */
function listRuleAttempts(input: RotaInput, rota: readonly PlannedSegment[]): Relaxation[][] {
  const settingRelaxations = listSettingRelaxations(input, rota);
  const allSettings = settingRelaxations.reduce(
    (settings, relaxation) => ({ ...settings, ...relaxation.settings }),
    {},
  );
  return [
    [...listCircumstanceRelaxations(input, rota), ...settingRelaxations],
    [{ cause: { rule: 'several' }, settings: allSettings }],
  ];
}

function isLate({ availability }: RotaPlayer): boolean {
  return availability?.every((window) => window.startMinute > 0) ?? false;
}

function applyRelaxation(input: RotaInput, relaxation: Relaxation): RotaInput {
  return { ...input, ...relaxation.input, settings: { ...input.settings, ...relaxation.settings } };
}

/** Returns the relaxation with the lowest spread. The first that brings it within one interval ends the search. */
async function findBestRelaxation(input: RotaInput, relaxations: readonly Relaxation[], generateTrial: GenerateTrial) {
  const results: (Relaxation & { spread: number })[] = [];
  for (const relaxation of relaxations) {
    const relaxedInput = applyRelaxation(input, relaxation);
    const trial = await generateTrial(relaxedInput);
    results.push({ ...relaxation, spread: getLeadingSpread(relaxedInput, trial) });
    if (isSpreadWithinInterval(relaxedInput, trial)) break;
  }
  return minBy(results, (result) => result.spread);
}

/** Returns the rule whose removal lowers the spread, or null if the spread is within one change interval. */
export async function findFairnessLimit(
  input: RotaInput,
  rota: readonly PlannedSegment[],
  { isEditedByHand, generateTrial }: DiagnosisOptions,
): Promise<FairnessLimit | null> {
  if (isSpreadWithinInterval(input, rota)) return null;
  const spread = getLeadingSpread(input, rota);
  // A late arrival always widens the spread, and must not hide a rule that is unfair to the others.
  const [latePlayers, onTimePlayers] = partition(input.players, isLate);
  const isFairToOnTimePlayers = isSpreadWithinInterval({ ...input, players: onTimePlayers }, rota);
  const attempts: Relaxation[][] = [
    [{ cause: { rule: isEditedByHand ? 'handEdits' : 'changedInput' }, settings: {} }],
    ...(isFairToOnTimePlayers ? [] : listRuleAttempts(input, rota)),
  ];
  for (const relaxations of attempts) {
    const best = await findBestRelaxation(input, relaxations, generateTrial);
    if (!best || best.spread >= spread) continue;
    return {
      kind: 'fairnessLimit',
      cause: best.cause,
      fix: best.settings ? { settings: best.settings, spread: best.spread } : null,
    };
  }
  const cause: LimitCause =
    latePlayers.length > 0
      ? { rule: 'lateArrival', playerIds: latePlayers.map((player) => player.id) }
      : (listCircumstanceRelaxations(input, rota).at(0)?.cause ?? { rule: 'several' });
  return { kind: 'fairnessLimit', cause, fix: null };
}
