import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';
import type { Player } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';

export function SquadRow({ player, onPress }: { player: Player; onPress(): void }): ReactElement {
  const numberLabels = player.number === null ? [] : [`number ${player.number}`];
  const label = [player.name, ...numberLabels, ...player.positions.map((position) => POSITION_LABELS[position])].join(
    ', ',
  );
  return (
    <Touchable aria-label={label} feedback="dim" onPress={onPress} style={styles.row}>
      <PlayerAvatar player={player} size={44} placeholder="initials" />
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {player.name}
        </Text>
        <View style={styles.positions}>
          {player.positions.map((position) => (
            <Badge key={position} label={position} tone={position} />
          ))}
          {player.positions.length === 0 && <Badge label="Anywhere" />}
          {player.notInGoal && <Badge label="Not in goal" />}
        </View>
      </View>
      <Text variant="figureLarge" isCompact>
        {player.number}
      </Text>
      <Icon icon={ChevronRight} colour="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: spacing.md,
    paddingRight: 12,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: spacing.xxs },
  positions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
