import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COMPETITION_FILTER_OPTIONS } from '@/components/options';
import { SeasonPicker, useSeasonChoice } from '@/components/SeasonPicker';
import { SeasonShareButton } from '@/components/SeasonShareButton';
import { TabScreen } from '@/components/TabScreen';
import { Button, ChipGroup, EmptyState, PendingState, screenStyles } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus } from '@/store/core/useLoadOnFocus';
import { statsStore, type SeasonStats } from '@/store/stats/statsStore';
import { spacing } from '@/theme';
import type { Competition } from '@/types/fixture';
import type { Team } from '@/types/team';
import { COMPETITION_LABELS } from '@/utils/labels';
import { PlayerTable } from './PlayerTable';
import { TeamTotalsColumn } from './TeamTotalsColumn';

function NoMatches({ stats, onShowAll }: { stats: SeasonStats; onShowAll(): void }): ReactElement {
  const navigation = useNavigation();
  if (stats.competition) {
    return (
      <EmptyState
        illustration="chart"
        title={`No ${COMPETITION_LABELS[stats.competition].toLowerCase()} matches played`}
        message={`There are none on record for ${stats.season.name}.`}
      >
        <Button label="Show all matches" variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="chart"
      title="No stats yet"
      message="Play a match or enter a result, and the goals and minutes add up here."
    >
      <Button label="Go to fixtures" onPress={() => navigation.navigate('Tabs', { screen: 'Fixtures' })} />
    </EmptyState>
  );
}

function StatsPanes({ stats }: { stats: SeasonStats }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.panes}>
      <TeamTotalsColumn totals={stats.teamTotals} recentResults={stats.recentResults} />
      <PlayerTable
        rows={stats.playerStats}
        onOpenPlayer={(playerId) => navigation.navigate('PlayerProfile', { playerId, seasonId: stats.season.id })}
      />
    </View>
  );
}

export function StatsScreen({ team }: { team: Team }): ReactElement {
  const seasonChoice = useSeasonChoice(team.id);
  const { season } = seasonChoice;
  const [competition, setCompetition] = useState<Competition | null>(null);
  const loadStats = useAppStore(statsStore, (state) => state.loadStats);
  const shareStats = useAppStore(statsStore, (state) => state.shareStats);
  const loadResult = useLoadOnFocus(
    useCallback(async () => season && loadStats(season, competition), [loadStats, season, competition]),
  );
  // The previous figures stay until a new filter's have loaded, so the table keeps its order and scroll position.
  const stats = useAppStore(statsStore, (state) =>
    loadResult.errorMessage ? undefined : state.statsByTeamId[team.id],
  );
  const hasMatches = stats !== undefined && stats.teamTotals.played > 0;

  const shareButton = hasMatches && (
    <SeasonShareButton
      title="Share the stats"
      description={`A spreadsheet of each player’s appearances, minutes, awards, saves and cards in ${stats.competition ?? 'all'} matches of ${stats.season.name}.`}
      resultsLabel="Add goals, assists and clean sheets"
      submitLabel="Share spreadsheet"
      share={(options) => shareStats(team, stats, options)}
    />
  );

  return (
    <TabScreen
      title="Stats"
      actions={shareButton}
      titleAccessory={<SeasonPicker {...seasonChoice} />}
      isScrollable={false}
    >
      <View style={styles.filter}>
        <ChipGroup
          label="Competition"
          layout="scroll"
          options={COMPETITION_FILTER_OPTIONS}
          value={competition}
          onChange={setCompetition}
        />
      </View>
      {hasMatches ? (
        <StatsPanes stats={stats} />
      ) : (
        <ScrollView contentContainerStyle={screenStyles.content}>
          {stats ? (
            <NoMatches stats={stats} onShowAll={() => setCompetition(null)} />
          ) : (
            <PendingState {...loadResult} />
          )}
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  panes: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
});
