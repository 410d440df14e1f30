import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Badge, Card, FigureTile, FigureTileRow, Text } from '@/components/ui';
import type { PlayerFigures } from '@/engine/stats/playerStats';
import { createStylesHook, radius, spacing } from '@/theme';
import type { Player } from '@/types/player';

const AVATAR_SIZE = 72;

export function PlayerHeaderCard({ player, figures }: { player: Player; figures: PlayerFigures }): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="raised">
      <View style={styles.identity}>
        <View>
          <PlayerAvatar player={player} size={AVATAR_SIZE} placeholder="initials" />
          {player.number !== null && (
            <View accessible aria-label={`Shirt number ${player.number}`} style={styles.number}>
              <Text variant="figureSmall" colour="onFill" isCompact>
                {player.number}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.details}>
          <Text role="heading" variant="title" isCompact>
            {player.name}
          </Text>
          <View style={styles.badges}>
            {player.archived && <Badge label="Archived" tone="warning" />}
            {player.positions.map((position) => (
              <Badge key={position} label={position} tone={position} />
            ))}
            {player.positions.length === 0 && <Badge label="Any position" />}
            {player.notInGoal && <Badge label="Not in goal" />}
          </View>
          <Text variant="caption" colour="textSecondary">
            Ability {player.ability} of 5
          </Text>
        </View>
      </View>
      <FigureTileRow>
        <FigureTile label="Played" value={figures.appearances} />
        <FigureTile label="Minutes" value={figures.minutes} />
        <FigureTile label="Goals" value={figures.goals} />
      </FigureTileRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  number: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.accent,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  details: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
