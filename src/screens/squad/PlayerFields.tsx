import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Field, FormTextField, ListCard, MoreOptions, SegmentedControl, SwitchRow } from '@/components/ui';
import type { PhotoSource } from '@/services/types';
import type { DraftPhotos } from '@/store/squad/useDraftPhotos';
import type { Position } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';
import { PhotoPicker } from './PhotoPicker';
import type { PlayerForm } from './playerForm';
import { PositionPicker } from './PositionPicker';

const ABILITY_OPTIONS = [1, 2, 3, 4, 5].map((ability) => ({ value: ability, label: String(ability) }));
const DIRTY = { shouldDirty: true };

function getPositionsHint([preferredPosition]: readonly Position[]): string {
  return preferredPosition
    ? `Preferred: ${POSITION_LABELS[preferredPosition].toLowerCase()}.`
    : 'Tap their best position first. Leave blank if they play anywhere.';
}

export function PlayerFields({ form, draftPhotos }: { form: PlayerForm; draftPhotos: DraftPhotos }): ReactElement {
  const { control, setValue } = form;
  const [name, photoPath, positions, notInGoal] = useWatch({
    control,
    name: ['name', 'photoPath', 'positions', 'notInGoal'],
  });

  async function pickPhoto(source: PhotoSource): Promise<boolean> {
    const result = await draftPhotos.pickPhoto(source);
    if (result.status === 'picked') setValue('photoPath', result.photoPath, DIRTY);
    return result.status !== 'denied';
  }

  // Listing GK and "not in goal" contradict each other, so choosing one clears the other.
  function setPositions(nextPositions: Position[]): void {
    setValue('positions', nextPositions, DIRTY);
    if (nextPositions.includes('GK')) setValue('notInGoal', false, DIRTY);
  }

  function setNotInGoal(isNotInGoal: boolean): void {
    setValue('notInGoal', isNotInGoal, DIRTY);
    if (isNotInGoal) setPositions(positions.filter((position) => position !== 'GK'));
  }

  return (
    <>
      <PhotoPicker
        name={name}
        photoPath={photoPath}
        onPick={pickPhoto}
        onRemove={() => setValue('photoPath', null, DIRTY)}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormTextField control={control} name="number" label="Shirt number" placeholder="Optional" inputMode="numeric" />
      <Field label="Positions" hint={getPositionsHint(positions)}>
        <PositionPicker value={positions} onChange={setPositions} />
      </Field>
      <Field label="Ability" hint="1 is just starting, 5 is your strongest. It balances the team and is never shared.">
        <Controller
          control={control}
          name="ability"
          render={({ field }) => (
            <SegmentedControl label="Ability" options={ABILITY_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
      <MoreOptions isInitiallyOpen={notInGoal}>
        <ListCard>
          <SwitchRow
            title="Not in goal"
            subtitle="Rotas leave them out of turns in goal."
            value={notInGoal}
            onChange={setNotInGoal}
          />
        </ListCard>
      </MoreOptions>
    </>
  );
}
