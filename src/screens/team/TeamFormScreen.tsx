import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, Illustration, showToast, Text, useRequestConfirmation } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { teamStore } from '@/store/teamStore';
import { createTheme, DEFAULT_TEAM_COLOUR, spacing, ThemeContext, useTheme } from '@/theme';
import { teamDetailsSchema, type Team, type TeamDetails } from '@/types/team';
import { TeamFields } from './TeamFields';

const NEW_TEAM: TeamDetails = { name: '', defaultFormat: 7, colour: DEFAULT_TEAM_COLOUR, keeperCredit: 'full' };

function Welcome(): ReactElement {
  return (
    <View style={styles.welcome}>
      <Illustration name="pitch" />
      <Text role="heading" variant="headline" align="center">
        Create your first team
      </Text>
      <Text colour="textSecondary" align="center">
        Fair minutes for every child, every match. No account, and it all stays on this phone.
      </Text>
    </View>
  );
}

function DeleteTeamButton({ team, onDeleted }: { team: Team; onDeleted(): void }): ReactElement {
  const removeTeam = useAppStore(teamStore, (state) => state.removeTeam);
  const requestConfirmation = useRequestConfirmation();
  const deleteTeam = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${team.name}?`,
      message: 'Its players, photos, fixtures, match records and stats all go with it. This can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeTeam(team.id);
    onDeleted();
    showToast({ message: `${team.name} deleted` });
  });
  return <Button label="Delete team" icon={Trash} variant="danger" onPress={deleteTeam.run} />;
}

export function TeamFormScreen({ navigation, route }: StackScreenProps<'TeamForm'>): ReactElement {
  const { teams, createTeam, updateTeam } = useAppStore(teamStore, (state) => state);
  // Captured on opening, so that the screen does not change its wording while it closes after a save or delete.
  const [team] = useState(teams.find(({ id }) => id === route.params.teamId));
  const [isFirstTeam] = useState(teams.length === 0);

  const form = useForm<TeamDetails>({
    resolver: zodResolver(teamDetailsSchema),
    defaultValues: team ? teamDetailsSchema.parse(team) : NEW_TEAM,
  });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const { scheme } = useTheme();
  const colour = useWatch({ control: form.control, name: 'colour' });
  const previewTheme = useMemo(() => createTheme(scheme, colour), [scheme, colour]);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submit = useFormSubmit(form, async (details) => {
    if (team) {
      await updateTeam(team.id, details);
      closeForm();
      return;
    }
    await createTeam(details);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Squad' });
  });

  const newTeamTitle = isFirstTeam ? 'Evenside' : 'New team';
  const restoreButton = (
    <Button
      label="Restore"
      accessibilityLabel="Restore from a backup"
      variant="plain"
      size="small"
      onPress={() => navigation.navigate('Backup')}
    />
  );
  const footer = (
    <>
      <ErrorNotice message={errors.root?.message} />
      <Button label={team ? 'Save' : 'Create team'} isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <ThemeContext value={previewTheme}>
      <StackScreen title={team ? 'Edit team' : newTeamTitle} actions={isFirstTeam && restoreButton} footer={footer}>
        {isFirstTeam && <Welcome />}
        <TeamFields form={form} />
        {team && <DeleteTeamButton team={team} onDeleted={closeForm} />}
      </StackScreen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', gap: spacing.xs } });
