import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column, Row } from '../../../components/Stack';
import { useNameLineCount } from '../../../components/useScaledWidth';
import type { Incident } from '../types';
import { ConditionBadges } from './IncidentBadges';
import { IncidentFooter } from './IncidentFooter';

/** The content of an incident card: tile, name, severity, host, age and badges. */
export function IncidentSummary({ incident }: { incident: Incident }) {
  const lineCount = useNameLineCount();
  const isTinted = incident.acknowledged || incident.status === 'resolved';
  return (
    <Row gap="lg" style={styles.summary}>
      <FadeOnChange itemId={incident.id} state={`${incident.severity}:${isTinted}`}>
        <SeverityIcon severity={incident.severity} isTinted={isTinted} />
      </FadeOnChange>
      <Column fill gap="xxs">
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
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
});
