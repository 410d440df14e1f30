import { UserError } from '@/types/errors';
import { createRandom } from './random';
import { selectGreedily } from './stages/greedy';
import { improveSelection } from './stages/improve';
import { planKeepers } from './stages/keepers';
import { buildSegments } from './stages/segments';
import { assignSlots } from './stages/slots';
import { getTargets } from './stages/targets';
import type { RotaInput, RotaResult } from './types';

/**
 * Plans a match, or the rest of one. Throws a `UserError` when nobody is present or past the segment limit.
 * Where `resolveKeepers` says that the coach must choose, ask first: the engine would pick a stand-in itself.
 */
export function generateRota(input: RotaInput): RotaResult {
  if (input.players.length === 0) throw new UserError('Nobody is ticked as playing. Tick who’s here first.');
  const elapsedSegments = input.replan?.elapsedSegments ?? [];
  const segments = buildSegments(input);
  if (segments.length === 0) return { segments: [...elapsedSegments] };
  const random = createRandom(input.seed);
  const keepers = planKeepers(input, segments, random);
  const problem = { input, segments, keepers, targets: getTargets(input, segments, keepers) };
  const selection = selectGreedily(problem, random);
  improveSelection(problem, selection, random);
  return { segments: [...elapsedSegments, ...assignSlots(problem, selection)] };
}
