import { meanBy } from 'es-toolkit';
import type { Keepers } from './stages/keepers';
import type { Segment } from './stages/segments';
import type { Target } from './stages/targets';
import type { RotaInput } from './types';

/** Targets are fractional, so costs that differ by less than this are equal. */
export const EPSILON = 1e-6;

/** What the first three stages settle, and the later stages read. */
export interface Problem {
  readonly input: RotaInput;
  readonly segments: readonly Segment[];
  readonly keepers: Keepers;
  readonly targets: readonly Target[];
}

/** Returns the scale on which differences in minutes are judged. */
export function getMeanSegmentMinutes({ segments }: Problem): number {
  return meanBy(segments, (segment) => segment.minutes);
}
