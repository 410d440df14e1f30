import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { ProgressBar, Text, Touchable } from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getCreditedMinutes } from '@/engine/match/record/MatchRecord';
import { describePlanDifference, describeRole } from '@/engine/match/record/minutesText';
import { spacing } from '@/theme';
import type { Fixture } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { PlayerMatch } from '@/types/record';

interface MinutesRowProps {
  player: Player;
  playerMatch: PlayerMatch;
  fixture: Fixture;
  /** Null when the match had no plan. */
  plannedMinutes: number | null;
  onPress(): void;
}

export function MinutesRow({ player, playerMatch, fixture, plannedMinutes, onPress }: MinutesRowProps): ReactElement {
  const { minutesPlayed } = playerMatch;
  const matchMinutes = getMatchMinutes(fixture);
  const role = describeRole(playerMatch, getCreditedMinutes(fixture));
  const planDifference = plannedMinutes === null ? '' : describePlanDifference(minutesPlayed, plannedMinutes);
  const isUnderPlan = plannedMinutes !== null && minutesPlayed < plannedMinutes;
  return (
    <Touchable
      feedback="dim"
      aria-label={[player.name, `${minutesPlayed} min`, planDifference, role].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <PlayerAvatar player={player} />
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {player.name}
          </Text>
          <Text variant="caption" colour={isUnderPlan ? 'warning' : 'textSecondary'}>
            {planDifference}
          </Text>
        </View>
        <ProgressBar
          fraction={minutesPlayed / matchMinutes}
          markerFraction={plannedMinutes === null ? undefined : plannedMinutes / matchMinutes}
        />
        {role ? (
          <Text variant="small" colour="textSecondary">
            {role}
          </Text>
        ) : null}
      </View>
      <Text variant="figureLarge" align="right" isCompact style={styles.minutes}>
        {`${minutesPlayed}′`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 6 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  minutes: { minWidth: 38 },
});
