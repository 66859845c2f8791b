import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useChartFontScale } from '../../../components/useChartFontScale';
import { buildChartLayout } from './chartLayout';
import { ChartPlot, type ChartContent } from './ChartPlot';
import { ChartTouchLayer } from './ChartTouchLayer';
import { describeSeries } from './describeSeries';

interface TimeSeriesChartProps extends ChartContent {
  name: string;
  height: number;
  hasTooltip?: boolean;
}

export function TimeSeriesChart({ name, height, hasTooltip, ...content }: TimeSeriesChartProps) {
  const { series, units } = content;
  const [width, setWidth] = useState(0);
  const fontScale = useChartFontScale();
  const layout = useMemo(
    () => buildChartLayout(series, units, width, height, fontScale),
    [series, units, width, height, fontScale],
  );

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
      {hasTooltip && <ChartTouchLayer layout={layout} points={series.points} units={units} />}
    </View>
  );
}
