import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useConnection, useSocketEvent } from '../../../api';
import { useIsLocked } from '../../auth/hooks/useAppLock';
import type { Message } from '../types';

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Reports `newestVisibleMessage` as read, but only while the user can see the screen. */
export function useReadReceipt(newestVisibleMessage: Message | undefined, readSequence: number): void {
  const { socket } = useConnection();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isLocked = useIsLocked();
  const isUnread = newestVisibleMessage !== undefined && newestVisibleMessage.sequence > readSequence;
  const messageId = isUnread && isScreenFocused && isAppFocused && !isLocked ? newestVisibleMessage.id : undefined;

  useEffect(() => {
    if (messageId) socket.send('receipt.read', { messageId });
  }, [socket, messageId]);
  useSocketEvent('connected', () => {
    if (messageId) socket.send('receipt.read', { messageId });
  });
}
