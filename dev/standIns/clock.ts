import type { Clock } from '@/services/types';
import { createStoredValue } from './storedValue';

export interface PreviewClock extends Clock {
  advance(milliseconds: number): void;
}

/** Returns a clock that runs at `rate` times real speed. It is continuous over a reload, and a new tab resets it. */
export function createPreviewClock(namespace: string, rate: number): PreviewClock {
  const launchTime = Date.now();
  const storedAnchor = createStoredValue(sessionStorage, `${namespace}:clock`, {
    realTime: launchTime,
    appTime: launchTime,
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
