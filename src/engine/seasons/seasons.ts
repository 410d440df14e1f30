import moment from 'moment';
import { UserError } from '@/types/errors';
import type { Season, SeasonDetails, SeasonUsage } from '@/types/team';
import { formatIsoDate, formatStoredDate } from '@/utils/dates';

function containsDate({ startDate, endDate }: SeasonDetails, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** `date` is a calendar date in its stored form. */
export function findSeason(seasons: readonly Season[], date: string): Season | undefined {
  return seasons.find((season) => containsDate(season, date));
}

/** Returns the season that contains `today`, otherwise the latest that has begun, otherwise the first. */
export function getCurrentSeason(seasons: readonly Season[], today: string): Season | undefined {
  return seasons.filter((season) => season.startDate <= today).at(-1) ?? seasons[0];
}

function addDays(date: string, dayCount: number): string {
  return formatIsoDate(moment(date).add(dayCount, 'days'));
}

/** Returns "1 Aug 2026 – 31 Jul 2027". */
export function formatSeasonDates({ startDate, endDate }: SeasonDetails): string {
  return [startDate, endDate].map((date) => formatStoredDate(date, 'D MMM YYYY')).join(' – ');
}

/**
 * Returns the 1 August to 31 July season around `date`, shortened so that it overlaps none of `seasons`. It is named
 * "2026/27", or after its dates if one of `seasons` has that name.
 */
export function draftSeason(seasons: readonly SeasonDetails[], date: string): SeasonDetails {
  const year = moment(date).year();
  const startYear = date >= `${year}-08-01` ? year : year - 1;
  const startDates = seasons.filter((season) => season.endDate < date).map((season) => addDays(season.endDate, 1));
  const endDates = seasons.filter((season) => season.startDate > date).map((season) => addDays(season.startDate, -1));
  const draft = {
    name: `${startYear}/${String(startYear + 1).slice(-2)}`,
    startDate: [`${startYear}-08-01`, ...startDates].sort().reverse()[0],
    endDate: [`${startYear + 1}-07-31`, ...endDates].sort()[0],
  };
  return seasons.some(({ name }) => name === draft.name) ? { ...draft, name: formatSeasonDates(draft) } : draft;
}

/** Returns the season after the last of `seasons`, which are ordered by start date. */
export function draftNextSeason(seasons: readonly SeasonDetails[], today: string): SeasonDetails {
  const lastSeason = seasons.at(-1);
  return draftSeason(seasons, lastSeason ? addDays(lastSeason.endDate, 1) : today);
}

/** Returns the seasons to add so that each of `dates` is in one. */
export function draftMissingSeasons(seasons: readonly SeasonDetails[], dates: readonly string[]): SeasonDetails[] {
  const allSeasons = [...seasons];
  for (const date of dates) {
    if (!allSeasons.some((season) => containsDate(season, date))) allSeasons.push(draftSeason(allSeasons, date));
  }
  return allSeasons.slice(seasons.length);
}

/** Throws if `details` shares a day with one of `otherSeasons`. The error names the date that lies inside it, if any. */
export function checkNoOverlap(details: SeasonDetails, otherSeasons: readonly SeasonDetails[]): void {
  const overlap = otherSeasons.find(
    (other) => other.startDate <= details.endDate && details.startDate <= other.endDate,
  );
  if (!overlap) return;
  throw new UserError(
    `Seasons can’t overlap, and ${overlap.name} runs ${formatSeasonDates(overlap)}.`,
    (['startDate', 'endDate'] as const).find((field) => containsDate(overlap, details[field])),
  );
}

/** Returns why the season can't be deleted, or null if it can. `usages` covers all of its team's seasons. */
export function getDeletionRefusal(usages: readonly SeasonUsage[], seasonId: string): string | null {
  const usage = usages.find((candidate) => candidate.seasonId === seasonId);
  if (usage && usage.fixtureCount + usage.tournamentDayCount > 0) {
    return 'A season can be deleted once it has no fixtures or tournament days.';
  }
  return usage && usages.length === 1 ? 'A team needs at least one season, so this one can’t be deleted.' : null;
}
