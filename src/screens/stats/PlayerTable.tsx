import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon, Text, Touchable } from '@/components/ui';
import { getShortNames } from '@/engine/squad/names';
import {
  getNextOrder,
  sortPlayerStats,
  STAT_COLUMNS,
  type PlayerStats,
  type StatsOrder,
} from '@/engine/stats/playerStats';
import { createStylesHook, radius, spacing } from '@/theme';
import { PlayerTableRow } from './PlayerTableRow';
import { useTableMetrics } from './useTableMetrics';

const DEFAULT_ORDER: StatsOrder = { key: 'minutes', isDescending: true };

interface SortButtonProps {
  sortKey: StatsOrder['key'];
  label: string;
  shortLabel: string;
  order: StatsOrder;
  onChange(order: StatsOrder): void;
}

function SortButton({ sortKey, label, shortLabel, order, onChange }: SortButtonProps): ReactElement {
  const styles = useStyles();
  const { nameWidth, figureWidth, headerHeight } = useTableMetrics();
  const isName = sortKey === 'name';
  const isActive = order.key === sortKey;
  const direction = order.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={isActive ? `Sorted by ${label.toLowerCase()}, ${direction}` : `Sort by ${label.toLowerCase()}`}
      feedback="dim"
      onPress={() => onChange(getNextOrder(order, sortKey))}
      style={[
        styles.sortButton,
        isName && styles.nameButton,
        { width: isName ? nameWidth : figureWidth, height: headerHeight },
      ]}
    >
      <Text
        variant={isName ? 'label' : 'smallStrong'}
        colour={isActive ? 'accent' : 'textSecondary'}
        align="center"
        isCompact
        style={styles.sortLabel}
      >
        {shortLabel}
      </Text>
      {isActive && (
        <View style={styles.sortArrow}>
          <Icon icon={order.isDescending ? ChevronDown : ChevronUp} size={12} colour="accent" />
        </View>
      )}
    </Touchable>
  );
}

interface PlayerTableProps {
  rows: readonly PlayerStats[];
  onOpenPlayer(playerId: string): void;
}

/** The whole table scrolls sideways, and each name moves the other way by the same distance, so it appears fixed. */
export function PlayerTable({ rows, onOpenPlayer }: PlayerTableProps): ReactElement {
  const styles = useStyles();
  const { nameWidth } = useTableMetrics();
  const [order, setOrder] = useState(DEFAULT_ORDER);
  const sortedRows = useMemo(() => sortPlayerStats(rows, order), [rows, order]);
  const shortNames = useMemo(() => getShortNames(rows.map((row) => row.player)), [rows]);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const fixedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  return (
    <View style={styles.table}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        persistentScrollbar
        onScroll={handleScroll}
        scrollEventThrottle={1}
      >
        <View>
          <View style={[styles.header, { paddingLeft: nameWidth }]}>
            {STAT_COLUMNS.map(({ figure, label, shortLabel }) => (
              <SortButton
                key={figure}
                sortKey={figure}
                label={label}
                shortLabel={shortLabel}
                order={order}
                onChange={setOrder}
              />
            ))}
          </View>
          <FlatList
            data={sortedRows}
            keyExtractor={(row) => row.player.id}
            initialNumToRender={14}
            showsVerticalScrollIndicator={false}
            style={styles.list}
            renderItem={({ item }) => (
              <PlayerTableRow
                row={item}
                shortName={shortNames.get(item.player.id) ?? item.player.name}
                sortKey={order.key}
                fixedStyle={fixedStyle}
                onPress={() => onOpenPlayer(item.player.id)}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
      <View style={styles.corner}>
        <SortButton sortKey="name" label="Name" shortLabel="Player" order={order} onChange={setOrder} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  table: { flex: 1, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colours.card },
  header: { flexDirection: 'row', paddingRight: spacing.xs },
  list: { flex: 1 },
  corner: { position: 'absolute', top: 0, left: 0, backgroundColor: colours.card },
  sortButton: { alignItems: 'center', justifyContent: 'center' },
  nameButton: { alignItems: 'flex-start', paddingLeft: 10, borderRightWidth: 1, borderRightColor: colours.border },
  sortLabel: { lineHeight: 14 },
  sortArrow: { position: 'absolute', right: 0, bottom: 0, left: 0, alignItems: 'center' },
}));
