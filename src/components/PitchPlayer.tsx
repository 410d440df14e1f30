import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '@/engine/squad/names';
import { PITCH_COLOURS, radius } from '@/theme';
import type { Player, Position } from '@/types/player';
import { Text } from './ui';

export const PITCH_PLAYER_HEIGHT = 52;
export const SMALL_PITCH_PLAYER_HEIGHT = 44;

interface PitchPlayerProps {
  player: Pick<Player, 'name' | 'number'>;
  shortName: string;
  position: Position;
  /** Follows the name, such as the minutes played. */
  caption?: ReactNode;
  /** Overlaps the top right of the disc, such as an arrow or a card. */
  badge?: ReactNode;
  isSelected?: boolean;
  isSmall?: boolean;
}

/** A player's marker on the `Pitch`. */
export function PitchPlayer({
  player,
  shortName,
  position,
  caption,
  badge,
  isSelected,
  isSmall,
}: PitchPlayerProps): ReactElement {
  return (
    <View style={styles.marker}>
      <View
        style={[
          styles.disc,
          isSmall && styles.smallDisc,
          { backgroundColor: PITCH_COLOURS[position] },
          isSelected && styles.selectedDisc,
        ]}
      >
        <Text variant={isSmall ? 'figureSmall' : 'figure'} isCompact style={styles.number}>
          {player.number ?? getInitials(player.name, 2)}
        </Text>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      <View style={styles.labels}>
        <Text variant="smallStrong" numberOfLines={1} isCompact style={styles.name}>
          {shortName}
        </Text>
        {caption}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'stretch', alignItems: 'center' },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  smallDisc: { width: 28, height: 28 },
  selectedDisc: { borderWidth: 3, borderColor: PITCH_COLOURS.text },
  number: { color: PITCH_COLOURS.onMarker },
  badge: { position: 'absolute', top: -4, right: -10 },
  labels: { flexDirection: 'row', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1, color: PITCH_COLOURS.text },
});
