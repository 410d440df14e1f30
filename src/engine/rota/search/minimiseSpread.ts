import { EPSILON, getMeanSegmentMinutes, type Problem } from '../problem';
import type { Selection } from '../Selection';
import { getSpreadLowerBound } from './bounds';
import type { MinutesCost, Search } from './Search';

const MAX_ROUND_COUNT = 18;
const STEPS_PER_ROUND = 1500;
/** Random swaps between rounds, which also reach orders of keepers that no series of legal swaps leads to. */
const SHUFFLE_STEP_COUNT = 50;
const SHUFFLE_TEMPERATURE = 1e9;
/** Per minute of a mean segment, falling geometrically over each round. */
const START_TEMPERATURE = 2;
const END_TEMPERATURE = 0.03;
/** A result that this many rounds reach independently is taken to be the optimum. */
const AGREEING_ROUND_COUNT = 5;
/** No gain in minutes pays for breaking a hard rule. */
const HARD_RULE_WEIGHT = 1e6;
/** The fourth power makes the furthest players matter most, as they do in the spread. */
const FOURTH_POWER_WEIGHT = 0.05;
/** The fixed part of the cost of leaving the spread's range, so that even one minute outside it counts. */
const OUT_OF_RANGE_COST = 0.5;
/** Covers the rounding error that a running total of large costs gathers. */
const COST_TOLERANCE = 0.001;

interface DeviationRange {
  readonly lowest: number;
  readonly highest: number;
}

interface Outcome {
  readonly spread: number;
  readonly cost: number;
}

/** Returns how far below and above target the rotating players reach. With equal targets its width is the spread. */
export function getDeviationRange({ targets }: Problem, { minutes }: Selection): DeviationRange {
  let lowest = 0;
  let highest = 0;
  for (let player = 0; player < targets.length; player++) {
    const deviation = targets[player].isRotating ? minutes[player] - targets[player].minutes : 0;
    if (deviation < lowest) lowest = deviation;
    if (deviation > highest) highest = deviation;
  }
  return { lowest, highest };
}

/** The spread changes only with the two extreme players, so the search follows this smooth cost instead. */
function createDeviationCost({ targets }: Problem): MinutesCost {
  const targetMinutes = targets.map((target) => target.minutes);
  return (player, minutes) => {
    const deviation = minutes - targetMinutes[player];
    const square = deviation * deviation;
    return square + square * square * FOURTH_POWER_WEIGHT;
  };
}

/** Costs nothing while a player stays within the present spread. */
function createRangeCost(problem: Problem, selection: Selection): MinutesCost {
  const { lowest, highest } = getDeviationRange(problem, selection);
  const minMinutes = problem.targets.map((target) => (target.isRotating ? target.minutes + lowest - EPSILON : 0));
  const maxMinutes = problem.targets.map((target) =>
    target.isRotating ? target.minutes + highest + EPSILON : Infinity,
  );
  const scale = getMeanSegmentMinutes(problem);
  return (player, minutes) => {
    if (minutes < minMinutes[player]) return OUT_OF_RANGE_COST + (minMinutes[player] - minutes) / scale;
    return minutes > maxMinutes[player] ? OUT_OF_RANGE_COST + (minutes - maxMinutes[player]) / scale : 0;
  };
}

function measureOutcome(search: Search): Outcome {
  const { lowest, highest } = getDeviationRange(search.problem, search.selection);
  return { spread: highest - lowest, cost: search.minutesCost };
}

function isFairer(first: Outcome, second: Outcome): boolean {
  if (Math.abs(first.spread - second.spread) > EPSILON) return first.spread < second.spread;
  return first.cost < second.cost - COST_TOLERANCE;
}

/** Anneals once. Returns the fairest legal selection that it passed through, if any. */
function runRound(search: Search, lowerBound: number) {
  const coolingRate = (END_TEMPERATURE / START_TEMPERATURE) ** (1 / STEPS_PER_ROUND);
  let temperature = START_TEMPERATURE * getMeanSegmentMinutes(search.problem);
  let best = { spread: Infinity, cost: Infinity, roles: search.selection.copyRoles() };
  for (let step = 0; step < STEPS_PER_ROUND && best.spread > lowerBound + EPSILON; step++) {
    temperature *= coolingRate;
    if (!search.trySwap(temperature) || search.goalCost > 0) continue;
    const outcome = measureOutcome(search);
    if (isFairer(outcome, best)) best = { ...outcome, roles: search.selection.copyRoles() };
  }
  return best;
}

/** Goal 1: finds the smallest spread within the limits so far, and holds later goals to it. */
export function minimiseSpread(search: Search): void {
  const { problem, selection } = search;
  search.setMinutesCost(createDeviationCost(problem), HARD_RULE_WEIGHT);
  let best = { ...measureOutcome(search), roles: selection.copyRoles() };
  const lowerBound = getSpreadLowerBound(problem, selection, best.spread);
  let agreeingCount = 0;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if (best.spread <= lowerBound + EPSILON || agreeingCount === AGREEING_ROUND_COUNT) break;
    if (round > 0) for (let step = 0; step < SHUFFLE_STEP_COUNT; step++) search.trySwap(SHUFFLE_TEMPERATURE);
    const result = runRound(search, lowerBound);
    if (isFairer(result, best)) {
      best = result;
      agreeingCount = 1;
    } else if (!isFairer(best, result)) agreeingCount++;
  }
  selection.restoreRoles(best.roles);
  search.setMinutesCost(createRangeCost(problem, selection));
}
