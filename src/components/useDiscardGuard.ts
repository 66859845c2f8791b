import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmAction, DISCARD_CONFIRMATION } from './confirm';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 * Returns `disableGuard`: call it after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, confirmation = DISCARD_CONFIRMATION): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmAction(confirmation).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
