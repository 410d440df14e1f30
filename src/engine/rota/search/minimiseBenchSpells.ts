import { difference, sumBy, takeRightWhile } from 'es-toolkit';
import { getRangeMinutes, isAvailableThroughout } from '../availability';
import { findAssignment } from '../changes';
import { EPSILON, type Problem } from '../problem';
import { BENCH, OUTFIELD, type Selection } from '../Selection';
import { getBenchLowerBound } from './bounds';
import type { Goal } from './GoalTracker';
import { getDeviationRange } from './minimiseSpread';
import type { Search } from './Search';

const STEP_COUNT = 5000;
const OUTFIELDER_STEP_COUNT = 2000;

/** Measures the spells that available players spend on the bench, counting one that is running at a re-plan. */
class BenchSpells {
  private readonly selection: Selection;
  private readonly elapsedMinutes: number[];
  /** `waitMinutes[player][segment]` is the segment's length, or 0 if the player is unavailable or not measured. */
  private readonly waitMinutes: number[][];

  constructor({ input, segments }: Problem, selection: Selection, players: readonly number[]) {
    this.selection = selection;
    this.elapsedMinutes = input.players.map((player) => {
      const spell = takeRightWhile(
        input.replan?.elapsedSegments ?? [],
        (segment) => isAvailableThroughout(player, segment) && !findAssignment(segment.assignments, player.id),
      );
      return sumBy(spell, getRangeMinutes);
    });
    this.waitMinutes = input.players.map((_, player) =>
      segments.map((segment) => (segment.isAvailable[player] && players.includes(player) ? segment.minutes : 0)),
    );
  }

  /** Counts the segments at whose end `player` has waited longer than `maxMinutes`. */
  countOverruns(player: number, maxMinutes: number): number {
    const roles = this.selection.roles[player];
    const waitMinutes = this.waitMinutes[player];
    let spellMinutes = this.elapsedMinutes[player];
    let count = 0;
    for (let segment = 0; segment < roles.length; segment++) {
      spellMinutes = roles[segment] === BENCH && waitMinutes[segment] > 0 ? spellMinutes + waitMinutes[segment] : 0;
      if (spellMinutes > maxMinutes) count++;
    }
    return count;
  }

  getLongestMinutes(): number {
    let longestMinutes = 0;
    for (const player of this.waitMinutes.keys()) {
      while (this.countOverruns(player, longestMinutes) > 0) longestMinutes++;
    }
    return longestMinutes;
  }

  /** Returns the fewest credited minutes with which `player` never waits longer than `maxMinutes`, ignoring the others. */
  getFewestMinutes(player: number, maxMinutes: number): number {
    const { roles, isLocked, credits } = this.selection;
    let paths = [{ spellMinutes: this.elapsedMinutes[player], minutes: 0 }];
    roles[player].forEach((role, segment) => {
      const waitMinutes = this.waitMinutes[player][segment];
      const canRest = role === BENCH || !isLocked[player][segment];
      const canPlay = role !== BENCH || !isLocked[player][segment];
      const playedMinutes =
        Math.min(...paths.map((path) => path.minutes)) + credits[segment][role === BENCH ? OUTFIELD : role];
      const restingPaths = paths
        .map(({ spellMinutes, minutes }) => ({
          spellMinutes: waitMinutes > 0 ? spellMinutes + waitMinutes : 0,
          minutes,
        }))
        .filter((path) => canRest && path.spellMinutes <= maxMinutes);
      paths = canPlay ? [...restingPaths, { spellMinutes: 0, minutes: playedMinutes }] : restingPaths;
    });
    return Math.min(...paths.map((path) => path.minutes));
  }

  createGoal(maxMinutes: number, stepCount: number): Goal {
    return { scope: 'player', getCost: (player) => this.countOverruns(player, maxMinutes), stepCount };
  }
}

/** Shortens the longest bench spell of `players`, by asking for one minute less until that fails. */
function minimiseLongestSpell(search: Search, players: readonly number[], stepCount: number): void {
  const { problem, selection } = search;
  const spells = new BenchSpells(problem, selection, players);
  const lowerBound = getBenchLowerBound(problem, players);
  const { highest } = getDeviationRange(problem, selection);
  // A shared keeper, for one, has too few minutes left outside goal to break up the other half.
  const isReachable = (maxMinutes: number) =>
    problem.targets.every(
      (target, player) =>
        !target.isRotating ||
        spells.countOverruns(player, maxMinutes) === 0 ||
        spells.getFewestMinutes(player, maxMinutes) <= target.minutes + highest + EPSILON,
    );
  const lastStep = search.stepCount + stepCount;
  while (search.stepCount < lastStep) {
    const maxMinutes = spells.getLongestMinutes() - 1;
    if (maxMinutes < lowerBound || !isReachable(maxMinutes)) break;
    const savedRoles = selection.copyRoles();
    const overrunCount = search.minimise(spells.createGoal(maxMinutes, lastStep - search.stepCount));
    // Fewer overruns can mean a longer one.
    if (overrunCount > 0) selection.restoreRoles(savedRoles);
    search.dropLatestLimit();
  }
  // "Fewer changes" may lengthen the longest spell by one segment.
  const { fewerChanges } = problem.input.settings;
  const allowanceMinutes = fewerChanges ? Math.max(...problem.segments.map((segment) => segment.minutes)) : 0;
  search.minimise(spells.createGoal(spells.getLongestMinutes() + allowanceMinutes, 0));
}

/** Goal 4: the shortest longest bench spell. */
export function minimiseBenchSpells(search: Search): void {
  const { input, keepers } = search.problem;
  const players = [...input.players.keys()];
  minimiseLongestSpell(search, players, STEP_COUNT);
  if (input.settings.keeperMode !== 'shared') return;
  // A shared keeper's long spell is often unavoidable, and must not become the limit for everyone else.
  minimiseLongestSpell(search, difference(players, keepers), OUTFIELDER_STEP_COUNT);
}
