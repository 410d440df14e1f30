import { isEqual } from 'es-toolkit';
import type { Problem } from '../problem';
import type { Random } from '../random';
import { GOAL, type Selection } from '../Selection';
import { getKeeperPriority } from '../stages/keepers';

const KEEPER_SWAP_PROBABILITY = 0.5;

/**
 * The search's only move: two players exchange their roles in some segments, which keeps every lineup complete.
 * One instance is reused and its arrays are overwritten, because allocation is slow on a phone's interpreter.
 */
export class Swap {
  first = 0;
  second = 0;
  /** The first `segmentCount` entries are the segments to exchange. */
  readonly segments: number[] = [];
  segmentCount = 0;
  /** The credited minutes that `first` gains and `second` loses. */
  minutesGained = 0;
  /** How many segments `toggleRandomSegment` chooses from: those in which one plays outfield and the other rests. */
  candidateCount = 0;

  private readonly candidates: number[] = [];
  private readonly selection: Selection;
  private readonly random: Random;
  /** Equal for players who are equally due a turn in goal. */
  private readonly keeperRanks: number[];
  private readonly canSwapKeepers: boolean;

  constructor({ input }: Problem, selection: Selection, random: Random) {
    const priorities = input.players.map((player) => getKeeperPriority(input, player));
    this.keeperRanks = priorities.map((priority) => priorities.findIndex((other) => isEqual(other, priority)));
    this.canSwapKeepers = selection.roles.some((roles, player) =>
      roles.some((role, segment) => role === GOAL && !selection.isLocked[player][segment]),
    );
    this.selection = selection;
    this.random = random;
  }

  /** Starts a move between two players. It is empty, or exchanges their whole turns in goal. */
  reset(first: number, second: number): void {
    const { roles, isLocked } = this.selection;
    const firstRoles = roles[first];
    const secondRoles = roles[second];
    let candidateCount = 0;
    for (let segment = 0; segment < firstRoles.length; segment++) {
      const firstRole = firstRoles[segment];
      const secondRole = secondRoles[segment];
      if (firstRole === secondRole || firstRole === GOAL || secondRole === GOAL) continue;
      if (!isLocked[first][segment] && !isLocked[second][segment]) this.candidates[candidateCount++] = segment;
    }
    this.first = first;
    this.second = second;
    this.candidateCount = candidateCount;
    this.clear();
    if (this.canSwapKeepers && this.random() < KEEPER_SWAP_PROBABILITY) this.addTurnsInGoal();
  }

  toggleRandomSegment(): void {
    const { segments } = this;
    const segment = this.candidates[Math.floor(this.random() * this.candidateCount)];
    let index = 0;
    while (index < this.segmentCount && segments[index] !== segment) index++;
    if (index === this.segmentCount) return this.add(segment);
    segments[index] = segments[--this.segmentCount];
    this.minutesGained -= this.getGain(segment);
  }

  /** Applying a move twice undoes it. */
  apply(): void {
    for (let index = 0; index < this.segmentCount; index++) {
      this.selection.swapRoles(this.first, this.second, this.segments[index]);
    }
  }

  /** Whole turns keep every turn unbroken. Turns of different lengths only pass between players who are equally due. */
  private addTurnsInGoal(): void {
    const { first, second } = this;
    const { roles, isLocked } = this.selection;
    let lengthDifference = 0;
    for (let segment = 0; segment < roles[first].length; segment++) {
      const isFirstInGoal = roles[first][segment] === GOAL;
      if (!isFirstInGoal && roles[second][segment] !== GOAL) continue;
      if (isLocked[first][segment] || isLocked[second][segment]) return this.clear();
      lengthDifference += isFirstInGoal ? 1 : -1;
      this.add(segment);
    }
    if (lengthDifference !== 0 && this.keeperRanks[first] !== this.keeperRanks[second]) this.clear();
  }

  private getGain(segment: number): number {
    const { roles, credits } = this.selection;
    return credits[segment][roles[this.second][segment]] - credits[segment][roles[this.first][segment]];
  }

  private add(segment: number): void {
    this.segments[this.segmentCount++] = segment;
    this.minutesGained += this.getGain(segment);
  }

  private clear(): void {
    this.segmentCount = 0;
    this.minutesGained = 0;
  }
}
