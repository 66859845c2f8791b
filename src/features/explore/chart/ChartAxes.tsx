import { G, Line, Text } from 'react-native-svg';

import { typography, useAppTheme } from '../../../theme';
import type { Threshold } from '../types';
import { formatMeasurement } from '../values/formatValue';
import type { ChartLayout } from './chartLayout';

const LABEL_HEIGHT = 13;
const LABEL_BASELINE_OFFSET = 4;
const axisFont = { fontFamily: typography.caption.fontFamily, fontSize: typography.badge.fontSize };
const annotationFont = { fontFamily: typography.badge.fontFamily, fontSize: typography.badge.fontSize };

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { colors } = useAppTheme();
  const { getY, width, right, bottom } = layout;

  return (
    <G>
      {layout.ticks.map(({ value, label }, index) => (
        <G key={index}>
          <Line x1={0} x2={right} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
          <Text
            {...axisFont}
            x={width}
            y={getY(value) + LABEL_BASELINE_OFFSET}
            textAnchor="end"
            fill={colors.textSecondary}
          >
            {label}
          </Text>
        </G>
      ))}
      {layout.timeTicks.map(({ x, label }) => (
        <Text key={x} {...axisFont} x={x} y={bottom + 19} textAnchor="middle" fill={colors.textSecondary}>
          {label}
        </Text>
      ))}
    </G>
  );
}

interface ChartAnnotationProps {
  x: number;
  y: number;
  textAnchor?: 'start' | 'end';
  label: string;
  color: string;
}

/** A label inside the plot. Its outline keeps it readable where the line crosses it. */
export function ChartAnnotation({ label, color, ...position }: ChartAnnotationProps) {
  const { colors } = useAppTheme();
  return (
    <G>
      <Text
        {...annotationFont}
        {...position}
        fill={colors.surface}
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinejoin="round"
      >
        {label}
      </Text>
      <Text {...annotationFont} {...position} fill={color}>
        {label}
      </Text>
    </G>
  );
}

interface ThresholdLinesProps {
  layout: ChartLayout;
  thresholds: Threshold[];
  units: string;
}

/** A threshold outside the value axis has no line, only a label at the nearest edge. */
export function ThresholdLines({ layout, thresholds, units }: ThresholdLinesProps) {
  const { colors } = useAppTheme();
  const { top, bottom, right } = layout;
  const lines = [...new Set(thresholds.map(({ value }) => value))]
    .sort((first, second) => second - first)
    .map((value) => {
      const y = layout.getY(value);
      const isVisible = layout.includesValue(value);
      const position = isVisible ? '' : `, ${y < top ? 'above' : 'below'} this chart`;
      const labelY = y < top + LABEL_HEIGHT / 2 ? top + LABEL_HEIGHT : Math.min(y, bottom) - 5;
      return { value, y, isVisible, labelY, label: `Threshold ${formatMeasurement(value, units)}${position}` };
    });

  return lines.map(({ value, y, isVisible, labelY, label }, index) => (
    <G key={value}>
      {isVisible && <Line x1={0} x2={right} y1={y} y2={y} stroke={colors.dangerText} strokeDasharray="4 4" />}
      {Math.abs((lines[index + 1]?.labelY ?? Infinity) - labelY) >= LABEL_HEIGHT && (
        <ChartAnnotation x={0} y={labelY} label={label} color={colors.dangerText} />
      )}
    </G>
  ));
}
