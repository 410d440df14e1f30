import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import {
  Button,
  ChipGroup,
  ErrorNotice,
  Field,
  FormTextField,
  ListCard,
  Sheet,
  SwitchRow,
  Text,
  useRequestConfirmation,
} from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import { includePlayer, setPlayerStart, type PlayerStart } from '@/engine/match/record/editRecord';
import { getPlayerMatch, type MatchRecord } from '@/engine/match/record/MatchRecord';
import {
  createPlayerMinutesSchema,
  toPlayerMinutesInput,
  type PlayerMinutesEdit,
  type PlayerMinutesInput,
} from '@/engine/match/record/minutesInput';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/types/errors';
import type { Player } from '@/types/player';
import { listPositionOptions } from '../positionOptions';

/** Fits the longest label at the default font scale. */
const MIN_FIELD_WIDTH = 80;

const MINUTE_FIELDS = [
  { name: 'minutesPlayed', label: 'Played' },
  { name: 'keeperMinutes', label: 'In goal' },
  { name: 'possibleMinutes', label: 'Available' },
] as const;

interface PlayerMinutesSheetProps {
  record: MatchRecord;
  /** Saving adds a player who is not yet in the record. */
  player: Player;
  onClose(): void;
}

export function PlayerMinutesSheet({ record, player, onClose }: PlayerMinutesSheetProps): ReactElement {
  const savePlayerMinutes = useAppStore(recordStore, (state) => state.savePlayerMinutes);
  const { fontScale } = useWindowDimensions();
  const removePlayerMatch = useAppStore(recordStore, (state) => state.removePlayerMatch);
  const requestConfirmation = useRequestConfirmation();
  const { fixture } = record;
  const recordWithPlayer = includePlayer(record, player.id);
  const isInRecord = recordWithPlayer === record;
  const hasKeeper = hasKeeperSlot(getFormation(fixture.formationId));

  const matchMinutes = getMatchMinutes(fixture);
  const defaultValues = toPlayerMinutesInput(getPlayerMatch(recordWithPlayer, player.id));
  const form = useForm<PlayerMinutesInput, unknown, PlayerMinutesEdit>({
    resolver: zodResolver(createPlayerMinutesSchema(matchMinutes)),
    defaultValues,
  });
  const { control } = form;
  const { errors, dirtyFields } = form.formState;
  const values = useWatch({ control, compute: (input) => input });
  const { started, startPosition } = values;
  const minutesError = MINUTE_FIELDS.map(({ name }) => errors[name]?.message).find(Boolean);

  /** Shows the minutes that follow from the new start, in each field that the coach has not typed in. */
  function changeStart(start: PlayerStart): void {
    const input = toPlayerMinutesInput(getPlayerMatch(setPlayerStart(recordWithPlayer, player.id, start), player.id));
    form.setValue('started', input.started);
    form.setValue('startPosition', input.startPosition);
    for (const { name } of MINUTE_FIELDS) if (!dirtyFields[name]) form.setValue(name, input[name]);
  }

  const submit = useFormSubmit(form, async (edit) => {
    await savePlayerMinutes(fixture.id, player.id, edit);
    onClose();
  });

  const removePlayer = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: `Remove ${player.name} from this match?`,
        message: 'Their minutes, rating, note and events go. Any goals stay in the score, with no scorer.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await removePlayerMatch(fixture.id, player.id);
      onClose();
    },
    (error) => form.setError('root', { message: getErrorMessage(error) }),
  );

  return (
    <Sheet
      title={player.name}
      subtitle={`Minutes in a ${matchMinutes} min match`}
      hasUnsavedChanges={!isEqual(values, defaultValues)}
      onClose={onClose}
    >
      <ListCard>
        <SwitchRow
          title="Started the match"
          value={started}
          onChange={(value) => changeStart({ started: value, startPosition })}
        />
      </ListCard>
      {started && (
        <Field label="Started in">
          <ChipGroup
            label="Started in"
            options={listPositionOptions(fixture)}
            value={startPosition}
            onChange={(position) => changeStart({ started, startPosition: position })}
          />
        </Field>
      )}
      <View style={styles.fields}>
        {MINUTE_FIELDS.filter(({ name }) => hasKeeper || name !== 'keeperMinutes').map((field) => (
          <Field key={field.name} label={field.label} style={[styles.field, { minWidth: MIN_FIELD_WIDTH * fontScale }]}>
            <FormTextField
              isBare
              {...field}
              control={control}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              isInSheet
            />
          </Field>
        ))}
      </View>
      {/* A column is too narrow for a message, so the row shares one. */}
      {minutesError ? (
        <Text role="alert" variant="caption" colour="danger">
          {minutesError}
        </Text>
      ) : (
        <Text variant="caption" colour="textSecondary">
          Available runs from arriving until an injury, a sending-off or full time.
        </Text>
      )}
      <ErrorNotice message={errors.root?.message} />
      <Button label={isInRecord ? 'Save minutes' : 'Add to match'} isBusy={submit.isRunning} onPress={submit.run} />
      {isInRecord && (
        <Button label="Wasn’t there" icon={UserMinus} variant="danger" size="small" onPress={removePlayer.run} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flex: 1 },
});
