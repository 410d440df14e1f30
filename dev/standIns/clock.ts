import type { Clock } from '@/services/types';
import type { PreviewOptions } from '../options';
import { createStoredValue } from './storedValue';

export interface PreviewClock extends Clock {
  advance(milliseconds: number): void;
}

/** Returns a clock that runs at `clockRate` times real speed. It is continuous over a reload; a new tab resets it. */
export function createPreviewClock(namespace: string, { startTime, clockRate: rate }: PreviewOptions): PreviewClock {
  const launchTime = Date.now();
  const storedAnchor = createStoredValue(sessionStorage, `${namespace}:clock`, {
    realTime: launchTime,
    appTime: startTime ? Date.parse(startTime) : launchTime,
    rate,
  });
  let anchor = storedAnchor.read();

  const getNow = () => Math.round(anchor.appTime + (Date.now() - anchor.realTime) * anchor.rate);

  function advance(milliseconds: number): void {
    anchor = { realTime: Date.now(), appTime: getNow() + milliseconds, rate };
    storedAnchor.write(anchor);
  }

  // The stored anchor may have another rate, which applies only up to this launch.
  advance(0);
  return { getNow, advance };
}
