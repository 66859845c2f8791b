import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { SeverityBadge } from '../../../components/SeverityBadge';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { spacing } from '../../../theme';
import { formatAge } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { FlappingBadge } from '../../explore/components/FlappingBadge';
import { useIsAcknowledgmentPending } from '../../incidents/hooks/useIncidentOutbox';
import type { Incident } from '../../incidents/types';

function AcknowledgmentBadge({ incident }: { incident: Incident }) {
  if (useIsAcknowledgmentPending(incident.id)) return <StatusBadge label="Pending" icon={Clock} />;
  return incident.acknowledged ? (
    <StatusBadge label="ACK" tone="success" icon={Check} />
  ) : (
    <StatusBadge label="Unacknowledged" />
  );
}

export function IncidentHeading({ incident }: { incident: Incident }) {
  const now = useNow();
  const age = formatAge(incident.startedAt, incident.resolvedAt ?? now);
  const isResolved = incident.status === 'resolved';

  return (
    <Column gap="md" style={styles.heading}>
      <Row wrap gap="sm">
        <SeverityBadge severity={incident.severity} isSolid={!isResolved && !incident.acknowledged} />
        {isResolved ? (
          <StatusBadge label={`Resolved after ${age}`} tone="success" icon={CircleCheck} />
        ) : (
          <StatusBadge label={`Problem for ${age}`} tone="danger" />
        )}
        <FadeOnChange itemId={incident.id} state={String(incident.acknowledged)}>
          <AcknowledgmentBadge incident={incident} />
        </FadeOnChange>
        <FlappingBadge incident={incident} />
      </Row>
      <AppText selectable role="heading" variant="title">
        {incident.name}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
