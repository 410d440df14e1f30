import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/TabScreen';
import { Button, EmptyState, IconButton, ListCardItem, PendingState, screenStyles, Section } from '@/components/ui';
import { useSquad } from '@/store/squad/useSquad';
import { spacing } from '@/theme';
import type { Team } from '@/types/team';
import { formatCount } from '@/utils/labels';
import { SquadRow } from './SquadRow';

export function SquadScreen({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const { players, loadResult } = useSquad(team.id);
  const openPlayerForm = (): void => navigation.navigate('PlayerForm', { teamId: team.id });
  const openPasteSquad = (): void => navigation.navigate('PasteSquad', { teamId: team.id });

  if (!players) {
    return (
      <TabScreen title="Squad">
        <PendingState {...loadResult} />
      </TabScreen>
    );
  }

  const activePlayers = players.filter((player) => !player.archived);
  const addButton = <IconButton icon={Plus} label="Add player" onPress={openPlayerForm} />;
  if (activePlayers.length === 0) {
    return (
      <TabScreen title="Squad" actions={addButton}>
        <EmptyState
          illustration="shirt"
          title="Add your first player"
          message="Paste the whole squad from a chat or spreadsheet, or add them one by one."
        >
          <Button label="Paste a squad" icon={ClipboardPaste} onPress={openPasteSquad} />
          <Button label="Add a player" variant="secondary" onPress={openPlayerForm} />
        </EmptyState>
      </TabScreen>
    );
  }

  const actions = (
    <>
      <IconButton icon={ClipboardPaste} label="Paste a squad" onPress={openPasteSquad} />
      {addButton}
    </>
  );
  return (
    <TabScreen title="Squad" actions={actions} isScrollable={false}>
      <FlatList
        data={activePlayers}
        keyExtractor={(player) => player.id}
        initialNumToRender={12}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <Section title={formatCount(activePlayers.length, 'player')} />
          </View>
        }
        renderItem={({ item: player, index }) => (
          <ListCardItem index={index} itemCount={activePlayers.length}>
            <SquadRow player={player} onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })} />
          </ListCardItem>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
