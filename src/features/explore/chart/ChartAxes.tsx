import { G, Line, Text } from 'react-native-svg';

import { typography, useAppTheme } from '../../../theme';
import type { ChartLayout } from './chartLayout';

const LABEL_BASELINE_OFFSET = 4;
const TIME_LABEL_BASELINE_OFFSET = 19;

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { colors } = useAppTheme();
  const { getY, width, right, bottom, fontScale } = layout;
  const axisFont = { fontFamily: typography.caption.fontFamily, fontSize: typography.badge.fontSize * fontScale };

  return (
    <G>
      {layout.ticks.map(({ value, label }, index) => (
        <G key={index}>
          <Line x1={0} x2={right} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
          <Text
            {...axisFont}
            x={width}
            y={getY(value) + LABEL_BASELINE_OFFSET * fontScale}
            textAnchor="end"
            fill={colors.textSecondary}
          >
            {label}
          </Text>
        </G>
      ))}
      {layout.timeTicks.map(({ x, label }) => (
        <Text
          key={x}
          {...axisFont}
          x={x}
          y={bottom + TIME_LABEL_BASELINE_OFFSET * fontScale}
          textAnchor="middle"
          fill={colors.textSecondary}
        >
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
  fontScale: number;
}

/** A label inside the plot. Its outline keeps it readable where the line crosses it. */
export function ChartAnnotation({ label, color, fontScale, ...position }: ChartAnnotationProps) {
  const { colors } = useAppTheme();
  const annotationFont = { fontFamily: typography.badge.fontFamily, fontSize: typography.badge.fontSize * fontScale };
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
