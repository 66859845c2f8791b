import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from '../../../components/severity';
import { Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { radii, sizes, spacing, useAppTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { ACTIVE_FILTER } from '../../incidents/filter';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';

const MAX_INLINE_NAME_LENGTH = 20;

type HostGroup = Schemas['HostGroupCounts'];

function BarSegment({ severity, count }: { severity: number; count: number }) {
  const { icon, solidTone } = getSeverityAppearance(severity);
  const { tint } = useAppTheme().tones[solidTone];
  if (count === 0) return null;
  return (
    <View style={[styles.segment, { flexGrow: count, backgroundColor: tint }]}>
      <AppIcon icon={icon} size={12} tone={solidTone} />
    </View>
  );
}

interface HostGroupRowProps {
  group: HostGroup;
  maxCount: number;
  /** Puts the name above the bar. */
  isStacked: boolean;
}

function HostGroupRow({ group, maxCount, isStacked }: HostGroupRowProps) {
  const openIncidents = useOpenIncidents();
  return (
    <PressableScale
      aria-label={`${group.name}: ${formatCount(group.totalCount)}`}
      onPress={() => openIncidents({ ...ACTIVE_FILTER, hostGroups: [group.name] })}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      <AppText variant="labelStrong" numberOfLines={2} style={!isStacked && styles.name}>
        {group.name}
      </AppText>
      <Row fill={!isStacked}>
        <View style={styles.bar}>
          {SEVERITIES_DESCENDING.map((severity) => (
            <BarSegment key={severity} severity={severity} count={group.severityCounts[severity] ?? 0} />
          ))}
          <View style={{ flexGrow: maxCount - group.totalCount }} />
        </View>
        <AppText variant="bodyStrong" isTabular style={[styles.count, { minWidth: formatCount(maxCount).length * 10 }]}>
          {formatCount(group.totalCount)}
        </AppText>
      </Row>
    </PressableScale>
  );
}

export function HostGroupBarChart({ hostGroups }: { hostGroups: HostGroup[] }) {
  const maxCount = Math.max(...hostGroups.map((group) => group.totalCount));
  const isStacked = useIsNarrow() || hostGroups.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);
  return (
    <SurfaceCard style={styles.card}>
      {hostGroups.map((group) => (
        <HostGroupRow key={group.name} group={group} maxCount={maxCount} isStacked={isStacked} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  stackedRow: { gap: spacing.xxs, paddingVertical: spacing.sm },
  name: { width: '32%', paddingVertical: spacing.xs },
  bar: { flex: 1, flexDirection: 'row' },
  segment: {
    flexBasis: 0,
    minWidth: 18,
    height: 20,
    marginRight: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  count: { textAlign: 'right' },
});
