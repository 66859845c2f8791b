import { useEffect, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';

const MAX_ATTEMPT_COUNT = 30;

/**
 * Scrolls an inverted list, once, so that the row at `unreadIndex` is at the top. The list can do that only after it
 * has measured itself and the row. Returns the props that report both.
 */
export function useUnreadReveal<Row>(list: RefObject<FlatList<Row> | null>, unreadIndex: number) {
  const [hasLayout, setHasLayout] = useState(false);
  const [attempt, setAttempt] = useState({ count: 0, isDue: true });

  useEffect(() => {
    if (!hasLayout || unreadIndex < 0 || !attempt.isDue) return;
    const frame = requestAnimationFrame(() => {
      setAttempt({ count: attempt.count + 1, isDue: false });
      list.current?.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [list, hasLayout, unreadIndex, attempt]);

  return {
    onLayout: () => setHasLayout(true),
    // The row can arrive later, with an older page; the list must then not jump under the user's finger.
    onScrollBeginDrag: () => setAttempt({ count: MAX_ATTEMPT_COUNT, isDue: false }),
    onScrollToIndexFailed: () => setAttempt(({ count }) => ({ count, isDue: count < MAX_ATTEMPT_COUNT })),
  };
}
