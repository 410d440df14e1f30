import { range, sum } from 'es-toolkit';
import { EPSILON, type Problem } from '../problem';
import type { Swap } from './Swap';

/** A cost to minimise: the sum of `getCost` over every player, or over every segment. */
export interface Goal {
  readonly scope: 'player' | 'segment';
  /** Reads the selection as it now stands. A difference of about 1 should mean one noticeable step. */
  readonly getCost: (index: number) => number;
  /** The most steps to spend. A step count, unlike a time limit, gives the same rota on every phone. */
  readonly stepCount: number;
}

/** Keeps a goal's total up to date by recomputing only the costs that a swap touches. */
export class GoalTracker {
  costs: number[] = [];
  total = 0;
  /** The highest total that carries no penalty. */
  limit: number;

  private readonly goal: Goal;
  private readonly costCount: number;
  private readonly pendingCosts: number[] = [];
  private pendingTotal = 0;

  constructor(goal: Goal, { input, segments }: Problem) {
    this.goal = goal;
    this.costCount = goal.scope === 'player' ? input.players.length : segments.length;
    this.recount();
    this.limit = this.total;
  }

  recount(): void {
    this.costs = range(this.costCount).map((index) => this.goal.getCost(index));
    this.total = sum(this.costs);
  }

  getExcess(): number {
    return this.total > this.limit + EPSILON ? this.total - this.limit : 0;
  }

  /** Returns the excess over the limit now that `swap` is applied. Nothing changes until `commit`. */
  evaluate(swap: Swap): number {
    const { costs, pendingCosts } = this;
    const { scope, getCost } = this.goal;
    let total = this.total;
    if (scope === 'player') {
      pendingCosts[0] = getCost(swap.first);
      pendingCosts[1] = getCost(swap.second);
      total += pendingCosts[0] - costs[swap.first] + pendingCosts[1] - costs[swap.second];
    } else {
      for (let index = 0; index < swap.segmentCount; index++) {
        pendingCosts[index] = getCost(swap.segments[index]);
        total += pendingCosts[index] - costs[swap.segments[index]];
      }
    }
    this.pendingTotal = total;
    return total > this.limit + EPSILON ? total - this.limit : 0;
  }

  commit(swap: Swap): void {
    const { costs, pendingCosts } = this;
    this.total = this.pendingTotal;
    if (this.goal.scope === 'player') {
      costs[swap.first] = pendingCosts[0];
      costs[swap.second] = pendingCosts[1];
    } else {
      for (let index = 0; index < swap.segmentCount; index++) costs[swap.segments[index]] = pendingCosts[index];
    }
  }
}
