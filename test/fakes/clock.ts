import type { MomentInput } from 'moment';
import moment from 'moment';
import type { Clock } from '@/services/types';

/** A Monday, five days before the default fixture's kick-off. */
export const DEFAULT_NOW = '2027-01-11T09:00';

/** Stands still until a test moves it. */
export interface FakeClock extends Clock {
  setNow(value: MomentInput): void;
  advanceSeconds(secondCount: number): void;
  advanceMinutes(minuteCount: number): void;
}

export function createFakeClock(): FakeClock {
  let now = moment(DEFAULT_NOW).valueOf();
  return {
    getNow: () => now,
    setNow(value) {
      now = moment(value).valueOf();
    },
    advanceSeconds(secondCount) {
      now += secondCount * 1000;
    },
    advanceMinutes(minuteCount) {
      now += minuteCount * 60_000;
    },
  };
}
