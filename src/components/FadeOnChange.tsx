import { useState } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { createFadeIn, durationsMs } from '../theme';

const FADE_IN = createFadeIn(durationsMs.stateChange);

interface FadeOnChangeProps extends Pick<ViewProps, 'children' | 'style'> {
  /** A list that recycles the view for another item changes this, which does not fade. */
  itemId: string;
  state: string;
}

/** Fades `children` in each time that `state` changes. */
export function FadeOnChange({ itemId, state, style, children }: FadeOnChangeProps) {
  const [previous, setPrevious] = useState({ itemId, state, changeCount: 0 });
  if (itemId !== previous.itemId || state !== previous.state) {
    setPrevious({ itemId, state, changeCount: itemId === previous.itemId ? previous.changeCount + 1 : 0 });
  }

  // The key restarts the animation. A remounted view must not be the target of a touch, or the touch never ends.
  return (
    <Animated.View
      key={previous.changeCount}
      style={[style, { pointerEvents: 'none' }, previous.changeCount > 0 && FADE_IN]}
    >
      {children}
    </Animated.View>
  );
}
