import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePlayerSeason } from '@/components/hooks/usePlayerSeason';
import { StackScreen } from '@/components/StackScreen';
import { Button, EmptyState, ListCardItem, PendingState, screenStyles, Section, Text } from '@/components/ui';
import type { LedgerEntry } from '@/engine/fairness/ledger';
import { describeLedgerRules } from '@/engine/fairness/ledgerLabels';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import type { PlayerSeason } from '@/store/stats/playerSeasonStore';
import { teamStore } from '@/store/teamStore';
import { spacing } from '@/theme';
import { MatchShareRow } from './MatchShareRow';
import { MedianLegend } from './MedianLegend';
import { PlayerFairnessSummary } from './PlayerFairnessSummary';

function MatchList({ playerSeason, entry }: { playerSeason: PlayerSeason; entry: LedgerEntry }): ReactElement {
  const navigation = useNavigation();
  const { history, medianShare, season } = playerSeason;
  const keeperCredit = useAppStore(
    teamStore,
    ({ teams }) => teams.find(({ id }) => id === season.teamId)?.keeperCredit ?? 'full',
  );
  // The rows show real minutes, which compare with the median only while a minute in goal counts in full.
  const markerFraction = keeperCredit === 'full' ? medianShare : undefined;
  return (
    <FlatList
      data={history}
      keyExtractor={(match) => match.fixtureId}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <PlayerFairnessSummary entry={entry} medianShare={medianShare} season={season} />
          <Section title="Match by match" accessory={markerFraction !== undefined && <MedianLegend />} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={history.length}>
          <MatchShareRow
            match={item}
            medianShare={markerFraction}
            onPress={() => navigation.navigate('MatchRecord', { fixtureId: item.fixtureId })}
          />
        </ListCardItem>
      )}
      ListFooterComponent={
        <Text variant="caption" colour="textSecondary" style={styles.footer}>
          {describeLedgerRules(keeperCredit)}
        </Text>
      }
    />
  );
}

export function PlayerFairnessScreen({ route, navigation }: StackScreenProps<'PlayerFairness'>): ReactElement {
  const { playerId, seasonId } = route.params;
  const season = useAppStore(teamStore, ({ seasons }) => seasons.find(({ id }) => id === seasonId));
  const { playerSeason, ...loadResult } = usePlayerSeason(playerId, season);
  const entry = playerSeason?.ledgerEntry;
  return (
    <StackScreen
      title={playerSeason?.player.name ?? 'Playing time'}
      subtitle={playerSeason && `Playing time · ${playerSeason.season.name}`}
      isScrollable={!entry}
    >
      {!playerSeason && <PendingState {...loadResult} />}
      {playerSeason && !entry && (
        <EmptyState
          illustration="scales"
          title="No minutes yet"
          message="This player isn’t in any match record this season."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {entry && <MatchList playerSeason={playerSeason} entry={entry} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
