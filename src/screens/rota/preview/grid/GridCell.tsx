import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, createStylesHook, MIN_TOUCH_SIZE, radius, useTheme } from '@/theme';
import type { Position } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';
import { CELL_GAP } from './gridLayout';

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
  const props = {
    'aria-label': `${label}: ${isOnPitch ? POSITION_LABELS[content] : content}`,
    style: [
      styles.cell,
      isOnPitch ? { backgroundColor: tints[content] } : styles[content],
      isSelected && styles.selected,
    ],
    children: (
      <Text
        variant={isOnPitch ? 'figureSmall' : 'small'}
        colour={isOnPitch ? content : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={isOnPitch ? COMPACT_MAX_FONT_SCALE : 1}
      >
        {content}
      </Text>
    ),
  };
  return onPress ? (
    <Touchable {...props} aria-selected={isSelected} onPress={onPress} />
  ) : (
    <View accessible {...props} />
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
  selected: { borderWidth: 2, borderColor: colours.text },
}));
