import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

/** Keeps a press on content with its own gestures, such as a chart, from opening the menu of the message around it. */
export function PressBoundary({ children, onLongPress }: { children: ReactNode; onLongPress?: () => void }) {
  return (
    <Pressable accessible={false} focusable={false} onLongPress={onLongPress}>
      {children}
    </Pressable>
  );
}
