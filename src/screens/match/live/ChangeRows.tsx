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
import { useIsNarrow } from './useIsNarrow';

const MAX_LARGE_ROW_COUNT = 3;
const MAX_SMALL_ROW_COUNT = 4;
/** A list of more names takes a smaller size, to stay within two lines. */
const MAX_REGULAR_NAME_COUNT = 7;
/** Captures the first 13 characters of a word so long that it would take a line of the list to itself. */
const LONG_WORD_PATTERN = /(\S{13})\S{3,}/gu;

const DIRECTION_STYLES = {
  on: { icon: ArrowUp, colour: 'success' },
  off: { icon: ArrowDown, colour: 'danger' },
} as const;

interface ChangeRowsProps {
  change: LineupChange;
  getName: GetPlayerName;
  /** Limits the height: a large change gets smaller rows, and a very large one lists its names without pairing them. */
  isLimited?: boolean;
}

interface PlayerNameProps {
  direction: 'on' | 'off';
  name: string | null;
  isSmall: boolean;
  lineCount: number;
}

function PlayerName({ direction, name, isSmall, lineCount }: PlayerNameProps): ReactElement {
  if (!name) return <View style={styles.name} />;
  return (
    <View style={styles.name}>
      <Icon {...DIRECTION_STYLES[direction]} size={18} />
      <Text
        aria-label={`${name} ${direction}`}
        variant={isSmall ? 'captionStrong' : 'heading'}
        numberOfLines={lineCount}
        isCompact
        style={styles.text}
      >
        {name}
      </Text>
    </View>
  );
}

function SubstitutionRows({ change: { substitutions }, getName, isLimited }: ChangeRowsProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isSmall = substitutions.length > MAX_LARGE_ROW_COUNT || (isNarrow && !isLimited);
  const layout = { isSmall, lineCount: isLimited ? 1 : 2 };
  return (
    <View style={isLimited ? !isSmall && styles.largeRows : styles.unlimitedRows}>
      {substitutions.map(({ onPlayerId, offPlayerId, position }) => (
        <View key={onPlayerId ?? offPlayerId} style={styles.row}>
          <PlayerName direction="on" name={onPlayerId && getName(onPlayerId)} {...layout} />
          <PlayerName direction="off" name={offPlayerId && getName(offPlayerId)} {...layout} />
          <View style={isSmall ? styles.positionText : styles.positionBadge}>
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

function NameList({ direction, names }: { direction: 'on' | 'off'; names: readonly string[] }): ReactElement {
  const { icon, colour } = DIRECTION_STYLES[direction];
  return (
    <View style={styles.list}>
      <Icon icon={icon} size={18} colour={colour} />
      <Text
        aria-label={`${direction}: ${names.join(', ')}`}
        variant={names.length > MAX_REGULAR_NAME_COUNT ? 'smallStrong' : 'captionStrong'}
        colour={colour}
        isCompact
        style={styles.text}
      >
        {names.map((name) => name.replace(LONG_WORD_PATTERN, '$1…')).join(', ')}
      </Text>
    </View>
  );
}

function SubstitutionLists({ change: { substitutions }, getName }: ChangeRowsProps): ReactElement {
  const getOnName = ({ onPlayerId, position }: Substitution) =>
    onPlayerId && `${getName(onPlayerId)}${position === 'GK' ? ' (GK)' : ''}`;
  const offIds = compact(substitutions.map((substitution) => substitution.offPlayerId));
  return (
    <>
      <NameList direction="on" names={compact(substitutions.map(getOnName))} />
      <NameList direction="off" names={offIds.map(getName)} />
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
  list: { flexDirection: 'row', gap: spacing.xs },
  unlimitedRows: { gap: 6 },
  largeRows: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, minWidth: 0 },
  positionBadge: { minWidth: 46 },
  positionText: { minWidth: 28 },
  moves: { paddingLeft: spacing.xxs },
});
