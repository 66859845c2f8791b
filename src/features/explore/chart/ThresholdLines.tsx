import { G, Line } from 'react-native-svg';

import { useAppTheme } from '../../../theme';
import type { Threshold } from '../types';
import { formatMeasurement } from '../values/formatValue';
import { ChartAnnotation } from './ChartAxes';
import type { ChartLayout } from './chartLayout';

const LABEL_HEIGHT = 13;

interface ThresholdLinesProps {
  layout: ChartLayout;
  thresholds: Threshold[];
  units: string;
}

/** A threshold outside the value axis has no line, only a label at the nearest edge. */
export function ThresholdLines({ layout, thresholds, units }: ThresholdLinesProps) {
  const { colors } = useAppTheme();
  const { top, bottom, right, fontScale } = layout;
  const labelHeight = LABEL_HEIGHT * fontScale;
  const lines = [...new Set(thresholds.map(({ value }) => value))]
    .sort((first, second) => second - first)
    .map((value) => {
      const y = layout.getY(value);
      const isVisible = layout.includesValue(value);
      const direction = y < top ? 'above' : 'below';
      // With large text, the full phrase would run into the value axis.
      const position = isVisible ? '' : `, ${direction}${fontScale > 1 ? '' : ' this chart'}`;
      const labelY = y < top + labelHeight / 2 ? top + labelHeight : Math.min(y, bottom) - 5;
      return { value, y, isVisible, labelY, label: `Threshold ${formatMeasurement(value, units)}${position}` };
    });

  return lines.map(({ value, y, isVisible, labelY, label }, index) => (
    <G key={value}>
      {isVisible && <Line x1={0} x2={right} y1={y} y2={y} stroke={colors.dangerText} strokeDasharray="4 4" />}
      {Math.abs((lines[index + 1]?.labelY ?? Infinity) - labelY) >= labelHeight && (
        <ChartAnnotation x={0} y={labelY} label={label} color={colors.dangerText} fontScale={fontScale} />
      )}
    </G>
  ));
}
