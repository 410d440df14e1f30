import moment from 'moment';
import type { Season } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';

export type SeasonDraft = Pick<Season, 'name' | 'startDate' | 'endDate'>;

/** `date` is a calendar date in its stored form. */
export function findSeason(seasons: readonly Season[], date: string): Season | undefined {
  return seasons.find((season) => season.startDate <= date && date <= season.endDate);
}

/** Returns the season that contains `today`, otherwise the latest that has begun, otherwise the first. */
export function getCurrentSeason(seasons: readonly Season[], today: string): Season | undefined {
  return seasons.filter((season) => season.startDate <= today).at(-1) ?? seasons[0];
}

function addDays(date: string, dayCount: number): string {
  return formatIsoDate(moment(date).add(dayCount, 'days'));
}

/** Returns the 1 August to 31 July season around `date`, shortened so that it overlaps none of `seasons`. */
export function draftSeason(seasons: readonly Season[], date: string): SeasonDraft {
  const year = moment(date).year();
  const startYear = date >= `${year}-08-01` ? year : year - 1;
  const startDates = seasons.filter((season) => season.endDate < date).map((season) => addDays(season.endDate, 1));
  const endDates = seasons.filter((season) => season.startDate > date).map((season) => addDays(season.startDate, -1));
  return {
    name: `${startYear}/${String(startYear + 1).slice(-2)}`,
    startDate: [`${startYear}-08-01`, ...startDates].sort().reverse()[0],
    endDate: [`${startYear + 1}-07-31`, ...endDates].sort()[0],
  };
}
