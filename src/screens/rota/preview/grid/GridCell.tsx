import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { createStylesHook, MIN_TOUCH_SIZE, radius, TEXT_STYLES, useTheme } from '@/theme';
import type { Position } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';
import { CELL_GAP } from './gridLayout';
import { HOLD_DURATION_MS } from './useColumnDrag';

/** `away` is the time before a late arrival. */
export type CellContent = Position | 'bench' | 'away';

interface GridCellProps {
  content: CellContent;
  /** Names the player and the time for screen readers. */
  label: string;
  isSelected: boolean;
  /** Omitted for a cell that cannot be swapped. */
  onPress?(): void;
}

export function GridCell({ content, label, isSelected, onPress }: GridCellProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const isOnPitch = content !== 'bench' && content !== 'away';
  const fullLabel = `${label}: ${isOnPitch ? POSITION_LABELS[content] : content}`;
  const style = [
    styles.cell,
    isOnPitch ? { backgroundColor: tints[content] } : styles[content],
    isSelected && styles.selected,
  ];
  const text = (
    <Text
      variant="figureSmall"
      colour={isOnPitch ? content : 'textSecondary'}
      isCompact
      style={!isOnPitch && styles.restText}
    >
      {content}
    </Text>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={fullLabel} style={style}>
        {text}
      </View>
    );
  }
  // A hold belongs to the column's drag. Taking it as a long press keeps its release from also counting as a tap.
  return (
    <Touchable
      aria-label={fullLabel}
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={noop}
      delayLongPress={HOLD_DURATION_MS}
      style={style}
    >
      {text}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  cell: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: CELL_GAP,
    marginBottom: CELL_GAP,
    borderRadius: radius.sm,
  },
  bench: { borderWidth: 1, borderColor: colours.border },
  away: { borderWidth: 1, borderColor: colours.border, borderStyle: 'dashed' },
  restText: { fontSize: TEXT_STYLES.caption.fontSize },
  selected: { borderWidth: 2, borderColor: colours.text },
}));
