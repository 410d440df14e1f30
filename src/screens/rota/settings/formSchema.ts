import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getChangeMinutes, parseCustomChanges, type Schedule } from '@/engine/rota/schedule';
import type { RotaInput } from '@/engine/rota/types';
import { mustChooseKeeper } from '@/store/rota/loadRotaPlan';
import { getErrorMessage } from '@/types/errors';
import { rotaSettingsSchema } from '@/types/rota';

const valuesSchema = rotaSettingsSchema.omit({ fixtureId: true }).extend({
  /** Custom minutes that are typed but not yet added to `customChanges`. */
  customText: z.string(),
});

export type RotaFormValues = z.infer<typeof valuesSchema>;
export type RotaForm = UseFormReturn<RotaFormValues>;

export function createRotaFormSchema(input: RotaInput): typeof valuesSchema {
  return valuesSchema.refine((settings) => !mustChooseKeeper({ ...input, settings }), {
    path: ['keeperIds'],
    message: 'Choose who goes in goal first.',
  });
}

/** Returns the engine's refusal of `schedule`, or undefined if it is within the limit. */
export function findScheduleError(schedule: Schedule): string | undefined {
  try {
    getChangeMinutes(schedule);
    return undefined;
  } catch (error) {
    return getErrorMessage(error);
  }
}

/** Moves the typed minutes into the list. Returns false, with the reason under the field, if any was refused. */
export function addTypedMinutes(form: RotaForm, match: Pick<Schedule, 'halves' | 'halfLength'>): boolean {
  const { customText, customChanges } = form.getValues();
  if (customChanges === null) return true;
  const { minutes, errors } = parseCustomChanges(customText, getMatchMinutes(match), customChanges);
  const limitError = findScheduleError({ ...match, settings: { changeEvery: null, customChanges: minutes } });
  if (limitError === undefined) {
    form.setValue('customChanges', minutes, { shouldDirty: true });
    form.setValue('customText', '');
  }
  const message = limitError ?? errors.join(' ');
  if (message) form.setError('customText', { message }, { shouldFocus: true });
  else form.clearErrors('customText');
  return message === '';
}
