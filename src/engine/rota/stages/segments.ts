import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { Position } from '@/types/player';
import type { Assignment } from '@/types/rota';
import { containsMinute, getRangeMinutes, isAvailableThroughout, listAvailability } from '../availability';
import { getBreakMinutes, getChangeMinutes, sortMinutes, splitAtMinutes } from '../schedule';
import type { MinuteRange, RotaInput } from '../types';

export interface Slot {
  readonly slotIndex: number;
  readonly position: Position;
}

/** A stretch of the match that is still to plan, in which neither the lineup nor the open slots change. */
export interface Segment extends MinuteRange {
  readonly minutes: number;
  /** True when it starts between scheduled changes, so that whoever is on the pitch stays on if they can. */
  readonly isContinuation: boolean;
  /** By player index. */
  readonly isAvailable: readonly boolean[];
  /** The slots to fill, from the goal forwards. */
  readonly slots: readonly Slot[];
}

/** Returns the slots that may be filled at `minute`. A side always has a keeper, so closing the goal closes the last slot. */
function getOpenSlots(input: RotaInput, minute: number): Slot[] {
  const closedIndexes = (input.closedSlots ?? [])
    .filter((slot) => containsMinute(slot, minute))
    .map((slot) => slot.slotIndex);
  const slots = [
    ...input.slots.map((position, slotIndex) => ({ slotIndex, position })),
    ...(input.extraSlots ?? []).filter((slot) => containsMinute(slot, minute)),
  ];
  return slots
    .filter((slot) => slot.position === 'GK' || !closedIndexes.includes(slot.slotIndex))
    .slice(0, Math.max(0, slots.length - closedIndexes.length));
}

/** Returns the players available throughout `range` less the slots open at its start; negative for a short side. */
function getBenchSize(input: RotaInput, range: MinuteRange): number {
  const availableCount = input.players.filter((player) => isAvailableThroughout(player, range)).length;
  return availableCount - getOpenSlots(input, range.startMinute).length;
}

function getRemainingRange(input: RotaInput): MinuteRange {
  const endMinute = getMatchMinutes(input);
  return { startMinute: Math.min(input.replan?.fromMinute ?? 0, endMinute), endMinute };
}

function listWindows(input: RotaInput): MinuteRange[] {
  return input.players.flatMap((player) => player.availability ?? []);
}

/** Returns the minutes at which a slot opens or closes or a player leaves, none of which can wait for a change. */
function listForcedMinutes(input: RotaInput): number[] {
  const slotWindows = [...(input.closedSlots ?? []), ...(input.extraSlots ?? [])];
  return [
    ...slotWindows.flatMap((window) => [window.startMinute, window.endMinute]),
    ...listWindows(input).map((window) => window.endMinute),
  ];
}

function splitRange(range: MinuteRange, minutes: readonly number[]): MinuteRange[] {
  const innerMinutes = minutes.filter((minute) => containsMinute(range, minute));
  return splitAtMinutes([range.startMinute, ...innerMinutes, range.endMinute]);
}

/** Returns the whole match's change minutes: only the breaks if nobody is ever on the bench in the time that remains. */
export function getScheduledMinutes(input: RotaInput): number[] {
  const arrivalMinutes = listWindows(input).map((window) => window.startMinute);
  const ranges = splitRange(getRemainingRange(input), [...listForcedMinutes(input), ...arrivalMinutes]);
  return ranges.some((range) => getBenchSize(input, range) > 0) ? getChangeMinutes(input) : getBreakMinutes(input);
}

/** Splits `range` at each arrival that a short side is waiting for. Any other arrival joins from the next change. */
function splitAtNeededArrivals(input: RotaInput, range: MinuteRange): MinuteRange[] {
  if (getBenchSize(input, range) >= 0) return [range];
  const arrivalMinute = sortMinutes(listWindows(input).map((window) => window.startMinute)).find(
    (minute) => minute > range.startMinute && minute < range.endMinute,
  );
  if (arrivalMinute === undefined) return [range];
  return [
    { ...range, endMinute: arrivalMinute },
    ...splitAtNeededArrivals(input, { ...range, startMinute: arrivalMinute }),
  ];
}

/** Returns the slots that the players available throughout `range` fill. A short side leaves the most advanced empty. */
export function getFieldedSlots(input: RotaInput, range: MinuteRange): Slot[] {
  const availableCount = input.players.filter((player) => isAvailableThroughout(player, range)).length;
  return getOpenSlots(input, range.startMinute).slice(0, availableCount);
}

/** Returns who was on the pitch just before the first segment; nobody in a first plan. */
export function getLatestLineup({ replan }: RotaInput): readonly Assignment[] {
  if (!replan) return [];
  return replan.lineup.length > 0 ? replan.lineup : (replan.elapsedSegments.at(-1)?.assignments ?? []);
}

/** Stage 1: splits the time that remains into segments. */
export function buildSegments(input: RotaInput): Segment[] {
  const scheduledMinutes = getScheduledMinutes(input);
  const hasLineup = (input.replan?.lineup.length ?? 0) > 0;
  return splitRange(getRemainingRange(input), [...scheduledMinutes, ...listForcedMinutes(input)])
    .flatMap((range) => splitAtNeededArrivals(input, range))
    .map((range, index) => ({
      ...range,
      minutes: getRangeMinutes(range),
      isContinuation: index === 0 ? hasLineup : !scheduledMinutes.includes(range.startMinute),
      isAvailable: listAvailability(input.players, range),
      slots: getFieldedSlots(input, range),
    }));
}
