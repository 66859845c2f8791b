import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { buildChartLayout, findNearestPoint, type ChartLayout } from './chartLayout';
import { ChartPlot, type ChartContent } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { describeSeries } from './describeSeries';

interface TimeSeriesChartProps extends ChartContent {
  name: string;
  height: number;
  hasTooltip?: boolean;
}

/** A horizontal drag moves the tooltip; a vertical one is left to the scroll view. */
const DRAG_ACTIVATION_DISTANCE = 6;

export function TimeSeriesChart({ name, height, hasTooltip, ...content }: TimeSeriesChartProps) {
  const { series, units } = content;
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => buildChartLayout(series, units, width, height), [series, units, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={describeSeries(series, name, units)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <ChartPlot {...content} layout={layout} />
        </Svg>
      )}
      {hasTooltip && <TouchLayer {...content} layout={layout} />}
    </View>
  );
}

function TouchLayer({ layout, series, units }: ChartContent & { layout: ChartLayout }) {
  const [touchX, setTouchX] = useState<number>();
  const point = touchX === undefined ? undefined : findNearestPoint(series.points, layout, touchX);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
          .onUpdate(({ x }) => setTouchX(x)),
        Gesture.Tap()
          .runOnJS(true)
          .onEnd(({ x }) => setTouchX(x)),
      ),
    [],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && <ChartTooltip layout={layout} point={point} units={units} />}
      </View>
    </GestureDetector>
  );
}
