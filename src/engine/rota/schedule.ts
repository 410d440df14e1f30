import { range, uniq, windowed } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { UserError } from '@/types/errors';
import { LIMITS } from '@/types/limits';
import type { MinuteRange, RotaOptions } from './types';

export interface Schedule {
  readonly halves: number;
  readonly halfLength: number;
  readonly settings: Pick<RotaOptions, 'changeEvery' | 'customChanges'>;
}

export function sortMinutes(minutes: readonly number[]): number[] {
  return uniq(minutes).sort((a, b) => a - b);
}

/** Returns the ranges between consecutive `boundaries`, which need not be sorted or unique. */
export function splitAtMinutes(boundaries: readonly number[]): MinuteRange[] {
  return windowed(sortMinutes(boundaries), 2).map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
}

export function getBreakMinutes({ halves, halfLength }: Pick<Schedule, 'halves' | 'halfLength'>): number[] {
  return range(1, halves).map((halfCount) => halfCount * halfLength);
}

/**
 * Returns the minutes at which the lineup may change, breaks included. Custom minutes beyond the match are ignored,
 * because a team's last settings may come from a longer match. Throws a `UserError` past the segment limit.
 */
export function getChangeMinutes(schedule: Schedule): number[] {
  const matchMinutes = getMatchMinutes(schedule);
  const { changeEvery, customChanges } = schedule.settings;
  const chosenMinutes = changeEvery === null ? (customChanges ?? []) : range(0, matchMinutes, changeEvery);
  const changeMinutes = sortMinutes([...chosenMinutes, ...getBreakMinutes(schedule)]).filter(
    (minute) => minute > 0 && minute < matchMinutes,
  );
  if (changeMinutes.length >= LIMITS.segmentCount) {
    throw new UserError(
      `That splits the match into ${changeMinutes.length + 1} spells, and the limit is ${LIMITS.segmentCount}. Make changes less often.`,
      changeEvery === null ? 'customChanges' : 'changeEvery',
    );
  }
  return changeMinutes;
}

export interface ParsedCustomChanges {
  /** The accepted minutes together with `existingMinutes`, sorted. */
  readonly minutes: number[];
  /** One message for the coach per rejected entry. */
  readonly errors: string[];
}

/** Reads minutes separated by commas, semicolons or spaces. "30, 10, 10" gives 10 and 30, and one error. */
export function parseCustomChanges(
  text: string,
  matchMinutes: number,
  existingMinutes: readonly number[] = [],
): ParsedCustomChanges {
  const minutes = [...existingMinutes];
  const errors: string[] = [];
  for (const entry of text.split(/[\s,;]+/).filter(Boolean)) {
    const digits = /^(\d+)['’′]?$/.exec(entry)?.[1];
    const minute = Number(digits);
    if (digits === undefined) errors.push(`“${entry}” isn’t a whole number of minutes.`);
    else if (minute < 1 || minute >= matchMinutes) {
      errors.push(`Minute ${minute} isn’t during the match. Use 1 to ${matchMinutes - 1}.`);
    } else if (minutes.includes(minute)) errors.push(`Minute ${minute} is already in the list.`);
    else minutes.push(minute);
  }
  return { minutes: sortMinutes(minutes), errors: uniq(errors) };
}
