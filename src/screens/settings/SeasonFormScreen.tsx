import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateTimeFields';
import { useAction } from '@/components/hooks/useAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, FormTextField, Notice, showToast, Text, useRequestConfirmation } from '@/components/ui';
import { draftNextSeason, getDeletionRefusal } from '@/engine/seasons/seasons';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore, useServices } from '@/store/core/hooks';
import { seasonStore } from '@/store/seasonStore';
import { useActiveTeam, useTeamSeasons } from '@/store/useActiveTeam';
import { spacing } from '@/theme';
import { seasonDetailsSchema, type Season, type SeasonDetails, type Team } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import { formatList } from '@/utils/labels';
import { useSeasonUsages } from './useSeasonUsages';

interface SeasonDateFieldProps {
  control: Control<SeasonDetails>;
  name: 'startDate' | 'endDate';
  label: string;
}

function SeasonDateField({ control, name, label }: SeasonDateFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: ['startDate', 'endDate'] }}
      render={({ field, fieldState }) => (
        <DateField
          label={label}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );
}

function DeleteSeasonButton({ season, onDeleted }: { season: Season; onDeleted(): void }): ReactElement | null {
  const { usages } = useSeasonUsages(season.teamId);
  const removeSeason = useAppStore(seasonStore, (state) => state.removeSeason);
  const requestConfirmation = useRequestConfirmation();
  const deleteSeason = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${season.name}?`,
      message: 'It has no fixtures, so only its name and dates go.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeSeason(season);
    onDeleted();
    showToast({ message: `${season.name} deleted` });
  });

  if (!usages) return null;
  const refusal = getDeletionRefusal(usages, season.id);
  if (refusal === null)
    return <Button label="Delete season" icon={Trash} variant="danger" onPress={deleteSeason.run} />;
  return (
    <Text variant="caption" colour="textSecondary">
      {refusal}
    </Text>
  );
}

function describeSave(addedSeasons: readonly SeasonDetails[]): string {
  if (addedSeasons.length === 0) return 'Season saved';
  return `Saved. Fixtures outside it are now in ${formatList(addedSeasons.map(({ name }) => name))}.`;
}

function SeasonForm({ team, seasonId }: { team: Team; seasonId: string | undefined }): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { seasons } = useTeamSeasons(team.id);
  const saveSeason = useAppStore(seasonStore, (state) => state.saveSeason);
  // Captured on opening, so that the screen does not change its wording while it closes after a delete.
  const [season] = useState(seasons.find(({ id }) => id === seasonId));

  const form = useForm<SeasonDetails>({
    resolver: zodResolver(seasonDetailsSchema),
    defaultValues: season ? seasonDetailsSchema.parse(season) : draftNextSeason(seasons, formatIsoDate(clock.getNow())),
  });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submit = useFormSubmit(form, async (details) => {
    const addedSeasons = await saveSeason({ ...details, id: season?.id, teamId: team.id });
    closeForm();
    showToast({ message: describeSave(addedSeasons) });
  });

  const footer = (
    <>
      <ErrorNotice message={errors.root?.message} />
      <Button label="Save" isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <StackScreen title={season ? 'Edit season' : 'New season'} subtitle={team.name} footer={footer}>
      <FormTextField control={form.control} name="name" label="Season name" placeholder="e.g. Spring 2027" />
      <View style={styles.dates}>
        <SeasonDateField control={form.control} name="startDate" label="First day" />
        <SeasonDateField control={form.control} name="endDate" label="Last day" />
      </View>
      {season && (
        <>
          <Notice
            tone="accent"
            message="Fixtures follow their dates. Any that end up outside every season get a new season, so nothing is lost."
          />
          <DeleteSeasonButton season={season} onDeleted={closeForm} />
        </>
      )}
    </StackScreen>
  );
}

export function SeasonFormScreen({ route }: StackScreenProps<'SeasonForm'>): ReactElement | null {
  const team = useActiveTeam();
  return team && <SeasonForm team={team} seasonId={route.params.seasonId} />;
}

const styles = StyleSheet.create({ dates: { gap: spacing.md } });
