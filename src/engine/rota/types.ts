import type { Position } from '@/types/player';
import type { Assignment, PlannedSegment, RotaSettings } from '@/types/rota';

/** From `startMinute` up to, but not including, `endMinute`. Match minutes are integers, counted across halves. */
export interface MinuteRange {
  readonly startMinute: number;
  readonly endMinute: number;
}

export type RotaOptions = Omit<RotaSettings, 'fixtureId'>;

/** What a player carries over from the season's earlier matches. */
export interface SeasonCarryOver {
  /** Minutes behind the team's median share; negative for a player who is ahead. */
  readonly deficitMinutes: number;
  readonly isFlagged: boolean;
  readonly keeperMinutes: number;
  /** Starts divided by matches attended, 0 to 1. */
  readonly startShare: number;
}

/** A player's totals over the earlier games of a tournament day. `minutes` includes `keeperMinutes`. */
export interface DayTotals {
  readonly minutes: number;
  readonly possibleMinutes: number;
  readonly keeperMinutes: number;
}

export interface RotaPlayer {
  readonly id: string;
  /** The first is preferred. A player who lists none plays anywhere outfield. */
  readonly positions: readonly Position[];
  readonly ability: number;
  readonly notInGoal?: boolean;
  /**
   * When the player can play, elapsed time included; the whole match if omitted. A late arrival's window starts late,
   * an injury or dismissal ends one, and a sin bin or a return from injury leaves a gap between two.
   */
  readonly availability?: readonly MinuteRange[];
  readonly season?: SeasonCarryOver;
  readonly day?: DayTotals;
}

/** A formation slot that must stay empty: until the end after a red card, or for the length of a sin bin. */
interface ClosedSlot extends MinuteRange {
  readonly slotIndex: number;
}

/** A power play's additional outfield slot. `slotIndex` is at least the formation's slot count. */
interface ExtraSlot extends MinuteRange {
  readonly slotIndex: number;
  readonly position: Position;
}

interface Replan {
  readonly fromMinute: number;
  /** What was really played before `fromMinute`. The result begins with these segments, untouched. */
  readonly elapsedSegments: readonly PlannedSegment[];
  /**
   * Who is on the pitch now. They stay until the first change after `fromMinute` unless they are unavailable.
   * Pass an empty list to let the lineup change at `fromMinute` itself, as during a break.
   */
  readonly lineup: readonly Assignment[];
}

export interface RotaInput {
  /** The formation's positions by slot index, from the goal forwards. */
  readonly slots: readonly Position[];
  readonly halves: number;
  readonly halfLength: number;
  readonly settings: RotaOptions;
  /** Everyone who is present at any time. */
  readonly players: readonly RotaPlayer[];
  /** Any integer. The same input and seed give the same rota. */
  readonly seed: number;
  /** A value of `KEEPER_CREDIT_WEIGHTS`; 1 if omitted. */
  readonly keeperCreditWeight?: number;
  readonly closedSlots?: readonly ClosedSlot[];
  readonly extraSlots?: readonly ExtraSlot[];
  readonly replan?: Replan;
}

export interface RotaResult {
  /** In order and covering the whole match. Consecutive segments may hold the same lineup. */
  readonly segments: PlannedSegment[];
}

/** Returns the name to show for a player. */
export type GetPlayerName = (playerId: string) => string;
