import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getErrorMessage } from '@/types/errors';
import { useRevisionStore } from './hooks';

export interface LoadResult {
  /** Null unless the latest load failed. */
  errorMessage: string | null;
  retry(): void;
}

/** Runs the memoised store action `load` when the screen gains focus, and after every write while it has focus. */
export function useLoadOnFocus(load: () => Promise<void>): LoadResult {
  const revisionStore = useRevisionStore();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runLoad = useCallback(() => {
    load().then(
      () => setErrorMessage(null),
      (error: unknown) => setErrorMessage(getErrorMessage(error)),
    );
  }, [load]);

  useFocusEffect(
    useCallback(() => {
      runLoad();
      return revisionStore.subscribe(runLoad);
    }, [revisionStore, runLoad]),
  );

  return { errorMessage, retry: runLoad };
}
