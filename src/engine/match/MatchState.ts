import type { Position } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import type { TimelineEvent } from './computeMatchMinutes';

/** What a match is replayed over. */
export interface MatchSetup {
  halves: number;
  halfLength: number;
  /** The position of each formation slot. */
  slotPositions: readonly Position[];
  segmentsByVersion: Readonly<Record<number, readonly PlannedSegment[]>>;
}

/** The player id in each slot, or null. During a power play it has one more slot than the formation. */
export type Lineup = readonly (string | null)[];

export interface PlannedChange {
  minute: number;
  lineup: Lineup;
}

/** A planned change that took effect by itself. */
interface AutomaticChange extends PlannedChange {
  previousLineup: Lineup;
  /** The `sequence` of each event that it recorded. */
  eventSequences: readonly number[];
}

export interface LiveEvent extends TimelineEvent {
  /** For an `assist`, the `sequence` of its goal. */
  linkedSequence: number | null;
}

export interface MatchTimer {
  kind: 'lateArrival' | 'sinBinReturn';
  playerId: string;
  dueMs: number;
}

/** `expected` is a late arrival who is not here yet. */
export type PlayerStatus = 'available' | 'expected' | 'injured' | 'sinBin' | 'dismissed';

/** Who was on and who was available, from `minute` until the next entry. */
export interface HistoryEntry extends Pick<MatchState, 'lineup' | 'statuses'> {
  minute: number;
}

export type MatchPhase = 'beforeKickOff' | 'running' | 'paused' | 'break' | 'fullTime';

export interface MatchState {
  readonly setup: MatchSetup;
  readonly phase: MatchPhase;
  /** During a break, the half that comes next. */
  readonly halfIndex: number;
  /** The clock reading that this state holds for, including added time. */
  readonly clockMs: number;
  /** The latest clock action: the clock showed `clockMs` at the device time `occurredAt`. */
  readonly clockAnchor: { occurredAt: number; clockMs: number };
  /** The credited minutes of each finished half. */
  readonly playedHalfMinutes: readonly number[];

  /** An absent player has no entry. */
  readonly statuses: Readonly<Record<string, PlayerStatus>>;
  readonly startingLineup: Lineup;
  readonly lineup: Lineup;
  /** The slots that must stay empty, each with the player whose red card or sin bin closed it. */
  readonly closedSlots: readonly { slotIndex: number; playerId: string }[];
  readonly timers: readonly MatchTimer[];
  /** Empty before kick-off. */
  readonly history: readonly HistoryEntry[];

  readonly planVersion: number;
  readonly pendingChanges: readonly PlannedChange[];
  readonly heldChange: PlannedChange | null;
  /** Those since the lineup last changed otherwise or a player last dropped out, oldest first. Only they can be reverted. */
  readonly automaticChanges: readonly AutomaticChange[];
  /** True from a deviation until the next re-plan. */
  readonly isOffPlan: boolean;

  readonly events: readonly LiveEvent[];
  readonly nextEventSequence: number;
}
