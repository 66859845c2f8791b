import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { getSeverityAppearance } from '../../../components/severity';
import { Row } from '../../../components/Stack';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { useIsAcknowledgmentPending } from '../hooks/useIncidentOutbox';
import type { Incident } from '../types';
import { IncidentAge } from './IncidentAge';
import { IncidentBadges } from './IncidentBadges';

/** As high as a badge, so that an acknowledgment does not move the rows below. */
const LINE_HEIGHT = 22;

/** One line, on which a badge displaces the age before it truncates the host name. A narrow row has two lines. */
export function IncidentFooter({ incident }: { incident: Incident }) {
  const { id, severity, hostName, status, acknowledged, warRoomId } = incident;
  const { label, tone } = getSeverityAppearance(severity);
  const isPending = useIsAcknowledgmentPending(id);
  const hasBadge = isPending || acknowledged || status === 'resolved' || warRoomId !== undefined;
  const isNarrow = useIsNarrow();
  const height = LINE_HEIGHT * Math.max(1, useWindowDimensions().fontScale);

  const severityAndHost = (
    <Row gap="xs" style={[styles.shrinkable, !isNarrow && { height }]}>
      <AppText variant="labelMedium" tone={tone} style={styles.fixedWidth}>
        {label}
      </AppText>
      {hostName !== '' && (
        <>
          <AppText variant="label" color="textSecondary">
            ·
          </AppText>
          <AppText variant="labelMedium" numberOfLines={1} ellipsizeMode="middle" style={styles.shrinkable}>
            {hostName}
          </AppText>
        </>
      )}
    </Row>
  );
  const age = (
    <AppText variant="label" color="textSecondary" isTabular style={styles.fixedWidth}>
      {!isNarrow && '· '}
      <IncidentAge incident={incident} />
    </AppText>
  );

  return (
    <>
      {isNarrow && severityAndHost}
      <Row gap="xs" style={{ height }}>
        <Row wrap={hasBadge} gap="xs" style={[styles.metadata, { height }]}>
          {!isNarrow && severityAndHost}
          <Row style={{ height }}>{age}</Row>
        </Row>
        <FadeOnChange itemId={id} state={`${status}:${acknowledged}`} style={styles.badges}>
          <IncidentBadges incident={incident} />
        </FadeOnChange>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  metadata: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  fixedWidth: { flexShrink: 0 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
