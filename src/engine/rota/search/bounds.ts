import { memoize, sumBy, uniq } from 'es-toolkit';
import { EPSILON, type Problem } from '../problem';
import { GOAL, OUTFIELD, type Selection } from '../Selection';
import { NO_KEEPER } from '../stages/keepers';
import { getKeeperCreditWeight } from '../stages/targets';

function listSubsetSums(values: readonly number[]): number[] {
  const sums = values.reduce((totals, value) => uniq([...totals, ...totals.map((total) => total + value)]), [0]);
  return sums.sort((a, b) => a - b);
}

/** Returns, for each rotating player and in ascending order, every deviation from target that their segments allow. */
function listReachableDeviations({ input, targets }: Problem, { roles, isLocked, credits, minutes }: Selection) {
  const getSums = memoize(listSubsetSums, { getCacheKey: (values) => values.join() });
  const isGoalLikeOutfield = getKeeperCreditWeight(input) === 1;
  return [...targets.keys()]
    .filter((player) => targets[player].isRotating)
    .map((player) => {
      const freeSegments = [...credits.keys()].filter(
        (segment) => !isLocked[player][segment] && (roles[player][segment] !== GOAL || isGoalLikeOutfield),
      );
      const fixedMinutes = minutes[player] - sumBy(freeSegments, (segment) => credits[segment][roles[player][segment]]);
      const sums = getSums(freeSegments.map((segment) => credits[segment][OUTFIELD]));
      return sums.map((freeMinutes) => fixedMinutes + freeMinutes - targets[player].minutes);
    });
}

/** True when every player has a deviation from `lowest` to `highest`, and such deviations can lie either side of 0 in sum. */
function canBalance(deviations: readonly number[][], lowest: number, highest: number): boolean {
  let lowestSum = 0;
  let highestSum = 0;
  for (const values of deviations) {
    const allowed = values.filter((value) => value >= lowest && value <= highest);
    if (allowed.length === 0) return false;
    lowestSum += allowed[0];
    highestSum += allowed[allowed.length - 1];
  }
  return lowestSum <= EPSILON && highestSum >= -EPSILON;
}

/** Returns a spread that no selection can beat, from the segment lengths alone. `knownSpread` is one already reached. */
export function getSpreadLowerBound(problem: Problem, selection: Selection, knownSpread: number): number {
  const deviations = listReachableDeviations(problem, selection).map((values) =>
    values.filter((value) => Math.abs(value) <= knownSpread + EPSILON),
  );
  const edges = uniq(deviations.flat()).sort((a, b) => a - b);
  let bound = knownSpread;
  let lowIndex = 0;
  let highIndex = edges.findIndex((edge) => edge >= -EPSILON);
  // Slides a window over the edges, widening it until it can balance and then narrowing it from below.
  while (lowIndex <= highIndex && highIndex < edges.length) {
    if (canBalance(deviations, edges[lowIndex], edges[highIndex])) {
      bound = Math.min(bound, edges[highIndex] - edges[lowIndex++]);
    } else highIndex++;
  }
  return bound;
}

/** Returns how long from segment `start` one of `players` must wait, because not all of them can have come on. */
function getUnavoidableWait({ segments, keepers }: Problem, players: readonly number[], start: number): number {
  let waitingPlayers = players;
  let capacity = 0;
  let minutes = 0;
  for (let index = start; index < segments.length; index++) {
    const { slots, isAvailable } = segments[index];
    const keeper = keepers[index];
    const isSameKeeper = index > start && keeper === keepers[index - 1];
    const isGoalTaken = keeper !== NO_KEEPER && (isSameKeeper || !players.includes(keeper));
    capacity += slots.length - Number(isGoalTaken);
    waitingPlayers = waitingPlayers.filter((player) => isAvailable[player]);
    if (capacity >= waitingPlayers.length) break;
    minutes += segments[index].minutes;
  }
  return minutes;
}

/** Returns a longest bench spell among `players` that no selection can beat. */
export function getBenchLowerBound(problem: Problem, players: readonly number[]): number {
  return Math.max(...problem.segments.map((_, start) => getUnavoidableWait(problem, players, start)));
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second < EPSILON ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns the number of credited minutes that every exchange between two players is a multiple of. */
export function getSmallestExchange({ credits }: Selection): number {
  return credits.flat().reduce(getGreatestCommonDivisor, 0);
}
