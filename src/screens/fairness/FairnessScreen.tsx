import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SeasonPicker, useSeasonChoice } from '@/components/SeasonPicker';
import { SeasonShareButton } from '@/components/SeasonShareButton';
import { TabScreen } from '@/components/TabScreen';
import { Button, EmptyState, ListCardItem, PendingState, screenStyles, Section, Text } from '@/components/ui';
import { describeLedgerRules } from '@/engine/fairness/ledgerLabels';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus } from '@/store/core/useLoadOnFocus';
import { fairnessStore, type SeasonFairness } from '@/store/fairness/fairnessStore';
import { spacing } from '@/theme';
import type { Team } from '@/types/team';
import { FairnessSummary } from './FairnessSummary';
import { LedgerRow } from './LedgerRow';
import { MedianLegend } from './MedianLegend';

function NoMinutes(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="scales"
      title="No minutes yet"
      message="Play a match or enter a result, and each child’s share of the season shows here."
    >
      <Button label="Go to fixtures" onPress={() => navigation.navigate('Tabs', { screen: 'Fixtures' })} />
    </EmptyState>
  );
}

function LedgerList({ team, fairness }: { team: Team; fairness: SeasonFairness }): ReactElement {
  const navigation = useNavigation();
  const { ledger, season } = fairness;
  const entries = sortBy(ledger.entries, [(entry) => Number(entry.player.archived)]);
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.playerId}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <FairnessSummary {...fairness} />
          <Section title="Share of possible minutes" accessory={<MedianLegend />} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={entries.length}>
          <LedgerRow
            entry={item}
            medianShare={ledger.medianShare}
            onPress={() => navigation.navigate('PlayerFairness', { playerId: item.playerId, seasonId: season.id })}
          />
        </ListCardItem>
      )}
      ListFooterComponent={
        <Text variant="caption" colour="textSecondary" style={styles.footer}>
          {describeLedgerRules(team.keeperCredit)}
        </Text>
      }
    />
  );
}

export function FairnessScreen({ team }: { team: Team }): ReactElement {
  const seasonChoice = useSeasonChoice(team.id);
  const { season } = seasonChoice;
  const loadFairness = useAppStore(fairnessStore, (state) => state.loadFairness);
  const shareReport = useAppStore(fairnessStore, (state) => state.shareReport);
  const loadResult = useLoadOnFocus(useCallback(async () => season && loadFairness(season), [loadFairness, season]));
  const fairness = useAppStore(fairnessStore, (state) =>
    loadResult.errorMessage ? undefined : state.fairnessByTeamId[team.id],
  );
  const hasEntries = fairness !== undefined && fairness.ledger.entries.length > 0;

  const shareButton = hasEntries && (
    <SeasonShareButton
      title="Share the fairness report"
      description={`A PDF for parents with each child’s minutes, share, starts and time in goal in ${fairness.season.name}.`}
      resultsLabel="Add match scores"
      submitLabel="Share PDF"
      share={(options) => shareReport(team, fairness, options)}
    />
  );

  return (
    <TabScreen
      title="Fairness"
      actions={shareButton}
      titleAccessory={<SeasonPicker {...seasonChoice} />}
      isScrollable={!hasEntries}
    >
      {!fairness && <PendingState {...loadResult} />}
      {fairness && !hasEntries && <NoMinutes />}
      {hasEntries && <LedgerList team={team} fairness={fairness} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
