import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { WarRoomButton } from '../../chat/components/WarRoomButton';
import { AcknowledgeSheet } from '../../incidents/components/AcknowledgeSheet';
import { useIsAcknowledgmentPending } from '../../incidents/hooks/useIncidentOutbox';
import type { Incident } from '../../incidents/types';
import { useIncidentAction } from '../hooks/useIncidentAction';

/** After an acknowledgment War room takes the position of Acknowledge, so a double tap cannot unacknowledge. */
export function IncidentActionBar({ incident }: { incident: Incident }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const incidentAction = useIncidentAction(incident.id);
  const isPending = useIsAcknowledgmentPending(incident.id);
  const canAct = incident.canAcknowledge && incident.status === 'problem' && !isPending;
  const canAcknowledge = canAct && !incident.acknowledged;

  return (
    <BottomActionBar>
      {canAct && incident.acknowledged && (
        <ActionButton
          flex={1}
          variant="secondary"
          label="Unacknowledge"
          isBusy={incidentAction.isPending}
          onPress={() => incidentAction.mutate({ action: 'unack' })}
        />
      )}
      <WarRoomButton incident={incident} variant={canAcknowledge ? 'tinted' : 'primary'} flex={2} />
      {canAcknowledge && (
        <ActionButton flex={4} icon={Check} label="Acknowledge" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <AcknowledgeSheet incidents={[incident]} onClose={() => setIsSheetOpen(false)} />}
    </BottomActionBar>
  );
}
