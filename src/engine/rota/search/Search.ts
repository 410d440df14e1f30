import { sum, sumBy } from 'es-toolkit';
import { EPSILON, type Problem } from '../problem';
import type { Random } from '../random';
import type { Selection } from '../Selection';
import { GoalTracker, type Goal } from './GoalTracker';
import { Swap } from './Swap';

/** A cost that depends on a player's minutes alone, so that it can judge a swap before the swap is applied. */
export type MinutesCost = (player: number, minutes: number) => number;

/** A swap that adds 1 to the cost is accepted about once in 800 tries: enough to leave a local optimum. */
const GOAL_TEMPERATURE = 0.15;
/** How often a swap starts from a player who has a cost, since only such a swap can lower it. */
const FOCUS_PROBABILITY = 0.8;
/** How far below its best total a goal aims. A larger reward would pay for staying outside the earlier limits. */
const AIM_MARGIN = 0.25;
const TOGGLES_PER_CANDIDATE = 3;
const MAX_TOGGLE_COUNT = 20;

/**
 * Simulated annealing over swaps, one goal at a time. Each finished goal becomes a limit: later goals may cross it
 * on the way, at a cost, but only a selection within every limit is kept. That gives the goals a strict priority.
 */
export class Search {
  readonly problem: Problem;
  readonly selection: Selection;
  /** The sum of the minutes cost over all players. */
  minutesCost = 0;
  /** The weighted sum of every goal's excess over its limit. */
  goalCost = 0;
  /** How many steps have been taken. */
  stepCount = 0;

  private readonly random: Random;
  private readonly swap: Swap;
  private readonly movablePlayers: number[];
  /** The latest goal first, because it rejects the most swaps. */
  private trackers: GoalTracker[] = [];
  private goalWeight = 1;
  private getMinutesCost: MinutesCost = () => 0;
  private minutesCosts: number[] = [];
  private focusTracker: GoalTracker | null = null;

  constructor(problem: Problem, selection: Selection, random: Random) {
    this.problem = problem;
    this.selection = selection;
    this.random = random;
    this.swap = new Swap(problem, selection, random);
    this.movablePlayers = [...selection.roles.keys()].filter((player) => selection.isLocked[player].includes(false));
    this.recount();
  }

  hasMoves(): boolean {
    return this.movablePlayers.length >= 2;
  }

  /** Replaces the minutes cost. `goalWeight` scales the goals' excess against it. */
  setMinutesCost(getMinutesCost: MinutesCost, goalWeight = 1): void {
    this.getMinutesCost = getMinutesCost;
    this.goalWeight = goalWeight;
    this.recount();
  }

  /** Lowers the goal's total as far as its step count allows, makes that a limit, and returns it. */
  minimise(goal: Goal): number {
    const tracker = new GoalTracker(goal, this.problem);
    this.trackers.unshift(tracker);
    if (tracker.total < EPSILON) return 0;
    this.focusTracker = goal.scope === 'player' ? tracker : null;
    let best = this.recordBest(tracker);
    for (let step = 0; step < goal.stepCount && best.total > EPSILON; step++) {
      if (!this.trySwap(GOAL_TEMPERATURE) || tracker.total > best.total - EPSILON) continue;
      const isWithinLimits = this.minutesCost + this.goalCost - tracker.getExcess() < EPSILON;
      if (isWithinLimits) best = this.recordBest(tracker);
    }
    tracker.limit = best.total;
    this.focusTracker = null;
    this.selection.restoreRoles(best.roles);
    this.recount();
    return best.total;
  }

  /** Returns a copy of the selection, and lowers the goal's limit to just below its total. */
  private recordBest(tracker: GoalTracker) {
    this.goalCost -= tracker.getExcess();
    tracker.limit = Math.max(0, tracker.total - AIM_MARGIN);
    this.goalCost += tracker.getExcess();
    return { roles: this.selection.copyRoles(), total: tracker.total };
  }

  dropLatestLimit(): void {
    this.trackers.shift();
    this.recount();
  }

  /** Takes one step. Returns whether the selection changed. */
  trySwap(temperature: number): boolean {
    const { swap, trackers } = this;
    this.stepCount++;
    // The Metropolis rule, with the random number drawn first so that a hopeless swap can be abandoned early.
    const maxCost = this.minutesCost + this.goalCost - temperature * Math.log(this.random()) + EPSILON;
    this.choosePair();
    const minutesCost = this.chooseSegments(maxCost);
    if (minutesCost > maxCost) return false;
    swap.apply();
    let goalCost = 0;
    for (let index = 0; index < trackers.length; index++) {
      goalCost += trackers[index].evaluate(swap) * this.goalWeight;
      if (minutesCost + goalCost > maxCost) {
        swap.apply();
        return false;
      }
    }
    this.commit(minutesCost, goalCost);
    return true;
  }

  private commit(minutesCost: number, goalCost: number): void {
    const { swap, trackers, minutesCosts } = this;
    for (let index = 0; index < trackers.length; index++) trackers[index].commit(swap);
    minutesCosts[swap.first] = this.getMinutesCost(swap.first, this.selection.minutes[swap.first]);
    minutesCosts[swap.second] = this.getMinutesCost(swap.second, this.selection.minutes[swap.second]);
    this.minutesCost = minutesCost;
    this.goalCost = goalCost;
  }

  private choosePair(): void {
    const { random, movablePlayers: players, minutesCosts } = this;
    let index = Math.floor(random() * players.length);
    if (this.focusTracker && random() < FOCUS_PROBABILITY) {
      const { costs } = this.focusTracker;
      for (let count = 0; count < players.length; count++) {
        if (costs[players[index]] > 0 || minutesCosts[players[index]] > 0) break;
        index = (index + 1) % players.length;
      }
    }
    const offset = 1 + Math.floor(random() * (players.length - 1));
    this.swap.reset(players[index], players[(index + offset) % players.length]);
  }

  /**
   * Toggles segments in and out of the swap until the minutes cost is at most `maxCost`, and returns that cost, or
   * Infinity on giving up. Most sets of segments unbalance the minutes, and this rejects them without applying them.
   */
  private chooseSegments(maxCost: number): number {
    const { swap, getMinutesCost } = this;
    const { first, second } = swap;
    const firstMinutes = this.selection.minutes[first];
    const secondMinutes = this.selection.minutes[second];
    const othersCost = this.minutesCost - this.minutesCosts[first] - this.minutesCosts[second];
    let toggleCount = Math.min(MAX_TOGGLE_COUNT, swap.candidateCount * TOGGLES_PER_CANDIDATE);
    while (true) {
      if (swap.segmentCount > 0) {
        const gain = swap.minutesGained;
        const cost =
          othersCost + getMinutesCost(first, firstMinutes + gain) + getMinutesCost(second, secondMinutes - gain);
        if (cost <= maxCost) return cost;
      }
      if (toggleCount-- === 0) return Infinity;
      swap.toggleRandomSegment();
    }
  }

  private recount(): void {
    for (const tracker of this.trackers) tracker.recount();
    this.minutesCosts = this.selection.minutes.map((minutes, player) => this.getMinutesCost(player, minutes));
    this.minutesCost = sum(this.minutesCosts);
    this.goalCost = sumBy(this.trackers, (tracker) => tracker.getExcess()) * this.goalWeight;
  }
}
