import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePlayerSeason } from '@/components/hooks/usePlayerSeason';
import { SeasonPicker, useSeasonChoice } from '@/components/SeasonPicker';
import { StackScreen } from '@/components/StackScreen';
import { Card, EmptyState, IconButton, ListCardItem, PendingState, screenStyles, Section, Text } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import type { PlayerSeason } from '@/store/stats/playerSeasonStore';
import { useActiveTeam } from '@/store/useActiveTeam';
import { spacing } from '@/theme';
import { MinutesSection, PositionsSection } from './MinutesSections';
import { NoteRow } from './NoteRow';
import { PlayerHeaderCard } from './PlayerHeaderCard';
import { RatingsSection } from './RatingsSection';
import { SeasonFiguresSection } from './SeasonFiguresSection';

function SeasonSections({ playerSeason }: { playerSeason: PlayerSeason }): ReactElement {
  const { history, figures, season } = playerSeason;
  if (history.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={`No matches in ${season.name}`}
        message="Minutes, ratings and your notes show here after a match."
      />
    );
  }
  return (
    <>
      <MinutesSection playerSeason={playerSeason} />
      <RatingsSection history={history} />
      <PositionsSection history={history} />
      <SeasonFiguresSection figures={figures} />
      <Section title="To work on" />
    </>
  );
}

function ProfileList({ playerSeason }: { playerSeason: PlayerSeason }): ReactElement {
  const navigation = useNavigation();
  const { player, figures, history } = playerSeason;
  const notedMatches = history.filter((match) => match.note);
  const noNotes = (
    <Card>
      <Text colour="textSecondary">No notes yet. Add one when you rate the players after a match.</Text>
    </Card>
  );
  return (
    <FlatList
      data={notedMatches}
      keyExtractor={(match) => match.fixtureId}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <PlayerHeaderCard player={player} figures={figures} />
          <SeasonSections playerSeason={playerSeason} />
        </View>
      }
      ListEmptyComponent={history.length > 0 ? noNotes : undefined}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={notedMatches.length}>
          <NoteRow match={item} onPress={() => navigation.navigate('MatchRecord', { fixtureId: item.fixtureId })} />
        </ListCardItem>
      )}
    />
  );
}

export function PlayerProfileScreen({ route, navigation }: StackScreenProps<'PlayerProfile'>): ReactElement {
  const { playerId, seasonId } = route.params;
  const seasonChoice = useSeasonChoice(useActiveTeam()?.id ?? '', seasonId);
  const { playerSeason, ...loadResult } = usePlayerSeason(playerId, seasonChoice.season);
  const actions = (
    <>
      <View style={styles.seasonPicker}>
        <SeasonPicker {...seasonChoice} />
      </View>
      <IconButton icon={Pencil} label="Edit player" onPress={() => navigation.navigate('PlayerForm', { playerId })} />
    </>
  );
  return (
    <StackScreen title="Player" actions={actions} isScrollable={!playerSeason}>
      {playerSeason ? <ProfileList playerSeason={playerSeason} /> : <PendingState {...loadResult} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  seasonPicker: { maxWidth: '40%' },
});
