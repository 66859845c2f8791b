import { useState } from 'react';

/** Closes a ModalSheet from its own buttons, with its animation. Spread `sheetProps` on the sheet. */
export function useSheetCompletion(onClose: () => void) {
  const [completion, setCompletion] = useState<{ nextAction?: () => void } | null>(null);
  const handleClose = () => {
    setCompletion(null);
    onClose();
    completion?.nextAction?.();
  };

  return {
    sheetProps: { isCompleted: completion !== null, onClose: handleClose },
    closeSheet: () => setCompletion({}),
    /** Calls `nextAction` after `onClose`, so it can open another sheet or a screen. */
    closeSheetBefore: (nextAction: () => void) => setCompletion({ nextAction }),
  };
}
