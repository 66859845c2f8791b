import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { PressableScale } from '../../../components/PressableScale';
import { getSeverityAppearance } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column, Row } from '../../../components/Stack';
import { useIsNarrow, useNameLineCount } from '../../../components/useScaledWidth';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { IncidentAge } from '../../incidents/components/IncidentAge';
import { ACTIVE_FILTER, UNACKNOWLEDGED_FILTER } from '../../incidents/filter';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';
import type { Incident } from '../../incidents/types';

function WorstIncidentRow({ incident }: { incident: Incident }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const lineCount = useNameLineCount();
  const labels = [getSeverityAppearance(incident.severity).label, incident.hostName].filter(Boolean);
  return (
    <PressableScale
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
      style={styles.incident}
    >
      <SeverityIcon severity={incident.severity} />
      <Column fill gap="xxs">
        <AppText variant="bodyStrong" color="onAccent" numberOfLines={lineCount}>
          {incident.name}
        </AppText>
        <Row gap="xs" style={isNarrow && styles.stacked}>
          <AppText variant="caption" color="onAccent" numberOfLines={1} style={styles.labels}>
            {labels.join(' · ')}
          </AppText>
          <AppText variant="caption" color="onAccent" style={styles.age}>
            {!isNarrow && '· '}
            <IncidentAge incident={incident} />
          </AppText>
        </Row>
      </Column>
      <AppIcon icon={ChevronRight} size={18} color="onAccent" />
    </PressableScale>
  );
}

export function UnacknowledgedSummaryCard({ dashboard }: { dashboard: Schemas['Dashboard'] }) {
  const styles = useStyles();
  const openIncidents = useOpenIncidents();
  const { unacknowledgedCount, totalCount, worstIncident } = dashboard;

  return (
    <BrandGradient style={styles.card}>
      <Row wrap gap="md" style={styles.summary}>
        <Row wrap style={styles.count}>
          <AppText
            variant={unacknowledgedCount < 100 ? 'metric' : 'display'}
            color="onAccent"
            maxFontSizeMultiplier={1.2}
          >
            {formatCount(unacknowledgedCount)}
          </AppText>
          <Column style={styles.labels}>
            <AppText variant="heading" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
              Unacknowledged
            </AppText>
            <AppText variant="label" color="onAccent">
              {totalCount === 0 ? 'No active incidents' : `of ${formatQuantity(totalCount, 'active incident')}`}
            </AppText>
          </Column>
        </Row>
        {totalCount > 0 && (
          <ActionButton
            isCompact
            flex={1}
            variant="onBrand"
            label="Review"
            icon={ArrowRight}
            isIconTrailing
            onPress={() => openIncidents(unacknowledgedCount > 0 ? UNACKNOWLEDGED_FILTER : ACTIVE_FILTER)}
          />
        )}
      </Row>
      {worstIncident && <WorstIncidentRow incident={worstIncident} />}
    </BrandGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.md, gap: spacing.xs, borderRadius: radii.summary },
  summary: { padding: spacing.md, paddingTop: spacing.sm },
  // The button takes free width only when it has wrapped to its own line.
  count: { flexGrow: 1000, flexShrink: 1, columnGap: spacing.lg, rowGap: 0 },
  labels: { flexShrink: 1 },
  age: { flexShrink: 0 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  incident: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.brandInset,
  },
}));
