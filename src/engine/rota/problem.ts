import type { Keepers } from './stages/keepers';
import type { Segment } from './stages/segments';
import type { Target } from './stages/targets';
import type { RotaInput } from './types';

/** What the first three stages settle, and the later stages read. */
export interface Problem {
  readonly input: RotaInput;
  readonly segments: readonly Segment[];
  readonly keepers: Keepers;
  readonly targets: readonly Target[];
}
