import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { getSeverityStyle } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column, Row } from '../../../components/Stack';
import { useScaledWidth } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { useIsAcknowledgmentPending } from '../hooks/useIncidentOutbox';
import type { Incident } from '../types';
import { IncidentAge } from './IncidentAge';
import { ConditionBadges, IncidentBadges } from './IncidentBadges';

const MIN_SINGLE_LINE_WIDTH = 330;
/** As high as a badge, so that an acknowledgment does not move the rows below. */
const FOOTER_HEIGHT = 22;

/** One line, on which a badge displaces the age before it truncates the host name. Large text wraps instead. */
function IncidentFooter({ incident }: { incident: Incident }) {
  const { id, severity, hostName, status, acknowledged, warRoomId } = incident;
  const { label, tone } = getSeverityStyle(severity);
  const isPending = useIsAcknowledgmentPending(id);
  const hasBadge = isPending || acknowledged || status === 'resolved' || warRoomId !== undefined;
  const isMultiline = useScaledWidth() < MIN_SINGLE_LINE_WIDTH;
  const lineHeight = FOOTER_HEIGHT * useWindowDimensions().fontScale;

  return (
    <Row wrap={isMultiline} gap="xs">
      <Row wrap={isMultiline || hasBadge} gap="xs" style={[styles.metadata, !isMultiline && { height: lineHeight }]}>
        <Row gap="xs" style={[styles.shrinkable, { height: lineHeight }]}>
          <AppText variant="labelMedium" tone={tone} style={styles.fixedWidth}>
            {label}
          </AppText>
          {hostName !== '' && (
            <AppText variant="labelMedium" numberOfLines={1} ellipsizeMode="middle" style={styles.shrinkable}>
              · {hostName}
            </AppText>
          )}
        </Row>
        <AppText variant="label" color="textSecondary" isTabular style={styles.fixedWidth}>
          · <IncidentAge incident={incident} />
        </AppText>
      </Row>
      <FadeOnChange itemId={id} state={`${status}:${acknowledged}`} style={styles.badges}>
        <IncidentBadges incident={incident} />
      </FadeOnChange>
    </Row>
  );
}

/** The content of an incident card: tile, name, severity, host, age and badges. */
export function IncidentSummary({ incident }: { incident: Incident }) {
  const isTinted = incident.acknowledged || incident.status === 'resolved';
  return (
    <Row gap="lg" style={styles.summary}>
      <FadeOnChange itemId={incident.id} state={`${incident.severity}:${isTinted}`}>
        <SeverityIcon severity={incident.severity} isTinted={isTinted} />
      </FadeOnChange>
      <Column fill gap="xxs">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {incident.name}
        </AppText>
        <IncidentFooter incident={incident} />
        <ConditionBadges incident={incident} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  metadata: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  fixedWidth: { flexShrink: 0 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
