import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '@/store/core/hooks';
import { ROW_HEIGHT } from './gridLayout';

/** A finger that moves sooner than this scrolls the grid instead. */
export const HOLD_DURATION_MS = 220;

export interface RowDrag {
  fromRowIndex: number;
  toRowIndex: number;
}

interface ColumnDragOptions {
  rowCount: number;
  isEnabled: boolean;
  canDragRow(rowIndex: number): boolean;
  onDrop(drag: RowDrag): void;
}

interface ColumnDrag {
  gesture: PanGesture;
  /** Null while nothing is held. */
  drag: RowDrag | null;
  /** The finger's distance from the top of the first row. */
  pointerY: SharedValue<number>;
}

/** Tracks a hold-and-drag between the rows of one column. Only players of the same column can swap. */
export function useColumnDrag({ rowCount, isEnabled, canDragRow, onDrop }: ColumnDragOptions): ColumnDrag {
  const { haptics } = useServices();
  const [drag, setDrag] = useState<RowDrag | null>(null);
  // A quick release can arrive before React has rendered the latest move.
  const dragRef = useRef<RowDrag | null>(null);
  const pointerY = useSharedValue(0);

  function getRowIndex(y: number): number {
    return clamp(Math.floor(y / ROW_HEIGHT), 0, rowCount - 1);
  }

  function updateDrag(nextDrag: RowDrag | null): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
    if (nextDrag) haptics.play('selection');
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    // The callbacks use React state and a ref, which must not be copied to the UI runtime as a worklet's closure.
    disableReanimated: true,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: ({ y }) => {
      const rowIndex = getRowIndex(y);
      pointerY.set(y);
      if (canDragRow(rowIndex)) updateDrag({ fromRowIndex: rowIndex, toRowIndex: rowIndex });
    },
    onUpdate: ({ y }) => {
      const toRowIndex = getRowIndex(y);
      pointerY.set(clamp(y, ROW_HEIGHT / 2, (rowCount - 0.5) * ROW_HEIGHT));
      if (dragRef.current && dragRef.current.toRowIndex !== toRowIndex) updateDrag({ ...dragRef.current, toRowIndex });
    },
    onDeactivate: ({ canceled }) => {
      if (dragRef.current && !canceled) onDrop(dragRef.current);
      updateDrag(null);
    },
  });

  return { gesture, drag, pointerY };
}
