import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/store/core/hooks';
import { teamStore } from '@/store/teamStore';
import { useActiveTeam, useTeamSeasons } from '@/store/useActiveTeam';
import { DEFAULT_TEAM_COLOUR, spacing } from '@/theme';
import type { Team } from '@/types/team';
import { getFormatLabel, joinFacts } from '@/utils/labels';
import { useAction } from './hooks/useAction';
import { TeamCrest } from './TeamCrest';
import { Button, Icon, IconButton, ListCard, RadioRow, Sheet, Text, Touchable } from './ui';

function TeamSheet({ activeTeam, onClose }: { activeTeam: Team; onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const teams = useAppStore(teamStore, (state) => state.teams);
  const switchTeam = useAppStore(teamStore, (state) => state.switchTeam);
  const selectTeam = useAction(async (teamId: string) => {
    onClose();
    await switchTeam(teamId);
  });

  function openTeamForm(teamId?: string): void {
    onClose();
    navigation.navigate('TeamForm', { teamId });
  }

  return (
    <Sheet title="Your teams" onClose={onClose}>
      <ListCard>
        {teams.map((team) => (
          <View key={team.id} style={styles.teamRow}>
            <View style={styles.teamChoice}>
              <RadioRow
                title={team.name}
                subtitle={getFormatLabel(team.defaultFormat)}
                leading={<TeamCrest team={team} />}
                isSelected={team.id === activeTeam.id}
                onSelect={() => selectTeam.run(team.id)}
              />
            </View>
            <IconButton
              icon={Pencil}
              label={`Edit ${team.name}`}
              colour="textSecondary"
              onPress={() => openTeamForm(team.id)}
            />
          </View>
        ))}
      </ListCard>
      <Button label="Add team" icon={Plus} variant="secondary" onPress={() => openTeamForm()} />
    </Sheet>
  );
}

function ActiveTeamButton({ team }: { team: Team }): ReactElement {
  const { currentSeason } = useTeamSeasons(team.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${team.name}, switch team`}
        feedback="dim"
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        <TeamCrest team={team} />
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={1} isCompact>
            {team.name}
          </Text>
          <Text variant="caption" colour="textSecondary" numberOfLines={1} isCompact>
            {joinFacts([getFormatLabel(team.defaultFormat), currentSeason?.name])}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={18} colour="textSecondary" />
      </Touchable>
      {isSheetOpen && <TeamSheet activeTeam={team} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function TeamSwitcher(): ReactElement {
  const team = useActiveTeam();
  if (team) return <ActiveTeamButton team={team} />;
  return (
    <View style={styles.switcher}>
      <TeamCrest team={{ name: 'Evenside', colour: DEFAULT_TEAM_COLOUR }} />
      <Text variant="heading" isCompact>
        Evenside
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  titles: { flexShrink: 1 },
  teamRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  teamChoice: { flex: 1 },
});
