import { without } from 'es-toolkit';
import { findAssignment } from '../changes';
import { createHardRulesGoal } from '../goals';
import type { Problem } from '../problem';
import type { Random } from '../random';
import { BENCH, GOAL, OUTFIELD, Selection } from '../Selection';
import { areKeepersFixed, NO_KEEPER } from './keepers';
import { getLatestLineup } from './segments';

/** Between changes, whoever is on stays on, and next a player back from the sin bin takes the reopened slot. */
const CLAIMS = { staying: 0, returning: 1, none: 2 };

class GreedyPass {
  readonly selection: Selection;
  private readonly problem: Problem;
  private readonly random: Random;
  private readonly countRuleBreaks: (segment: number) => number;

  constructor(problem: Problem, random: Random) {
    this.problem = problem;
    this.random = random;
    this.selection = new Selection(problem.input, problem.segments);
    this.countRuleBreaks = createHardRulesGoal(problem, this.selection).getCost;
  }

  assignKeepers(): void {
    const { input, keepers } = this.problem;
    keepers.forEach((keeper, segment) => {
      if (keeper === NO_KEEPER) return;
      this.selection.setRole(keeper, segment, GOAL);
      this.selection.isLocked[keeper][segment] = areKeepersFixed(input);
    });
  }

  fillOutfield(segment: number): void {
    const ranking = this.rankCandidates(segment);
    const slotCount = this.problem.segments[segment].slots.filter((slot) => slot.position !== 'GK').length;
    const chosen = ranking.slice(0, slotCount);
    for (const { player, claim } of chosen) {
      this.selection.setRole(player, segment, OUTFIELD);
      this.selection.isLocked[player][segment] = claim !== CLAIMS.none;
    }
    const replaceable = chosen.filter(({ claim }) => claim === CLAIMS.none).map(({ player }) => player);
    const resting = ranking.slice(slotCount).map(({ player }) => player);
    this.repairRules(segment, replaceable.reverse(), resting);
  }

  /** A lineup that carries on into the next segment is final, because a swap in only one of the two would be a change. */
  lockContinuedSegments(): void {
    this.problem.segments.forEach(({ isContinuation }, segment) => {
      if (segment === 0 || !isContinuation) return;
      for (const locks of this.selection.isLocked) locks.fill(true, segment - 1, segment + 1);
    });
  }

  private rankCandidates(segment: number) {
    const { segments, targets } = this.problem;
    const { roles, minutes } = this.selection;
    const candidates = [...roles.keys()]
      .filter((player) => segments[segment].isAvailable[player] && roles[player][segment] === BENCH)
      .map((player) => ({
        player,
        claim: this.getClaim(player, segment),
        deviation: minutes[player] - targets[player].minutes,
        tieBreak: this.random(),
      }));
    return candidates.sort((a, b) => a.claim - b.claim || a.deviation - b.deviation || a.tieBreak - b.tieBreak);
  }

  private getClaim(player: number, segment: number): number {
    const { input, segments } = this.problem;
    const { isContinuation, startMinute } = segments[segment];
    const { id, availability } = input.players[player];
    if (!isContinuation) return CLAIMS.none;
    const wasOn =
      segment === 0
        ? findAssignment(getLatestLineup(input), id) !== undefined
        : this.selection.roles[player][segment - 1] !== BENCH;
    if (wasOn) return CLAIMS.staying;
    return availability?.some((window) => window.startMinute === startMinute) ? CLAIMS.returning : CLAIMS.none;
  }

  /** Swaps players in until no swap helps the hard rules. Both lists begin with whoever it is fairest to swap. */
  private repairRules(segment: number, playing: readonly number[], resting: readonly number[]): void {
    const breakCount = this.countRuleBreaks(segment);
    if (breakCount === 0) return;
    for (const incoming of resting) {
      for (const outgoing of playing) {
        this.selection.swapRoles(incoming, outgoing, segment);
        if (this.countRuleBreaks(segment) < breakCount) {
          return this.repairRules(
            segment,
            [...without(playing, outgoing), incoming],
            [outgoing, ...without(resting, incoming)],
          );
        }
        this.selection.swapRoles(incoming, outgoing, segment);
      }
    }
  }
}

/** Stage 4: fills each segment with the players furthest below their target, within the hard rules. */
export function selectGreedily(problem: Problem, random: Random): Selection {
  const pass = new GreedyPass(problem, random);
  pass.assignKeepers();
  for (const segment of problem.segments.keys()) pass.fillOutfield(segment);
  pass.lockContinuedSegments();
  return pass.selection;
}
