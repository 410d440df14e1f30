import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { getScore } from '@/engine/match/liveEvents';
import { getPhaseName } from '@/engine/match/matchText';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { createStylesHook, spacing } from '@/theme';
import { ClockText } from './MatchTime';

/** Returns to the live match from any tab, whichever team is active. */
export function LiveMatchBar(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const match = useAppStore(matchStore, (state) => state.match);
  if (!match) return null;

  const { state, fixture, team } = match;
  const { ourScore, theirScore } = getScore(state);
  return (
    <Touchable
      aria-label={`Return to the live match against ${fixture.opponent}, ${ourScore}–${theirScore}`}
      feedback="dim"
      onPress={() => navigation.navigate('LiveMatch', { fixtureId: fixture.id })}
      style={styles.bar}
    >
      <Badge label="LIVE" tone="danger" />
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={1} isCompact>
          {`${ourScore}–${theirScore} v ${fixture.opponent}`}
        </Text>
        <Text variant="small" colour="textSecondary" numberOfLines={1} isCompact>
          {`${getPhaseName(state)} · ${team.name}`}
        </Text>
      </View>
      <ClockText state={state} variant="figureLarge" />
      <Icon icon={ChevronRight} colour="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 2,
    borderTopColor: colours.accent,
    backgroundColor: colours.raised,
  },
  titles: { flex: 1 },
}));
