import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text } from '@/components/ui';
import type { LineupChange } from '@/engine/rota/changes';
import type { GetPlayerName } from '@/engine/rota/types';
import { spacing } from '@/theme';

const MAX_FULL_ROW_COUNT = 3;
const MAX_DENSE_COUNT = 6;

interface ChangeRowsProps {
  change: LineupChange;
  getName: GetPlayerName;
  /** Limits the height: a large change has two pairs a row where the names fit, and a very large one is cut short. */
  isLimited?: boolean;
}

interface PlayerNameProps {
  direction: 'on' | 'off';
  name: string | null;
  isDense: boolean;
  lineCount: number;
}

function PlayerName({ direction, name, isDense, lineCount }: PlayerNameProps): ReactElement {
  const isOn = direction === 'on';
  return (
    <View style={[styles.name, isDense ? styles.denseName : styles.fullName]}>
      {name && <Icon icon={isOn ? ArrowUp : ArrowDown} size={isDense ? 14 : 18} colour={isOn ? 'success' : 'danger'} />}
      <Text
        aria-label={name ? `${name} ${direction}` : undefined}
        variant={isDense ? 'captionStrong' : 'heading'}
        numberOfLines={lineCount}
        isCompact
        style={styles.text}
      >
        {name}
      </Text>
    </View>
  );
}

export function ChangeRows({ change, getName, isLimited = false }: ChangeRowsProps): ReactElement {
  const isDense = isLimited && change.substitutions.length > MAX_FULL_ROW_COUNT;
  const hasOverflow = isLimited && change.substitutions.length > MAX_DENSE_COUNT;
  const substitutions = hasOverflow ? change.substitutions.slice(0, MAX_DENSE_COUNT - 1) : change.substitutions;
  const nameLayout = { isDense, lineCount: isLimited ? 1 : 2 };
  const keeperSubstitution = substitutions.find((item) => item.position === 'GK' && item.onPlayerId !== null);
  // Dense rows have no position badge, so a new keeper is named with the moves.
  const notes = [
    ...(isDense && keeperSubstitution?.onPlayerId ? [`${getName(keeperSubstitution.onPlayerId)} to GK`] : []),
    ...change.moves.map((move) => `${getName(move.playerId)} to ${move.toPosition}`),
  ];
  return (
    <View style={styles.rows}>
      {substitutions.map(({ onPlayerId, offPlayerId, position }) => (
        <View key={onPlayerId ?? offPlayerId} style={[styles.row, isDense ? styles.denseRow : styles.fullRow]}>
          <PlayerName direction="on" name={onPlayerId && getName(onPlayerId)} {...nameLayout} />
          <PlayerName direction="off" name={offPlayerId && getName(offPlayerId)} {...nameLayout} />
          {!isDense && (
            <View style={styles.badge}>
              <Badge label={position} tone={position} />
            </View>
          )}
        </View>
      ))}
      {hasOverflow && (
        <Text variant="captionStrong" colour="accent" isCompact style={[styles.row, styles.denseRow]}>
          {`+${change.substitutions.length - substitutions.length} more`}
        </Text>
      )}
      {notes.length > 0 && (
        <View style={[styles.row, styles.fullRow, styles.notes]}>
          <Icon icon={Shuffle} size={14} colour="textSecondary" />
          <Text
            variant="small"
            colour="textSecondary"
            numberOfLines={isLimited ? 1 : undefined}
            isCompact
            style={styles.text}
          >
            {notes.join(' · ')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fullRow: { width: '100%', gap: spacing.sm },
  denseRow: { minWidth: '50%', maxWidth: '100%', gap: spacing.xs, paddingRight: spacing.xs },
  name: { flexDirection: 'row', alignItems: 'center' },
  fullName: { flex: 1, gap: 6 },
  denseName: { flexShrink: 1, minWidth: 58, gap: spacing.xxs },
  text: { flexShrink: 1 },
  badge: { minWidth: 46 },
  notes: { paddingLeft: spacing.xxs },
});
