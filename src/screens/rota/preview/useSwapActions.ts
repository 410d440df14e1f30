import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { showErrorToast } from '@/components/hooks/useAction';
import { hideToast, showToast } from '@/components/ui';
import { findAssignment } from '@/engine/rota/changes';
import type { GetPlayerName } from '@/engine/rota/types';
import { describeViolation } from '@/engine/rota/wording';
import { useAppStore, useServices } from '@/store/core/hooks';
import { rotaStore, type PlayerSwap } from '@/store/rota/rotaStore';
import type { PlannedSegment } from '@/types/rota';

export interface Cell {
  segmentIndex: number;
  playerId: string;
}

/** Keeps its identity between swaps, so that only the grid column that changed is drawn again. */
export interface SwapActions {
  selectCell(cell: Cell | null): void;
  swapPlayers(swap: PlayerSwap): void;
  undoSwap(): void;
}

/** Two players can swap when they differ and at least one of them is on the pitch. */
export function canSwap({ assignments }: PlannedSegment, playerIds: PlayerSwap['playerIds']): boolean {
  return playerIds[0] !== playerIds[1] && playerIds.some((playerId) => findAssignment(assignments, playerId));
}

export interface SwappableSegment {
  segment: PlannedSegment;
  segmentIndex: number;
  /** Null unless the selected cell is in this segment. */
  selectedPlayerId: string | null;
  /** Null for a rota that is read-only. */
  actions: SwapActions | null;
}

/** The first tap selects a player; the second swaps them with another, or else moves or clears the selection. */
export function pressPlayer(
  { segment, segmentIndex, selectedPlayerId, actions }: SwappableSegment,
  playerId: string,
): void {
  if (selectedPlayerId !== null && canSwap(segment, [selectedPlayerId, playerId])) {
    actions?.swapPlayers({ segmentIndex, playerIds: [selectedPlayerId, playerId] });
  } else {
    actions?.selectCell(playerId === selectedPlayerId ? null : { segmentIndex, playerId });
  }
}

export function useSwapActions(getName: GetPlayerName): { selectedCell: Cell | null; actions: SwapActions } {
  const { haptics } = useServices();
  const saveSwap = useAppStore(rotaStore, (state) => state.swapPlayers);
  const saveUndo = useAppStore(rotaStore, (state) => state.undoSwap);
  const [selectedCell, selectCell] = useState<Cell | null>(null);
  const isSavingRef = useRef(false);

  // The toast's Undo must not follow the coach to another screen.
  useFocusEffect(useCallback(() => hideToast, []));

  const undoSwap = useCallback(() => {
    selectCell(null);
    hideToast();
    saveUndo().catch(showErrorToast);
  }, [saveUndo]);

  const swapPlayers = useCallback(
    async (swap: PlayerSwap) => {
      // The selection lasts until the swap is saved, and a tap meanwhile would swap the same player again.
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      try {
        const [violation] = await saveSwap(swap);
        selectCell(null);
        haptics.play('selection');
        const [firstName, secondName] = swap.playerIds.map((playerId) => getName(playerId));
        showToast({
          tone: violation ? 'warning' : 'success',
          message: violation
            ? `Swapped. ${describeViolation(violation, getName)}`
            : `Swapped ${firstName} and ${secondName}`,
          action: { label: 'Undo', onPress: undoSwap },
        });
      } catch (error) {
        showErrorToast(error);
      } finally {
        isSavingRef.current = false;
      }
    },
    [saveSwap, undoSwap, haptics, getName],
  );

  return { selectedCell, actions: useMemo(() => ({ selectCell, swapPlayers, undoSwap }), [swapPlayers, undoSwap]) };
}
