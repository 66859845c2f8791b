import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles, radii, spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/formatTime';
import type { SeriesPoint } from '../types';
import { formatMeasurement } from '../values/formatValue';
import type { ChartLayout } from './chartLayout';

const MARKER_SIZE = 12;

interface ChartTooltipProps {
  layout: ChartLayout;
  point: SeriesPoint;
  units: string;
}

/** A cursor on `point`, with its value above the chart, where the finger does not cover it. */
export function ChartTooltip({ layout, point, units }: ChartTooltipProps) {
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const x = layout.getX(point.at);
  const [minimum, average, maximum] = [point.min, point.avg, point.max].map((value) => formatMeasurement(value, units));
  const labelLeft = Math.max(0, Math.min(x - labelWidth / 2, layout.width - labelWidth));

  return (
    <View style={styles.overlay}>
      <View style={[styles.cursor, { left: x, top: layout.top, height: layout.bottom - layout.top }]} />
      <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: layout.getY(point.avg) - MARKER_SIZE / 2 }]} />
      <View
        testID="chart-tooltip"
        onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}
        style={[styles.label, { left: labelLeft, marginBottom: -layout.top }]}
      >
        <AppText variant="labelStrong" color="onSurfaceInverse" isCentered isTabular>
          {average}
        </AppText>
        <AppText variant="caption" color="onSurfaceInverse" isCentered isTabular>
          {formatTimestamp(point.at)}
          {minimum !== maximum && ` · ${minimum} to ${maximum}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.borderStrong },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.chartLine,
  },
  label: {
    position: 'absolute',
    bottom: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceInverse,
  },
}));
