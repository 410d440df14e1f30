import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { playerSchema, shirtNumberTextSchema, type PlayerDetails } from '@/types/player';

export const playerFormSchema = playerSchema
  .omit({ id: true, teamId: true, archived: true })
  .extend({ number: shirtNumberTextSchema });

export type PlayerFormValues = z.input<typeof playerFormSchema>;
export type PlayerForm = UseFormReturn<PlayerFormValues, unknown, PlayerDetails>;

export function getPlayerFormValues({
  name,
  number,
  positions,
  ability,
  notInGoal,
  photoPath,
}: PlayerDetails): PlayerFormValues {
  return { name, number: number?.toString() ?? '', positions, ability, notInGoal, photoPath };
}
