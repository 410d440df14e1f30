import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { StackScreen } from '@/components/StackScreen';
import {
  Button,
  EmptyState,
  ListCardItem,
  ListRow,
  PendingState,
  screenStyles,
  showToast,
  Text,
} from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { squadStore } from '@/store/squad/squadStore';
import { useSquad } from '@/store/squad/useSquad';
import { useActiveTeam } from '@/store/useActiveTeam';
import { spacing } from '@/theme';
import type { Player } from '@/types/player';
import type { Team } from '@/types/team';
import { joinFacts } from '@/utils/labels';

function ArchivedPlayerRow({ player }: { player: Player }): ReactElement {
  const navigation = useNavigation();
  const restorePlayer = useAppStore(squadStore, (state) => state.restorePlayer);
  const restore = useAction(async () => {
    const restoredPlayer = await restorePlayer(player.id);
    if (restoredPlayer.number === player.number) {
      showToast({ message: `${player.name} is back in the squad` });
      return;
    }
    showToast({
      tone: 'warning',
      message: `${player.name} is back, but number ${player.number} is taken`,
      action: { label: 'Pick one', onPress: () => navigation.navigate('PlayerForm', { playerId: player.id }) },
    });
  });
  return (
    <View style={styles.row}>
      <View style={styles.profileLink}>
        <ListRow
          title={player.name}
          subtitle={joinFacts(player.positions)}
          leading={<PlayerAvatar player={player} placeholder="initials" />}
          trailing={null}
          onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
        />
      </View>
      <Button
        label="Restore"
        accessibilityLabel={`Restore ${player.name}`}
        variant="secondary"
        size="small"
        isCompact
        onPress={restore.run}
      />
    </View>
  );
}

function NoArchivedPlayers(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="shirt"
      title="Nobody is archived"
      message="When you remove a player who has played, they’re kept here with their stats."
    >
      <Button
        label="Go to the squad"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true })}
      />
    </EmptyState>
  );
}

function TeamArchive({ team }: { team: Team }): ReactElement {
  const { players, loadResult } = useSquad(team.id);
  const archivedPlayers = players?.filter((player) => player.archived) ?? [];
  const hint = (
    <Text variant="caption" colour="textSecondary" style={styles.hint}>
      They keep their stats, and are left out of rotas. Tap a name to see their profile.
    </Text>
  );
  return (
    <StackScreen title="Archived players" subtitle={team.name} isScrollable={false}>
      <FlatList
        data={archivedPlayers}
        keyExtractor={(player) => player.id}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={archivedPlayers.length > 0 ? hint : undefined}
        ListEmptyComponent={players ? <NoArchivedPlayers /> : <PendingState {...loadResult} />}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={archivedPlayers.length}>
            <ArchivedPlayerRow player={item} />
          </ListCardItem>
        )}
      />
    </StackScreen>
  );
}

export function ArchivedPlayersScreen(): ReactElement | null {
  const team = useActiveTeam();
  return team && <TeamArchive team={team} />;
}

const styles = StyleSheet.create({
  hint: { marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  profileLink: { flex: 1 },
});
