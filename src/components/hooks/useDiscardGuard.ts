import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_REQUEST, useRequestConfirmation } from '../ui';

/** Asks before the coach leaves an edited form. Call the returned function before navigating away after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // A reset follows a restored backup, after which the form's input has nothing left to be saved into.
    const isConfirmed =
      isLeavingAllowedRef.current || data.action.type === 'RESET' || (await requestConfirmation(DISCARD_REQUEST));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
