import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { getSeverityStyle, SEVERITIES_DESCENDING } from '../../../components/severity';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { radii, sizes, spacing, useAppTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { ACTIVE_FILTER } from '../../incidents/filter';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';

type HostGroup = Schemas['HostGroupCounts'];

function BarSegment({ severity, count }: { severity: number; count: number }) {
  const { icon, solidTone } = getSeverityStyle(severity);
  const { tint } = useAppTheme().tones[solidTone];
  if (count === 0) return null;
  return (
    <View style={[styles.segment, { flexGrow: count, backgroundColor: tint }]}>
      <AppIcon icon={icon} size={12} tone={solidTone} />
    </View>
  );
}

function HostGroupRow({ group, maxCount }: { group: HostGroup; maxCount: number }) {
  const openIncidents = useOpenIncidents();
  return (
    <PressableScale
      aria-label={`${group.name}: ${formatCount(group.totalCount)}`}
      onPress={() => openIncidents({ ...ACTIVE_FILTER, hostGroups: [group.name] })}
      style={styles.row}
    >
      <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
        {group.name}
      </AppText>
      <View style={styles.bar}>
        {SEVERITIES_DESCENDING.map((severity) => (
          <BarSegment key={severity} severity={severity} count={group.severityCounts[severity] ?? 0} />
        ))}
        <View style={{ flexGrow: maxCount - group.totalCount }} />
      </View>
      <AppText variant="bodyStrong" isTabular style={[styles.count, { minWidth: formatCount(maxCount).length * 10 }]}>
        {formatCount(group.totalCount)}
      </AppText>
    </PressableScale>
  );
}

export function HostGroupBarChart({ hostGroups }: { hostGroups: HostGroup[] }) {
  const maxCount = Math.max(...hostGroups.map((group) => group.totalCount));
  return (
    <SurfaceCard style={styles.card}>
      {hostGroups.map((group) => (
        <HostGroupRow key={group.name} group={group} maxCount={maxCount} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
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
