import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Schemas } from '../../../../api';
import { ActionButton } from '../../../../components/ActionButton';
import { IconTile } from '../../../../components/IconTile';
import { SeverityIcon } from '../../../../components/SeverityIcon';
import { SurfaceCard } from '../../../../components/SurfaceCard';
import { spacing } from '../../../../theme';
import { AcknowledgeSheet } from '../../../incidents/components/AcknowledgeSheet';
import { IncidentAge } from '../../../incidents/components/IncidentAge';
import { IncidentBadges } from '../../../incidents/components/IncidentBadges';
import { useIsAcknowledgmentPending } from '../../../incidents/hooks/useIncidentOutbox';
import { useIncident } from '../../../incidents/hooks/useIncidents';
import { CardAccessGuard, CardStateView } from './CardStateView';
import { EntitySummary, SeverityAndHost } from './EntitySummary';

interface IncidentCardProps {
  incidentId: string;
  /** The card of a war room offers Acknowledge, and needs no "War room" badge. */
  isPinned?: boolean;
  onLongPress?: () => void;
}

export function IncidentCard({ incidentId, isPinned, onLongPress }: IncidentCardProps) {
  const navigation = useNavigation();
  const query = useIncident(incidentId);

  return (
    <CardStateView query={query}>
      {(incident) => (
        <>
          <EntitySummary
            leading={
              incident.status === 'resolved' ? (
                <IconTile icon={CircleCheck} tone="success" />
              ) : (
                <SeverityIcon severity={incident.severity} isTinted={incident.acknowledged} />
              )
            }
            title={incident.name}
            metadata={
              <>
                <SeverityAndHost {...incident} /> · <IncidentAge incident={incident} />
              </>
            }
            badges={<IncidentBadges incident={isPinned ? { ...incident, warRoomId: undefined } : incident} />}
            isLive={!query.isError}
            isFullWidth={isPinned}
            onPress={() => navigation.navigate('IncidentDetail', { incidentId })}
            onLongPress={onLongPress}
          />
          {isPinned && <AcknowledgeButton incident={incident} />}
        </>
      )}
    </CardStateView>
  );
}

function AcknowledgeButton({ incident }: { incident: Schemas['Incident'] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = useIsAcknowledgmentPending(incident.id);

  const isOffered = incident.canAcknowledge && incident.status === 'problem' && !incident.acknowledged && !isPending;
  return (
    <>
      {isOffered && (
        <ActionButton
          label="Acknowledge"
          icon={Check}
          variant="tinted"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <AcknowledgeSheet incidents={[incident]} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PinnedIncidentCard({ incidentId, sourceId }: { incidentId: string; sourceId: string }) {
  // With the keyboard open, the messages need the space. The card stays mounted, since it owns a sheet.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <SurfaceCard style={[styles.pinned, isKeyboardVisible && styles.hidden]}>
      <CardAccessGuard sourceId={sourceId}>
        <IncidentCard incidentId={incidentId} isPinned />
      </CardAccessGuard>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.md, padding: spacing.lg },
  hidden: { display: 'none' },
});
