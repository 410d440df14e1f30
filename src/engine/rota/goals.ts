import { sum, sumBy, uniq } from 'es-toolkit';
import { findAssignment } from './changes';
import { EPSILON, getMeanSegmentMinutes, type Problem } from './problem';
import { getSmallestExchange } from './search/bounds';
import type { Goal } from './search/GoalTracker';
import { getDeviationRange } from './search/minimiseSpread';
import { BENCH, type Selection } from './Selection';
import { getLatestLineup } from './stages/segments';
import { getPlayedMinutes } from './summary';

/** One player out of position outweighs both ability floors, which are the rule that gives way. */
const OUT_OF_POSITION_WEIGHT = 3;
const ABILITY_POINT_COST = 0.5;

/** Replaces each value by its rank among the distinct values, from 0. Only the order matters to a tie-break. */
function getRanks(values: readonly number[]): number[] {
  const sortedValues = uniq(values).sort((a, b) => a - b);
  return values.map((value) => sortedValues.indexOf(value));
}

/** Hard rules 3 and 4: keep mode's positions and the ability floor. */
export function createHardRulesGoal({ input }: Problem, selection: Selection): Goal {
  const isKeepMode = input.settings.positionMode === 'keep';
  return {
    scope: 'segment',
    getCost: (segment) =>
      (isKeepMode ? selection.countOutOfPosition(segment) * OUT_OF_POSITION_WEIGHT : 0) +
      selection.countFloorShortfall(segment),
    stepCount: 8000,
  };
}

/** A child who has come to the match gets on the pitch. */
export function createEveryonePlaysGoal({ input }: Problem, { roles, minutes, isLocked }: Selection): Goal {
  const isWaiting = input.players.map(
    ({ id }, player) =>
      getPlayedMinutes(input.replan?.elapsedSegments ?? [], id) === 0 && isLocked[player].includes(false),
  );
  const isUnused = (player: number) => minutes[player] === 0 && roles[player].every((role) => role === BENCH);
  return { scope: 'player', getCost: (player) => (isWaiting[player] && isUnused(player) ? 1 : 0), stepCount: 1000 };
}

/** A flagged player ends above the equal share, or the ledger would never close their gap. */
export function createCatchUpGoal(problem: Problem, { minutes }: Selection): Goal {
  const scale = getMeanSegmentMinutes(problem);
  return {
    scope: 'player',
    getCost: (player) => {
      const missingMinutes = problem.targets[player].catchUpMinutes - minutes[player];
      return missingMinutes > -EPSILON ? 1 + missingMinutes / scale : 0;
    },
    stepCount: 2000,
  };
}

/** The spread only describes the two extreme players. This keeps everyone between them near target too. */
export function createClosenessGoal(problem: Problem, selection: Selection): Goal {
  const { minutes } = selection;
  const { lowest, highest } = getDeviationRange(problem, selection);
  // No swap brings two players closer when they already differ by no more than the smallest possible exchange.
  const isSettled = highest - lowest <= getSmallestExchange(selection) + EPSILON;
  const scale = getMeanSegmentMinutes(problem) / 2;
  const targetMinutes = problem.targets.map((target) => target.minutes);
  return {
    scope: 'player',
    getCost: (player) => ((minutes[player] - targetMinutes[player]) / scale) ** 2,
    stepCount: isSettled ? 0 : 600,
  };
}

/** On a tournament day the same totals can come from even or uneven games, and a child notices the game. */
export function createEvenGameGoal(problem: Problem, { minutes }: Selection): Goal {
  const scale = getMeanSegmentMinutes(problem);
  const availableMinutes = problem.input.players.map((_, player) =>
    sumBy(problem.segments, (segment) => (segment.isAvailable[player] ? segment.minutes : 0)),
  );
  // The sum of squares is smallest when minutes are in proportion to `availableMinutes`.
  const weights = availableMinutes.map((total) => (total === 0 ? 0 : problem.segments.length / (total * scale)));
  return { scope: 'player', getCost: (player) => weights[player] * minutes[player] ** 2, stepCount: 600 };
}

/** Where minutes cannot be equal, the longer shares go to those furthest behind this season, so the gaps close. */
export function createDeficitGoal(problem: Problem, { minutes }: Selection): Goal {
  const aheadRanks = getRanks(problem.input.players.map((player) => -(player.season?.deficitMinutes ?? 0)));
  const scale = getMeanSegmentMinutes(problem);
  return { scope: 'player', getCost: (player) => (aheadRanks[player] * minutes[player]) / scale, stepCount: 800 };
}

/** Costs what the lineups of `segmentIndexes` lack of the highest total of `values` that they could have. */
function createLineupGoal(selection: Selection, segmentIndexes: readonly number[], values: readonly number[]): Goal {
  const { roles, isLocked } = selection;
  const players = [...values.keys()];
  const bestTotals = selection.credits.map((_, segment) => {
    if (!segmentIndexes.includes(segment)) return null;
    const playing = players.filter((player) => roles[player][segment] !== BENCH);
    const fixed = playing.filter((player) => isLocked[player][segment]);
    const freeValues = values.filter((_, player) => !isLocked[player][segment]).sort((a, b) => b - a);
    return sumBy(fixed, (player) => values[player]) + sum(freeValues.slice(0, playing.length - fixed.length));
  });
  function getCost(segment: number): number {
    let cost = bestTotals[segment];
    if (cost === null) return 0;
    for (let player = 0; player < values.length; player++) if (roles[player][segment] !== BENCH) cost -= values[player];
    return cost;
  }
  return { scope: 'segment', getCost, stepCount: 2000 };
}

/** Goal 2: the coach asked for the most able lineup at kick-off, at the end, or both. */
export function createStrongLineupGoal({ input, segments }: Problem, selection: Selection): Goal {
  const { strongStart, strongFinish } = input.settings;
  const segmentIndexes = [
    ...(strongStart && segments[0].startMinute === 0 ? [0] : []),
    ...(strongFinish ? [segments.length - 1] : []),
  ];
  return createLineupGoal(
    selection,
    segmentIndexes,
    input.players.map((player) => player.ability * ABILITY_POINT_COST),
  );
}

/** Children notice who starts, so those who have started least often this season do. */
export function createFairStartGoal({ input, segments }: Problem, selection: Selection): Goal {
  const applies = !input.settings.strongStart && segments[0].startMinute === 0;
  const dueRanks = getRanks(input.players.map((player) => -(player.season?.startShare ?? 0)));
  return { ...createLineupGoal(selection, applies ? [0] : [], dueRanks), stepCount: 800 };
}

/** Goal 3: one of the strongest players is always on, also where the ability floor rounds down to 0. */
export function createStrongestRestGoal(selection: Selection): Goal {
  return {
    scope: 'segment',
    getCost: (segment) => (selection.areStrongestAllResting(segment) ? 1 : 0),
    stepCount: 1000,
  };
}

/** Goal 5 in cover mode: lineups whose players can all take a position that they list. */
export function createListedPositionsGoal(selection: Selection): Goal {
  return { scope: 'segment', getCost: (segment) => selection.countOutOfPosition(segment), stepCount: 1500 };
}

/** "Fewer changes": every substitution stops the game and takes the coach's attention. */
export function createSubstitutionsGoal({ input }: Problem, { roles }: Selection): Goal {
  const lineup = getLatestLineup(input);
  const isOnBefore = input.players.map(({ id }) => lineup.length === 0 || findAssignment(lineup, id) !== undefined);
  function countEntries(player: number): number {
    const playerRoles = roles[player];
    let wasOn = isOnBefore[player];
    let count = 0;
    for (let segment = 0; segment < playerRoles.length; segment++) {
      const isOn = playerRoles[segment] !== BENCH;
      if (isOn && !wasOn) count++;
      wasOn = isOn;
    }
    return count;
  }
  return { scope: 'player', getCost: countEntries, stepCount: 3000 };
}

/** Goal 6: a keeper who comes from the bench and returns to it makes nobody on the pitch change slot. */
export function createKeeperHandoverGoal({ roles }: Selection): Goal {
  function countMoves(player: number): number {
    const playerRoles = roles[player];
    let count = 0;
    for (let segment = 1; segment < playerRoles.length; segment++) {
      const previousRole = playerRoles[segment - 1];
      const role = playerRoles[segment];
      if (previousRole !== BENCH && role !== BENCH && previousRole !== role) count++;
    }
    return count;
  }
  return { scope: 'player', getCost: countMoves, stepCount: 1000 };
}
