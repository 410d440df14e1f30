import type { Competition, Fixture } from '@/types/fixture';
import type { Position } from '@/types/player';

export const COMPETITION_LABELS: Record<Competition, string> = {
  league: 'League',
  cup: 'Cup',
  friendly: 'Friendly',
  tournament: 'Tournament',
};

export const POSITION_LABELS: Record<Position, string> = {
  GK: 'Goalkeeper',
  DEF: 'Defence',
  MID: 'Midfield',
  FWD: 'Forward',
};

/** Shown beside every switch that adds scores to something shared. */
export const RESULTS_WARNING = 'In England, results for under-7s to under-11s must not be published.';

export function getFormatLabel(format: number): string {
  return `${format}v${format}`;
}

/** Returns "2 × 25 min". */
export function formatHalves({ halves, halfLength }: Pick<Fixture, 'halves' | 'halfLength'>): string {
  return `${halves} × ${halfLength} min`;
}

/** Returns "1 game" or "4 games". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Amara", "Amara and Kai" or "Amara, Ben and Kai". */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "League · Mill Lane", leaving out each fact that is missing. */
export function joinFacts(facts: readonly (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Returns "2–1", with our goals first. */
export function formatScore({ ourScore, theirScore }: Pick<Fixture, 'ourScore' | 'theirScore'>): string {
  return `${ourScore}–${theirScore}`;
}
