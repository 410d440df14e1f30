import type { Position } from '@/types/player';

/** A broken hard rule. `minute` is the start of the segment concerned. */
export type RuleViolation =
  | { readonly rule: 'segments' }
  | { readonly rule: 'lineup'; readonly minute: number }
  | { readonly rule: 'unavailable'; readonly minute: number; readonly playerId: string }
  | { readonly rule: 'notInGoal'; readonly minute: number; readonly playerId: string }
  /** `playerId` is the keeper whom the settings name, who is not in goal. */
  | { readonly rule: 'namedKeeper'; readonly minute: number; readonly playerId: string }
  | { readonly rule: 'keeperTurns' }
  /** `fillsUnlistedSlot` is true when too few available players list `position`. */
  | {
      readonly rule: 'position';
      readonly minute: number;
      readonly playerId: string;
      readonly position: Position;
      readonly fillsUnlistedSlot: boolean;
    }
  | { readonly rule: 'abilityFloor'; readonly minute: number; readonly minAbility: number; readonly minCount: number };

/** A departure from a rule. The rules allow it as an exception when `isAllowed` is true. */
export type RuleDeparture = RuleViolation & { readonly isAllowed: boolean };
