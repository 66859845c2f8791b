import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durationsMs } from '../theme';
import { confirmDiscard } from './confirm';

/** `dismissSheet` asks about unsaved changes, slides the sheet of `sheetRef` out, then calls `onClose`. */
export function useSheetDismissal(onClose: () => void, hasUnsavedChanges = false) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isClosing) return;
    // Unlike `close`, this is not interrupted when the keyboard hides.
    sheetRef.current?.forceClose({ duration: durationsMs.sheetOut });
    Keyboard.dismiss();
    // The sheet reports no close before its first layout, so a timer ends the dismissal.
    const timer = setTimeout(() => handleClose(), durationsMs.sheetOut);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const dismissAfterConfirmation = async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) setIsClosing(true);
  };
  return { sheetRef, isClosing, dismissSheet: () => void dismissAfterConfirmation() };
}
