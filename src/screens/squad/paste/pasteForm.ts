import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { ParsedPlayer } from '@/engine/squad/parseSquadText';
import { describeNumberClash } from '@/engine/squad/squadRules';
import { NEW_PLAYER_DETAILS, type Player, type PlayerDetails } from '@/types/player';
import { getPlayerFormValues, playerFormSchema, type PlayerFormValues } from '../playerForm';

export interface PreviewValues {
  rows: PlayerFormValues[];
}

export interface PreviewOutput {
  rows: PlayerDetails[];
}

export type PreviewForm = UseFormReturn<PreviewValues, unknown, PreviewOutput>;

export function getPreviewRow({ name, number, positions }: ParsedPlayer): PlayerFormValues {
  return getPlayerFormValues({ ...NEW_PLAYER_DETAILS, name, number: number ?? null, positions });
}

/** A shirt number is checked against the active `teammates` and the rows above it. */
export function createPreviewSchema(teammates: readonly Player[]): z.ZodType<PreviewOutput, PreviewValues> {
  const rowsSchema = z.array(playerFormSchema).superRefine((rows, context) => {
    rows.forEach((row, index) => {
      const message = describeNumberClash(row.number, [...teammates, ...rows.slice(0, index)]);
      if (message) context.addIssue({ code: 'custom', path: [index, 'number'], message });
    });
  });
  return z.object({ rows: rowsSchema });
}
