import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Incident } from '../../incidents/types';
import { describeNotAlerted, formatNextFollowUp, formatNotifiedCount } from '../deliveryText';
import { useDeliveryLog } from '../hooks/useDeliveryLog';
import { useMutes } from '../hooks/useMutes';
import { MuteRow } from './MuteRow';
import { MuteSheet } from './MuteSheet';

function describeLog({ nextFollowUpAt, notAlertedReason }: Schemas['DeliveryLog']): string {
  if (nextFollowUpAt) return formatNextFollowUp(nextFollowUpAt);
  return notAlertedReason ? describeNotAlerted(notAlertedReason) : 'See who, when and how';
}

/** The incident screen's entry to the delivery log, and the user's mutes of the incident. */
export function IncidentAlertsSection({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const log = useDeliveryLog(incident.id).data;
  const mutes = useMutes(incident.id).data ?? [];
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title="Alerts" />
      <ListCard>
        <ListRow
          icon={BellRing}
          tone="accent"
          title={log ? formatNotifiedCount(log.notifiedUserCount) : 'Delivery log'}
          subtitle={log ? describeLog(log) : 'See who, when and how'}
          onPress={() => navigation.navigate('DeliveryLog', { incidentId: incident.id })}
        />
        {mutes.map((mute) => (
          <MuteRow key={mute.id} mute={mute} isLabelHidden />
        ))}
        <ListRow
          icon={VolumeOff}
          tone="neutral"
          title={mutes.length > 0 ? 'Extend or add a mute' : 'Mute for me'}
          subtitle="This incident, its trigger or its host"
          onPress={() => setIsMuteSheetOpen(true)}
        />
      </ListCard>
      {isMuteSheetOpen && <MuteSheet incident={incident} onClose={() => setIsMuteSheetOpen(false)} />}
    </>
  );
}
