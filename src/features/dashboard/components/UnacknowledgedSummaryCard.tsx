import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { PressableScale } from '../../../components/PressableScale';
import { getSeverityStyle } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column, Row } from '../../../components/Stack';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { IncidentAge } from '../../incidents/components/IncidentAge';
import { ACTIVE_FILTER, UNACKNOWLEDGED_FILTER } from '../../incidents/filter';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';
import type { Incident } from '../../incidents/types';

function WorstIncidentRow({ incident }: { incident: Incident }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const labels = [getSeverityStyle(incident.severity).label, incident.hostName].filter(Boolean);
  return (
    <PressableScale
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
      style={styles.incident}
    >
      <SeverityIcon severity={incident.severity} />
      <Column fill gap="xxs">
        <AppText variant="bodyStrong" color="onAccent" numberOfLines={2}>
          {incident.name}
        </AppText>
        <AppText variant="caption" color="onAccent" numberOfLines={2}>
          {labels.join(' · ')} · <IncidentAge incident={incident} />
        </AppText>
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
      <Row gap="lg" style={styles.summary}>
        <Row fill wrap style={styles.count}>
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
            variant="onBrand"
            label="Review"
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
  count: { columnGap: spacing.lg, rowGap: 0 },
  labels: { flexShrink: 1 },
  incident: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.brandInset,
  },
}));
