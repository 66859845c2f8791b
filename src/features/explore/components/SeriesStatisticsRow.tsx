import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { createStyles, spacing } from '../../../theme';
import { findBreachedThreshold } from '../chart/thresholds';
import type { Series } from '../types';
import { formatAlignedMeasurements } from '../values/formatValue';

const STATISTICS = [
  { key: 'min', label: 'Minimum' },
  { key: 'avg', label: 'Average' },
  { key: 'max', label: 'Maximum' },
] as const;

export function SeriesStatisticsRow({ series, units }: { series: Series | undefined; units: string }) {
  const styles = useStyles();
  const statistics = series?.statistics;
  const values = statistics ? STATISTICS.map(({ key }) => statistics[key]) : [];
  const formattedValues = formatAlignedMeasurements(values, units);
  return (
    <Row style={styles.row}>
      {STATISTICS.map(({ key, label }, index) => {
        const value = values[index];
        const isBreached = value !== undefined && findBreachedThreshold(series?.thresholds ?? [], value) !== undefined;
        return (
          <Column key={key} accessible fill style={[styles.cell, index > 0 && styles.divided]}>
            <AppText
              variant="bodyStrong"
              color={isBreached ? 'dangerText' : 'textPrimary'}
              isCentered
              isTabular
              adjustsFontSizeToFit
              numberOfLines={1}
            >
              {formattedValues[index] ?? '–'}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 0, paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
