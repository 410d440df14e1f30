import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { isAvailableThroughout } from '@/engine/rota/availability';
import { findAssignment } from '@/engine/rota/changes';
import type { GetPlayerName, RotaPlayer } from '@/engine/rota/types';
import { createStylesHook, radius } from '@/theme';
import type { PlannedSegment } from '@/types/rota';
import { canSwap, pressPlayer, type SwappableSegment } from '../useSwapActions';
import { ColumnHeading } from './ColumnHeading';
import { GridCell, type CellContent } from './GridCell';
import { ROW_HEIGHT } from './gridLayout';
import { useColumnDrag, type RowDrag } from './useColumnDrag';

interface GridColumnProps extends SwappableSegment {
  heading: string;
  headingOffset: DerivedValue<number>;
  width: number;
  players: readonly RotaPlayer[];
  getName: GetPlayerName;
}

function getCellContent(segment: PlannedSegment, player: RotaPlayer): CellContent {
  const position = findAssignment(segment.assignments, player.id)?.slotPosition;
  return position ?? (isAvailableThroughout(player, segment) ? 'bench' : 'away');
}

function DraggedCell({ content, pointerY }: { content: CellContent; pointerY: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pointerY.get() - ROW_HEIGHT / 2 }] }));
  return (
    <Animated.View aria-hidden style={[styles.draggedCell, followStyle]}>
      <GridCell content={content} label="" isSelected />
    </Animated.View>
  );
}

export const GridColumn = memo(function GridColumn(props: GridColumnProps): ReactElement {
  const { segment, segmentIndex, selectedPlayerId, actions, players, getName } = props;
  const contents = players.map((player) => getCellContent(segment, player));

  function dropPlayer({ fromRowIndex, toRowIndex }: RowDrag): void {
    const playerIds = [players[fromRowIndex].id, players[toRowIndex].id] as const;
    // A slow tap also arrives here, because holding a cell starts a drag.
    if (fromRowIndex === toRowIndex) pressPlayer(props, playerIds[0]);
    else if (contents[toRowIndex] !== 'away' && canSwap(segment, playerIds))
      actions?.swapPlayers({ segmentIndex, playerIds });
  }

  const { gesture, drag, pointerY } = useColumnDrag({
    rowCount: players.length,
    isEnabled: actions !== null,
    canDragRow: (rowIndex) => contents[rowIndex] !== 'away',
    onDrop: dropPlayer,
  });

  return (
    <View style={{ width: props.width }}>
      <ColumnHeading offset={props.headingOffset}>
        <Text
          variant="figureSmall"
          colour={selectedPlayerId === null && drag === null ? 'textSecondary' : 'accent'}
          isCompact
        >
          {props.heading}
        </Text>
      </ColumnHeading>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="rota-column">
          {players.map(({ id }, rowIndex) => (
            <GridCell
              key={id}
              content={contents[rowIndex]}
              label={`${getName(id)}, minute ${segment.startMinute}`}
              isSelected={drag ? rowIndex === drag.toRowIndex : id === selectedPlayerId}
              onPress={actions && contents[rowIndex] !== 'away' ? () => pressPlayer(props, id) : undefined}
            />
          ))}
          {drag && <DraggedCell content={contents[drag.fromRowIndex]} pointerY={pointerY} />}
        </View>
      </GestureDetector>
    </View>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  draggedCell: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    borderRadius: radius.sm,
    backgroundColor: colours.background,
    boxShadow: `0 4px 12px ${colours.scrim}`,
  },
}));
