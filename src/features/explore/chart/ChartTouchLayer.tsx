import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '../../../theme';
import type { SeriesPoint } from '../types';
import { findTouchedPoint, type ChartLayout } from './chartLayout';
import { ChartTooltip } from './ChartTooltip';

/** Below the 8 dp at which Android's scroll view takes over a touch. */
const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const HOLD_DURATION_MS = 300;

type PanGesture = ReturnType<typeof Gesture.Pan>;

/** Returns the tooltip's position. It follows a hold or a horizontal drag, and stays after a tap until a second one. */
function useTooltipGesture() {
  const [touchX, setTouchX] = useState<number>();
  const gesture = useMemo(() => {
    const trackFinger = (pan: PanGesture) =>
      pan
        .runOnJS(true)
        .onStart(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x))
        .onEnd(() => setTouchX(undefined));
    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      // Without this, a fast and slightly diagonal scroll passes the horizontal distance in its first event.
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .withTestId('chart-drag');
    const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_DISTANCE)
      .onEnd(({ x }) =>
        setTouchX((shownX) => (shownX !== undefined && Math.abs(shownX - x) < sizes.touchTarget / 4 ? undefined : x)),
      )
      .withTestId('chart-tap');
    return Gesture.Race(trackFinger(drag), trackFinger(hold), tap);
  }, []);
  return { gesture, touchX };
}

interface ChartTouchLayerProps {
  layout: ChartLayout;
  points: SeriesPoint[];
  units: string;
}

export function ChartTouchLayer({ layout, points, units }: ChartTouchLayerProps) {
  const navigation = useNavigation();
  const { gesture, touchX } = useTooltipGesture();
  const point = touchX === undefined ? undefined : findTouchedPoint(points, layout, touchX);
  // From iOS 26 a drag to the right anywhere on a screen closes it. The swipe from the edge remains.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && <ChartTooltip layout={layout} point={point} units={units} />}
      </View>
    </GestureDetector>
  );
}
