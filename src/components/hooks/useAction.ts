import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { getErrorMessage } from '@/types/errors';
import { showToast } from '../ui';

export interface Action<Parameters extends unknown[]> {
  /** Keeps its identity between renders, and calls the latest handler. */
  run(...parameters: Parameters): void;
  isRunning: boolean;
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: getErrorMessage(error) });
}

/**
 * Wraps an asynchronous tap handler. A call made while it runs is ignored, so a double tap acts once, and a failure goes
 * to `onError`. Where every tap must count, as in a checklist, call the store and catch with `showErrorToast` instead.
 */
export function useAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Parameters> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const callbacksRef = useRef({ handler, onError });
  useLayoutEffect(() => {
    callbacksRef.current = { handler, onError };
  });

  const run = useCallback((...parameters: Parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    callbacksRef.current
      .handler(...parameters)
      .catch(callbacksRef.current.onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }, []);

  return { run, isRunning };
}
