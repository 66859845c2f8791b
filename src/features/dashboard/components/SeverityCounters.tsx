import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { spacing, type TextVariant } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { ACTIVE_FILTER } from '../../incidents/filter';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';

function getCountVariant(count: number): TextVariant {
  if (count < 100) return 'titleLarge';
  return count < 1000 ? 'title' : 'bodyStrong';
}

function SeverityCounter({ severity, count }: { severity: number; count: number }) {
  const openIncidents = useOpenIncidents();
  const flexBasis = useIsNarrow() ? '45%' : '30%';
  const { label } = getSeverityAppearance(severity);
  return (
    <SurfaceCard
      accessibilityLabel={`${label}: ${formatCount(count)}`}
      onPress={() => openIncidents({ ...ACTIVE_FILTER, severities: [severity] })}
      style={[styles.counter, { flexBasis }]}
    >
      <Row gap="xxs" style={styles.countRow}>
        <AppText
          variant={getCountVariant(count)}
          color={count === 0 ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {formatCount(count)}
        </AppText>
        <SeverityIcon severity={severity} size={28} isTinted={count === 0} />
      </Row>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </SurfaceCard>
  );
}

/** `severityCounts` is indexed by severity. */
export function SeverityCounters({ severityCounts }: { severityCounts: number[] }) {
  return (
    <Row wrap>
      {SEVERITIES_DESCENDING.map((severity) => (
        <SeverityCounter key={severity} severity={severity} count={severityCounts[severity] ?? 0} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  countRow: { flexGrow: 1, minHeight: 36 },
  count: { flex: 1 },
});
