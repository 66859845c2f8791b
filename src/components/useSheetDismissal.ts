import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durationsMs } from '../theme';
import { confirmAction, DISCARD_CONFIRMATION, type ConfirmOptions } from './confirm';

export interface SheetDismissalProps {
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** The question to ask before closing, for content that cannot be shown again. */
  closeConfirmation?: ConfirmOptions;
  /** Closes the sheet without a question, once its task is done. */
  isCompleted?: boolean;
}

/** Slides the sheet of `sheetRef` out after `dismissSheet` or `isCompleted`, then calls `onClose`. */
export function useSheetDismissal({
  onClose,
  hasUnsavedChanges,
  closeConfirmation,
  isCompleted = false,
}: SheetDismissalProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const isClosing = isDismissed || isCompleted;
  const confirmation = hasUnsavedChanges ? DISCARD_CONFIRMATION : closeConfirmation;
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
    if (isClosing) return;
    if (!confirmation || (await confirmAction(confirmation))) setIsDismissed(true);
  };
  return {
    sheetRef,
    isClosing,
    needsConfirmation: confirmation !== undefined,
    dismissSheet: () => void dismissAfterConfirmation(),
  };
}
