import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useConnection } from './contexts';
import { invalidatePaths } from './queryCache';
import type { SocketEvents } from './socketEvents';
import type { ApiPath } from './types';

const INVALIDATION_INTERVAL_MS = 2_000;

export function useSocketEvent<Type extends keyof SocketEvents>(
  type: Type,
  listener: (data: SocketEvents[Type]) => void,
): void {
  const { socket } = useConnection();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(type, (data) => handleEvent(data)), [socket, type]);
}

/** Refetches the queries of `paths` on the first event of `type`, then at most once per interval during a burst. */
export function useInvalidateOnEvent(type: keyof SocketEvents, paths: readonly ApiPath[]): void {
  const { queryClient } = useConnection();
  const invalidateThrottled = useThrottledCallback(() => invalidatePaths(queryClient, paths), INVALIDATION_INTERVAL_MS);
  useSocketEvent(type, () => void invalidateThrottled());
  useEffect(() => () => invalidateThrottled.cancel(), [invalidateThrottled]);
}
