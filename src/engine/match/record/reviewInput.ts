import { z } from 'zod';
import { idSchema, noteSchema } from '@/types/fields';
import { playerMatchSchema, type PlayerMatch } from '@/types/record';
import type { PlayerReview } from './editRecord';

export const reviewFormSchema = z
  .object({
    playerOfTheMatchId: idSchema.nullable(),
    players: z.array(playerMatchSchema.pick({ playerId: true, rating: true }).extend({ note: noteSchema })),
  })
  .transform(({ playerOfTheMatchId, players }): PlayerReview[] =>
    players.map(({ playerId, rating, note }) => ({
      playerId,
      rating,
      note: note === '' ? null : note,
      potm: playerId === playerOfTheMatchId,
    })),
  );

export type ReviewInput = z.input<typeof reviewFormSchema>;

export function toReviewInput(playerMatches: readonly PlayerMatch[]): ReviewInput {
  return {
    playerOfTheMatchId: playerMatches.find((row) => row.potm)?.playerId ?? null,
    players: playerMatches.map(({ playerId, rating, note }) => ({ playerId, rating, note: note ?? '' })),
  };
}
