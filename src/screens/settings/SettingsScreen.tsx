import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '@/components/hooks/useAction';
import { TabScreen } from '@/components/TabScreen';
import { TeamCrest } from '@/components/TeamCrest';
import { ListCard, ListRow, Section, SegmentedControl, Text, type Option } from '@/components/ui';
import { useAppStore, useServices } from '@/store/core/hooks';
import { preferencesStore } from '@/store/preferencesStore';
import { teamStore } from '@/store/teamStore';
import { useActiveTeam, useTeamSeasons } from '@/store/useActiveTeam';
import { spacing } from '@/theme';
import type { Appearance } from '@/types/preferences';
import type { Team } from '@/types/team';
import { formatCount, getFormatLabel } from '@/utils/labels';
import packageJson from '../../../package.json';
import { AlertSettings } from './AlertSettings';
import { formatBackupDate } from './backupDate';
import { RowIcon } from './RowIcon';

const APPEARANCE_OPTIONS: readonly Option<Appearance>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match phone' },
];

function ActiveTeamSection({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const { seasons, currentSeason } = useTeamSeasons(team.id);
  const seasonsSummary = seasons.length > 1 ? `${formatCount(seasons.length, 'season')} · ` : '';
  return (
    <Section title="This team">
      <ListCard>
        <ListRow
          title="Seasons"
          subtitle={currentSeason && `${seasonsSummary}${currentSeason.name}`}
          leading={<RowIcon icon={CalendarRange} />}
          onPress={() => navigation.navigate('Seasons')}
        />
        <ListRow
          title="Archived players"
          subtitle="See or restore players who left"
          leading={<RowIcon icon={Archive} />}
          onPress={() => navigation.navigate('ArchivedPlayers')}
        />
      </ListCard>
    </Section>
  );
}

function AppearanceSection(): ReactElement {
  const appearance = useAppStore(preferencesStore, (state) => state.preferences.appearance);
  const updatePreferences = useAppStore(preferencesStore, (state) => state.updatePreferences);
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value }).catch(showErrorToast)}
      />
      <Text variant="caption" colour="textSecondary">
        Light is easier to read in bright sun.
      </Text>
    </Section>
  );
}

function TeamsSection(): ReactElement {
  const navigation = useNavigation();
  const teams = useAppStore(teamStore, (state) => state.teams);
  return (
    <Section title="Teams">
      <ListCard>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            aria-label={`Edit ${team.name}`}
            title={team.name}
            subtitle={getFormatLabel(team.defaultFormat)}
            leading={<TeamCrest team={team} />}
            onPress={() => navigation.navigate('TeamForm', { teamId: team.id })}
          />
        ))}
        <ListRow
          title="Add team"
          titleColour="accent"
          leading={<RowIcon icon={Plus} />}
          trailing={null}
          onPress={() => navigation.navigate('TeamForm', {})}
        />
      </ListCard>
    </Section>
  );
}

function BackupSection({ hasTeam }: { hasTeam: boolean }): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = useAppStore(preferencesStore, (state) => state.preferences.lastBackupAt);
  const now = useServices().clock.getNow();
  const status = lastBackupAt ? `Last backup ${formatBackupDate(lastBackupAt, now)}` : 'No backup yet';
  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Backup"
          subtitle={hasTeam ? status : 'Restore your teams from a file'}
          leading={<RowIcon icon={DatabaseBackup} />}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const team = useActiveTeam();
  return (
    <TabScreen title="Settings">
      {team && <ActiveTeamSection team={team} />}
      <BackupSection hasTeam={team !== null} />
      <AlertSettings />
      <AppearanceSection />
      <TeamsSection />
      <View style={styles.about}>
        <Text variant="captionStrong" colour="textSecondary" align="center">
          Evenside {packageJson.version}
        </Text>
        <Text variant="caption" colour="textSecondary" align="center">
          No account. Everything stays on this phone.
        </Text>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ about: { gap: spacing.xxs, paddingVertical: spacing.sm } });
