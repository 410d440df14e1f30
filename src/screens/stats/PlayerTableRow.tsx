import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text, Touchable } from '@/components/ui';
import { STAT_COLUMNS, type PlayerStats, type StatsOrder } from '@/engine/stats/playerStats';
import { createFigureStyle, createStylesHook, spacing } from '@/theme';
import { useTableMetrics } from './useTableMetrics';

interface PlayerTableRowProps {
  row: PlayerStats;
  shortName: string;
  sortKey: StatsOrder['key'];
  /** Holds the name in view while the figures scroll. */
  fixedStyle: ComponentProps<typeof Animated.View>['style'];
  onPress(): void;
}

/** Leaves out the zeros, which would make most of what a screen reader says. */
function describeRow(row: PlayerStats): string {
  const figures = STAT_COLUMNS.filter(({ figure }) => row[figure] > 0).map(
    ({ figure, label }) => `${label} ${row[figure]}`,
  );
  return [row.player.name, ...(row.player.archived ? ['archived'] : []), ...figures].join(', ');
}

export function PlayerTableRow({ row, shortName, sortKey, fixedStyle, onPress }: PlayerTableRowProps): ReactElement {
  const styles = useStyles();
  const { nameWidth, figureWidth } = useTableMetrics();
  return (
    <Touchable
      aria-label={describeRow(row)}
      feedback="dim"
      needsOffscreenAlphaCompositing
      onPress={onPress}
      style={styles.row}
    >
      <Animated.View style={[styles.nameCell, { width: nameWidth }, fixedStyle]}>
        <Text variant="captionStrong" numberOfLines={row.player.archived || !shortName.includes(' ') ? 1 : 2} isCompact>
          {shortName}
        </Text>
        {row.player.archived && (
          <Text variant="small" colour="textSecondary" numberOfLines={1} isCompact>
            Archived
          </Text>
        )}
      </Animated.View>
      {STAT_COLUMNS.map(({ figure }) => (
        <View key={figure} style={[styles.figureCell, figure === sortKey && styles.sortedCell, { width: figureWidth }]}>
          <Text
            variant="figureSmall"
            colour={figure === sortKey ? 'accent' : row[figure] === 0 ? 'textSecondary' : 'text'}
            isCompact
            style={styles.figure}
          >
            {row[figure]}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours, tints }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.border },
  nameCell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: spacing.xxs,
    borderRightWidth: 1,
    borderRightColor: colours.border,
    backgroundColor: colours.card,
  },
  figureCell: { alignItems: 'center', justifyContent: 'center' },
  sortedCell: { backgroundColor: tints.accent },
  figure: createFigureStyle(17, 22),
}));
