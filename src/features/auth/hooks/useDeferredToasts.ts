import { useEffect, useRef } from 'react';

import { interceptToasts, showToast, type ToastArguments } from '../../../components/toast';

/**
 * While `isDeferred` is true, keeps the newest toast, or the newest error, and shows it afterwards.
 * Under the lock screen a toast would expire unseen, and a screen reader would read it out.
 */
export function useDeferredToasts(isDeferred: boolean): void {
  const deferredToastRef = useRef<ToastArguments>(undefined);

  useEffect(() => {
    if (isDeferred) {
      return interceptToasts((toast) => {
        if (isErrorToast(toast) || !isErrorToast(deferredToastRef.current)) deferredToastRef.current = toast;
      });
    }
    if (deferredToastRef.current) showToast(...deferredToastRef.current);
    deferredToastRef.current = undefined;
  }, [isDeferred]);
}

function isErrorToast(toast: ToastArguments | undefined): boolean {
  return toast?.[1]?.kind === 'error';
}
