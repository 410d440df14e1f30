import { sortBy } from 'es-toolkit';
import type { Problem } from '../problem';
import type { Random } from '../random';
import { BENCH, GOAL, OUTFIELD, Selection } from '../Selection';
import { NO_KEEPER } from './keepers';
import { getLatestLineup } from './segments';

/** One player out of position outweighs both ability floors, which are the rule that gives way. */
const OUT_OF_POSITION_WEIGHT = 3;

/** Measures how far `segment` is from hard rules 3 (keep mode) and 4 (ability floor). */
export function countRuleBreaks({ input }: Problem, selection: Selection, segment: number): number {
  const outOfPositionCount = input.settings.positionMode === 'keep' ? selection.countOutOfPosition(segment) : 0;
  return outOfPositionCount * OUT_OF_POSITION_WEIGHT + selection.countFloorShortfall(segment);
}

class GreedyPass {
  readonly selection: Selection;
  private readonly problem: Problem;
  private readonly random: Random;

  constructor(problem: Problem, random: Random) {
    this.problem = problem;
    this.random = random;
    this.selection = new Selection(problem.input, problem.segments);
  }

  placeKeepers(): void {
    const { input, keepers } = this.problem;
    keepers.forEach((keeper, segment) => {
      if (keeper === NO_KEEPER) return;
      this.selection.setRole(keeper, segment, GOAL);
      // The search may reorder a first plan's turns in goal, which all follow the same pattern.
      this.selection.isLocked[keeper][segment] = input.settings.keeperMode !== 'everyone' || input.replan !== undefined;
    });
  }

  fillOutfield(segment: number): void {
    const { segments, targets } = this.problem;
    const { roles, minutes, isLocked } = this.selection;
    const candidates = [...roles.keys()]
      .filter((player) => segments[segment].isAvailable[player] && roles[player][segment] === BENCH)
      .map((player) => ({
        player,
        claim: this.getClaim(player, segment),
        excessMinutes: minutes[player] - targets[player].minutes,
        tieBreak: this.random(),
      }));
    const ranking = sortBy(candidates, [({ claim }) => -claim, 'excessMinutes', 'tieBreak']);
    const slotCount = segments[segment].slots.filter((slot) => slot.position !== 'GK').length;
    const chosen = ranking.slice(0, slotCount);
    for (const { player } of chosen) this.selection.setRole(player, segment, OUTFIELD);
    for (const { player, claim } of chosen) {
      if (claim === 1 || (claim === 2 && segment === 0)) isLocked[player][segment] = true;
    }
    const replaceable = chosen.filter(({ claim }) => claim === 0).map(({ player }) => player);
    this.repairRules(
      segment,
      replaceable.reverse(),
      ranking.slice(slotCount).map(({ player }) => player),
    );
  }

  /** Between changes, whoever is on stays on (2), and a player back from the sin bin takes the reopened slot (1). */
  private getClaim(player: number, segment: number): number {
    const { input, segments } = this.problem;
    if (!segments[segment].isContinuation) return 0;
    if (segment === 0)
      return getLatestLineup(input).some(({ playerId }) => playerId === input.players[player].id) ? 2 : 0;
    if (this.selection.roles[player][segment - 1] !== BENCH) return 2;
    const isReturning = input.players[player].availability?.some(
      (window) => window.startMinute === segments[segment].startMinute,
    );
    return isReturning ? 1 : 0;
  }

  /** Swaps players in until no swap helps. Both lists begin with whoever it is fairest to swap. */
  private repairRules(segment: number, playing: readonly number[], resting: readonly number[]): void {
    const breakCount = countRuleBreaks(this.problem, this.selection, segment);
    if (breakCount === 0) return;
    for (const incoming of resting) {
      for (const outgoing of playing) {
        this.selection.swapRoles(incoming, outgoing, segment);
        if (countRuleBreaks(this.problem, this.selection, segment) < breakCount) {
          const nextPlaying = [...playing.filter((player) => player !== outgoing), incoming];
          return this.repairRules(segment, nextPlaying, [outgoing, ...resting.filter((player) => player !== incoming)]);
        }
        this.selection.swapRoles(incoming, outgoing, segment);
      }
    }
  }
}

/** Stage 4: fills each segment with the players furthest below their target, within the hard rules. */
export function selectGreedily(problem: Problem, random: Random): Selection {
  const pass = new GreedyPass(problem, random);
  pass.placeKeepers();
  for (const segment of problem.segments.keys()) pass.fillOutfield(segment);
  return pass.selection;
}
