import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text } from '@/components/ui';
import type { LineupChange, Substitution } from '@/engine/rota/changes';
import type { GetPlayerName } from '@/engine/rota/types';
import { spacing } from '@/theme';

const MAX_LARGE_ROW_COUNT = 3;
const MAX_SMALL_ROW_COUNT = 4;

interface ChangeRowsProps {
  change: LineupChange;
  getName: GetPlayerName;
  /** Limits the height: a large change gets smaller rows, and a very large one lists its names without pairing them. */
  isLimited?: boolean;
}

interface NamesProps {
  direction: 'on' | 'off';
  text: string | null;
  isSmall: boolean;
  lineCount?: number;
}

function Names({ direction, text, isSmall, lineCount }: NamesProps): ReactElement {
  const isOn = direction === 'on';
  return (
    <View style={styles.names}>
      {text ? (
        <>
          <Icon icon={isOn ? ArrowUp : ArrowDown} size={18} colour={isOn ? 'success' : 'danger'} />
          <Text
            aria-label={`${text} ${direction}`}
            variant={isSmall ? 'captionStrong' : 'heading'}
            numberOfLines={lineCount}
            isCompact
            style={styles.text}
          >
            {text}
          </Text>
        </>
      ) : null}
    </View>
  );
}

function SubstitutionRows({ change: { substitutions }, getName, isLimited }: ChangeRowsProps): ReactElement {
  const isSmall = Boolean(isLimited) && substitutions.length > MAX_LARGE_ROW_COUNT;
  const layout = { isSmall, lineCount: isLimited ? 1 : 2 };
  return (
    <View style={!isSmall && styles.largeRows}>
      {substitutions.map(({ onPlayerId, offPlayerId, position }) => (
        <View key={onPlayerId ?? offPlayerId} style={styles.row}>
          <Names direction="on" text={onPlayerId && getName(onPlayerId)} {...layout} />
          <Names direction="off" text={offPlayerId && getName(offPlayerId)} {...layout} />
          <View style={styles.position}>
            {isSmall ? (
              <Text variant="smallStrong" colour={position} align="right" isCompact>
                {position}
              </Text>
            ) : (
              <Badge label={position} tone={position} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function SubstitutionLists({ change: { substitutions }, getName }: ChangeRowsProps): ReactElement {
  const getOnName = ({ onPlayerId, position }: Substitution) =>
    onPlayerId && `${getName(onPlayerId)}${position === 'GK' ? ' (GK)' : ''}`;
  const onNames = compact(substitutions.map(getOnName));
  const offNames = compact(substitutions.map((substitution) => substitution.offPlayerId)).map(getName);
  return (
    <>
      <View style={styles.row}>
        <Names direction="on" text={onNames.join(', ')} isSmall />
      </View>
      <View style={styles.row}>
        <Names direction="off" text={offNames.join(', ')} isSmall />
      </View>
    </>
  );
}

function PositionMoves({ change: { substitutions, moves }, getName, isLimited }: ChangeRowsProps): ReactElement {
  const isFootnote = isLimited && substitutions.length > 0;
  return (
    <View style={[styles.row, styles.moves]}>
      <Icon icon={Shuffle} size={14} colour="textSecondary" />
      <Text
        variant={isFootnote ? 'small' : 'bodyStrong'}
        colour={isFootnote ? 'textSecondary' : 'text'}
        numberOfLines={isFootnote ? 1 : undefined}
        isCompact
        style={styles.text}
      >
        {moves.map((move) => `${getName(move.playerId)} to ${move.toPosition}`).join(' · ')}
      </Text>
    </View>
  );
}

export function ChangeRows(props: ChangeRowsProps): ReactElement {
  const { substitutions, moves } = props.change;
  const hasTooManyRows = props.isLimited && substitutions.length > MAX_SMALL_ROW_COUNT;
  return (
    <View style={styles.change}>
      {hasTooManyRows ? <SubstitutionLists {...props} /> : <SubstitutionRows {...props} />}
      {moves.length > 0 && <PositionMoves {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: 1 },
  largeRows: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  position: { minWidth: 46 },
  moves: { paddingLeft: spacing.xxs },
});
