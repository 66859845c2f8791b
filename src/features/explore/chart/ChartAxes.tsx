import { G, Line, Text } from 'react-native-svg';

import { typography, useAppTheme } from '../../../theme';
import type { ChartLayout } from './chartLayout';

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
