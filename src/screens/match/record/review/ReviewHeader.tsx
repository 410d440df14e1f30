import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Text } from '@/components/ui';
import type { Player } from '@/types/player';

interface ReviewHeaderProps {
  player: Player;
  /** What the player did, such as "35 min · 2 goals". */
  summary: string;
  isAwarded: boolean;
  trailing: ReactNode;
}

export function ReviewHeader({ player, summary, isAwarded, trailing }: ReviewHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <PlayerAvatar player={player} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {player.name}
        </Text>
        <Text variant="caption" colour="textSecondary">
          {summary}
        </Text>
        {isAwarded && (
          <Text variant="captionStrong" colour="warning">
            Player of the match
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
