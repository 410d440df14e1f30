import { maxBy, minBy, sortBy } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import { getRangeMinutes } from './availability';
import { generateRota } from './generateRota';
import { listPositionQuotas } from './quotas';
import { DEFAULT_CHANGE_INTERVAL } from './settings';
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
  | { readonly rule: 'handEdits' | 'abilityBalance' | 'keeperCredit' | 'tournamentDay' | 'schedule' | 'several' };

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

/** Finds the positions with the most slots per player who lists them. */
function describeScarcePositions(input: RotaInput, rota: readonly PlannedSegment[]): LimitCause {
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
    ({ positions, members }) => input.slots.filter((position) => positions.includes(position)).length / members.length,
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
    relaxations.push({ cause: describeScarcePositions(input, rota), settings: { positionMode: 'cover' } });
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
function listCircumstanceRelaxations({ players, keeperCreditWeight = 1 }: RotaInput): Relaxation[] {
  const listIds = (isMatch: (player: RotaPlayer) => unknown) => players.filter(isMatch).map((player) => player.id);
  const override = (fields: Partial<RotaPlayer>) => ({ players: players.map((player) => ({ ...player, ...fields })) });
  const flaggedIds = listIds((player) => player.season?.isFlagged);
  const lateIds = listIds((player) => player.availability?.every((window) => window.startMinute > 0));
  const relaxations: Relaxation[] = [];
  if (flaggedIds.length > 0) {
    relaxations.push({ cause: { rule: 'catchUp', playerIds: flaggedIds }, input: override({ season: undefined }) });
  }
  if (lateIds.length > 0) {
    relaxations.push({
      cause: { rule: 'lateArrival', playerIds: lateIds },
      input: override({ availability: undefined }),
    });
  }
  if (keeperCreditWeight < 1) relaxations.push({ cause: { rule: 'keeperCredit' }, input: { keeperCreditWeight: 1 } });
  if (players.some((player) => player.day)) {
    relaxations.push({ cause: { rule: 'tournamentDay' }, input: override({ day: undefined }) });
  }
  return relaxations;
}

function measureRelaxation(input: RotaInput, relaxation: Relaxation): Relaxation & { spread: number } {
  const relaxedInput = { ...input, ...relaxation.input, settings: { ...input.settings, ...relaxation.settings } };
  return { ...relaxation, spread: getLeadingSpread(relaxedInput, generateRota(relaxedInput).segments) };
}

/** Returns the rule whose removal lowers the spread most, or null if the spread is within one change interval. */
export function findFairnessLimit(input: RotaInput, rota: readonly PlannedSegment[]): FairnessLimit | null {
  if (isSpreadWithinInterval(input, rota)) return null;
  const spread = getLeadingSpread(input, rota);
  const settingRelaxations = listSettingRelaxations(input, rota);
  const circumstanceRelaxations = listCircumstanceRelaxations(input);
  const allSettings = settingRelaxations.reduce(
    (settings, relaxation) => ({ ...settings, ...relaxation.settings }),
    {},
  );
  const attempts: Relaxation[][] = [
    [{ cause: { rule: 'handEdits' }, settings: {} }],
    [...circumstanceRelaxations, ...settingRelaxations],
    [{ cause: { rule: 'several' }, settings: allSettings }],
  ];
  for (const relaxations of attempts) {
    const results = relaxations.map((relaxation) => measureRelaxation(input, relaxation));
    const best = minBy(results, (result) => result.spread);
    if (!best || best.spread >= spread) continue;
    return {
      kind: 'fairnessLimit',
      cause: best.cause,
      fix: best.settings ? { settings: best.settings, spread: best.spread } : null,
    };
  }
  return { kind: 'fairnessLimit', cause: circumstanceRelaxations[0]?.cause ?? { rule: 'several' }, fix: null };
}
