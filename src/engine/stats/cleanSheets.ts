import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { Fixture } from '@/types/fixture';

type MatchLength = Pick<Fixture, 'halves' | 'halfLength'>;

/** Returns the fewest whole minutes in goal that earn a clean sheet: half of the match. */
export function getCleanSheetMinutes(match: MatchLength): number {
  return Math.ceil(getMatchMinutes(match) / 2);
}

export function isCleanSheet(match: MatchLength & Pick<Fixture, 'theirScore'>, keeperMinutes: number): boolean {
  return match.theirScore === 0 && keeperMinutes >= getCleanSheetMinutes(match);
}
