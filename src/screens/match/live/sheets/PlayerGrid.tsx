import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Section, Text, Touchable } from '@/components/ui';
import type { ShownMatch } from '@/store/match/matchStore';
import { createStylesHook, radius, spacing } from '@/theme';
import type { Player } from '@/types/player';
import { getPlayerPosition, getStatusText } from '../matchPlayers';

interface PlayerGridProps {
  match: ShownMatch;
  title: string;
  players: readonly Player[];
  isHighlighted?: boolean;
  onSelect(playerId: string): void;
}

/** Large targets for a thumb. Renders nothing without players. */
export function PlayerGrid({ match, title, players, isHighlighted, onSelect }: PlayerGridProps): ReactElement | null {
  const styles = useStyles();
  const isSingleColumn = useWindowDimensions().fontScale > 1.4 || isHighlighted;
  if (players.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.grid}>
        {players.map((player) => {
          const position = getPlayerPosition(match, player.id);
          return (
            <View key={player.id} style={[styles.cell, isSingleColumn && styles.wideCell]}>
              <Touchable
                aria-label={player.name}
                onPress={() => onSelect(player.id)}
                style={[styles.player, isHighlighted && styles.highlightedPlayer]}
              >
                <PlayerAvatar player={player} />
                <View style={styles.text}>
                  <Text variant="bodyStrong" numberOfLines={1}>
                    {match.getName(player.id)}
                  </Text>
                  <Text variant="small" colour="textSecondary" numberOfLines={1}>
                    {position && <Text variant="smallStrong" colour={position}>{`${position}  `}</Text>}
                    {getStatusText(match, player.id)}
                  </Text>
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook(({ colours, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '50%', padding: 3 },
  wideCell: { width: '100%' },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  highlightedPlayer: { borderWidth: 1.5, borderColor: colours.accent, backgroundColor: tints.accent },
  text: { flex: 1 },
}));
