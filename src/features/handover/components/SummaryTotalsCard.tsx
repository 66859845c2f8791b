import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { spacing, type ColorName } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { formatMedian } from '../formatSummary';

interface TotalProps {
  label: string;
  value: string;
  isLarge?: boolean;
  color?: ColorName;
}

function Total({ label, value, isLarge, color }: TotalProps) {
  return (
    <Column accessible aria-label={`${label}: ${value}`} fill>
      <AppText variant={isLarge ? 'display' : 'title'} color={color}>
        {value}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </Column>
  );
}

export function SummaryTotalsCard({ summary }: { summary: Schemas['HandoverSummary'] }) {
  const { unacknowledgedCount } = summary;
  return (
    <SurfaceCard style={styles.card}>
      <Row style={styles.row}>
        <Total
          isLarge
          label="Unacknowledged"
          value={formatCount(unacknowledgedCount)}
          color={unacknowledgedCount > 0 ? 'dangerText' : 'successText'}
        />
        <Total isLarge label="Still open" value={formatCount(summary.openCount)} />
      </Row>
      <Divider />
      <Row style={styles.row}>
        <Total label="New" value={formatCount(summary.startedCount)} />
        <Total label="Resolved" value={formatCount(summary.resolvedCount)} />
      </Row>
      <Row style={styles.row}>
        <Total label="Median to acknowledge" value={formatMedian(summary.medianSecondsToAcknowledge)} />
        <Total label="Median to resolve" value={formatMedian(summary.medianSecondsToResolve)} />
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { alignItems: 'flex-start' },
});
