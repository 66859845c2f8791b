import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { getSeverityStyle } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column, Row } from '../../../components/Stack';
import type { Incident } from '../types';
import { IncidentAge } from './IncidentAge';
import { ConditionBadges, IncidentBadges } from './IncidentBadges';

// Below this width a badge would truncate most of the host name, so it may wrap to its own line.
const MIN_SINGLE_LINE_WIDTH = 380;

/** The content of an incident card: tile, name, severity, host, age and badges. */
export function IncidentSummary({ incident }: { incident: Incident }) {
  const { label, tone } = getSeverityStyle(incident.severity);
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row gap="lg" style={styles.summary}>
      <SeverityIcon severity={incident.severity} isTinted={incident.acknowledged || incident.status === 'resolved'} />
      <Column fill gap="xxs">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {incident.name}
        </AppText>
        <Row wrap={width / fontScale < MIN_SINGLE_LINE_WIDTH} gap="xs" style={styles.footer}>
          <Row gap="xs" style={styles.metadata}>
            <AppText variant="labelMedium" tone={tone} style={styles.fixedWidth}>
              {label}
            </AppText>
            {incident.hostName !== '' && (
              <AppText variant="labelMedium" numberOfLines={1} ellipsizeMode="middle" style={styles.hostName}>
                · {incident.hostName}
              </AppText>
            )}
            <AppText variant="label" color="textSecondary" isTabular style={styles.fixedWidth}>
              · <IncidentAge incident={incident} />
            </AppText>
          </Row>
          <IncidentBadges incident={incident} />
        </Row>
        <ConditionBadges incident={incident} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  // As high as a badge, so that an acknowledgment does not move the rows below.
  footer: { minHeight: 22 },
  metadata: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  hostName: { flexShrink: 1 },
  fixedWidth: { flexShrink: 0 },
});
