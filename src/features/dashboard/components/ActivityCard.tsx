import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { spacing, useAppTheme, type ColorName } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { ActivityBarChart, CHART_HEIGHT } from './ActivityBarChart';

function LegendItem({ label, color }: { label: string; color: ColorName }) {
  const { colors } = useAppTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

export function ActivityCard({ activity }: { activity: Schemas['HourlyActivity'][] }) {
  const [chartWidth, setChartWidth] = useState(0);
  const formatTotal = (field: 'openedCount' | 'openedHighCount' | 'resolvedCount') =>
    formatCount(activity.reduce((total, hour) => total + hour[field], 0));

  return (
    <SurfaceCard style={styles.card}>
      <Row wrap style={styles.header}>
        <AppText role="heading" variant="heading">
          Last 24 hours
        </AppText>
        <AppText variant="label" color="textSecondary">
          <AppText variant="labelStrong">{formatTotal('openedCount')}</AppText> opened ·{' '}
          <AppText variant="labelStrong">{formatTotal('resolvedCount')}</AppText> resolved
        </AppText>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Incidents opened per hour. ${formatTotal('openedHighCount')} of ${formatTotal('openedCount')} were High or Disaster.`}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {chartWidth > 0 && <ActivityBarChart activity={activity} width={chartWidth} />}
      </View>
      <Row wrap gap="lg">
        <LegendItem label="High or Disaster" color="danger" />
        <LegendItem label="Lower severities" color="chartLine" />
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xxs },
});
