import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { formatChangeMinute } from '@/engine/share/planWording';
import { spacing } from '@/theme';
import type { RotaViewProps } from '../RotaViewProps';
import { ColumnHeading } from './ColumnHeading';
import { GridColumn } from './GridColumn';
import { CELL_GAP, MIN_COLUMN_WIDTH, ROW_HEIGHT } from './gridLayout';

/** The first paint draws about this many cells, and always a screen's width; the other columns follow on scrolling. */
const INITIAL_CELL_COUNT = 160;
const MIN_INITIAL_COLUMN_COUNT = 6;

interface RotaGridProps extends RotaViewProps {
  /** How far the grid's top has scrolled above the top of the screen; negative while it is in view. */
  hiddenHeight: DerivedValue<number>;
}

export function RotaGrid({ plan, summary, getName, selectedCell, actions, hiddenHeight }: RotaGridProps): ReactElement {
  const [listWidth, setListWidth] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, Math.floor(listWidth / plan.segments.length));
  const maxHeadingOffset = (plan.players.length - 1) * ROW_HEIGHT;
  const headingOffset = useDerivedValue(() => Math.min(Math.max(hiddenHeight.get(), 0), maxHeadingOffset));

  return (
    <View style={styles.grid}>
      <View style={styles.names}>
        <ColumnHeading offset={headingOffset} />
        {plan.players.map(({ id, number }) => (
          <View key={id} style={styles.row}>
            <Text variant="figureSmall" colour="textSecondary" align="right" isCompact style={styles.number}>
              {number}
            </Text>
            <Text
              variant="captionStrong"
              colour={id === selectedCell?.playerId ? 'accent' : 'text'}
              numberOfLines={1}
              isCompact
              style={styles.name}
            >
              {getName(id)}
            </Text>
          </View>
        ))}
      </View>
      <FlatList
        horizontal
        data={plan.segments}
        extraData={selectedCell}
        keyExtractor={(segment) => String(segment.startMinute)}
        getItemLayout={(_segments, index) => ({ index, length: columnWidth, offset: columnWidth * index })}
        initialNumToRender={Math.max(MIN_INITIAL_COLUMN_COUNT, Math.floor(INITIAL_CELL_COUNT / plan.players.length))}
        maxToRenderPerBatch={2}
        windowSize={3}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
        style={styles.list}
        renderItem={({ item: segment, index }) => (
          <GridColumn
            segment={segment}
            segmentIndex={index}
            selectedPlayerId={selectedCell?.segmentIndex === index ? selectedCell.playerId : null}
            actions={actions}
            heading={formatChangeMinute(plan.fixture, segment.startMinute)}
            headingOffset={headingOffset}
            width={columnWidth}
            players={plan.input.players}
            getName={getName}
          />
        )}
      />
      <View style={styles.totals}>
        <ColumnHeading offset={headingOffset}>
          <Text variant="label" colour="textSecondary" align="right" isCompact>
            Min
          </Text>
        </ColumnHeading>
        {summary.players.map(({ playerId, minutes }) => (
          <View key={playerId} accessible aria-label={`${getName(playerId)} plays ${minutes} min`} style={styles.row}>
            <Text
              variant="figure"
              colour={summary.underHalfPlayerIds.includes(playerId) ? 'warning' : 'text'}
              align="right"
              isCompact
              style={styles.total}
            >
              {minutes}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  names: { minWidth: 76, maxWidth: '30%' },
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT, paddingBottom: CELL_GAP },
  number: { minWidth: 16, marginRight: 6 },
  name: { flexShrink: 1, marginRight: spacing.sm },
  list: { flex: 1 },
  totals: { minWidth: 36 },
  total: { flexGrow: 1, paddingLeft: spacing.xs },
});
