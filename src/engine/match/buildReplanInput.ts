import { isEqual } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { containsMinute } from '@/engine/rota/availability';
import { splitAtMinutes } from '@/engine/rota/schedule';
import type { MinuteRange, RotaInput } from '@/engine/rota/types';
import { getSlotPosition, isPowerPlay, toAssignments } from './lineup';
import { getHalfEndMs, getMatchMinute, MINUTE_MS } from './matchClock';
import { getPlayedHalfMinutes } from './matchResult';
import type { HistoryEntry, MatchState } from './MatchState';
import { canRevertBreakChange } from './plannedChanges';

type ElapsedRange = MinuteRange & Omit<HistoryEntry, 'minute'>;

/** Splits the credited time at each real change and at the plan's boundaries, so a followed plan is returned as it was. */
function listElapsedRanges(state: MatchState): ElapsedRange[] {
  const { halfLength, segmentsByVersion } = state.setup;
  const playedRanges = getPlayedHalfMinutes(state).map((minuteCount, halfIndex) => ({
    startMinute: halfIndex * halfLength,
    endMinute: halfIndex * halfLength + minuteCount,
  }));
  const changedEntries = state.history.filter((entry, index, history) => !isSameEntry(entry, history[index - 1]));
  const boundaries = [
    ...playedRanges.flatMap((range) => [range.startMinute, range.endMinute]),
    ...segmentsByVersion[state.planVersion].map((segment) => segment.startMinute),
    ...changedEntries.map((entry) => entry.minute),
  ];
  return splitAtMinutes(boundaries)
    .filter(({ startMinute }) => playedRanges.some((range) => containsMinute(range, startMinute)))
    .map((range) => {
      const [{ lineup, statuses }] = changedEntries.filter((entry) => entry.minute <= range.startMinute).slice(-1);
      return { ...range, lineup, statuses };
    });
}

function isSameEntry(entry: HistoryEntry, other: HistoryEntry | undefined): boolean {
  return isEqual(entry.lineup, other?.lineup) && isEqual(entry.statuses, other?.statuses);
}

function mergeAdjacentRanges(ranges: readonly MinuteRange[]): MinuteRange[] {
  const mergedRanges: { startMinute: number; endMinute: number }[] = [];
  for (const { startMinute, endMinute } of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && previous.endMinute === startMinute) previous.endMinute = endMinute;
    else if (startMinute < endMinute) mergedRanges.push({ startMinute, endMinute });
  }
  return mergedRanges;
}

/** Returns the first minute from which the player can play again; `matchMinutes` if they cannot. */
function getReturnMinute(state: MatchState, playerId: string, matchMinutes: number): number {
  if (state.statuses[playerId] === 'available') return getMatchMinute(state);
  const dueMs = state.timers.find((timer) => timer.playerId === playerId)?.dueMs ?? Infinity;
  return Math.min(Math.ceil(dueMs / MINUTE_MS), matchMinutes);
}

/** Adds the match so far to `baseInput`, whose `players` must include everyone who is present. */
export function buildReplanInput(baseInput: RotaInput, state: MatchState): RotaInput {
  const { setup } = state;
  const fromMinute = getMatchMinute(state);
  const endMinute = getMatchMinutes(setup);
  const elapsedRanges = listElapsedRanges(state);
  const extraSlotIndex = setup.slotPositions.length;
  const extraSlot = { slotIndex: extraSlotIndex, position: getSlotPosition(setup, extraSlotIndex) };
  // In added time and during a break, the next change is the break's own, so the lineup is free from `fromMinute`.
  const isLineupFree = state.clockMs >= getHalfEndMs(state) || canRevertBreakChange(state);

  return {
    ...baseInput,
    players: baseInput.players
      .filter((player) => player.id in state.statuses)
      .map((player) => ({
        ...player,
        availability: mergeAdjacentRanges([
          ...elapsedRanges.filter((range) => range.statuses[player.id] === 'available'),
          { startMinute: getReturnMinute(state, player.id, endMinute), endMinute },
        ]),
      })),
    closedSlots: state.closedSlots.map(({ slotIndex, playerId }) => ({
      slotIndex,
      startMinute: fromMinute,
      endMinute: getReturnMinute(state, playerId, endMinute),
    })),
    extraSlots: isPowerPlay(state) ? [{ ...extraSlot, startMinute: fromMinute, endMinute }] : [],
    replan: {
      fromMinute,
      elapsedSegments: elapsedRanges.map((range) => ({
        startMinute: range.startMinute,
        endMinute: range.endMinute,
        assignments: toAssignments(setup, range.lineup),
      })),
      lineup: isLineupFree ? [] : toAssignments(setup, state.lineup),
    },
  };
}
