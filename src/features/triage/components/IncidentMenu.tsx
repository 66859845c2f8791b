import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState } from 'react';

import { useConnection } from '../../../api';
import { ActionMenuSheet } from '../../../components/ActionMenuSheet';
import { confirmAction } from '../../../components/confirm';
import { copyText } from '../../../components/copyText';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import type { Incident } from '../../incidents/types';
import { useIncidentAction } from '../hooks/useIncidentAction';
import { AddMessageSheet } from './AddMessageSheet';
import { ChangeSeveritySheet } from './ChangeSeveritySheet';

/** The header button with the secondary actions on `incident`. */
export function IncidentMenu({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const { serverUrl } = useConnection();
  const incidentAction = useIncidentAction(incident.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'message' | 'severity' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const closeAfterConfirmation = async () => {
    const isConfirmed = await confirmAction({
      title: 'Close this incident?',
      message:
        incident.source === 'monitor'
          ? 'Nocturn asks Zabbix to close the problem. It shows as resolved once Zabbix has done so.'
          : 'It is resolved at once, and opens again if the sender reports it again.',
      confirmLabel: 'Close incident',
      isDestructive: true,
    });
    if (isConfirmed) incidentAction.mutate({ action: 'close' });
  };

  const actions = [
    {
      label: 'Add message',
      icon: MessageSquarePlus,
      isHidden: !incident.canAcknowledge,
      onPress: () => setOpenSheet('message'),
    },
    {
      label: 'Change severity',
      icon: ArrowUpDown,
      isHidden: !incident.canAcknowledge || incident.status === 'resolved',
      onPress: () => setOpenSheet('severity'),
    },
    {
      label: 'Export timeline',
      icon: FileText,
      onPress: () => navigation.navigate('IncidentTimeline', { incidentId: incident.id }),
    },
    {
      label: 'Copy link',
      icon: Link,
      onPress: () => void copyText(`${serverUrl}/links/incidents/${incident.id}`, 'Link'),
    },
    {
      label: 'Close incident',
      icon: CircleX,
      isDestructive: true,
      isHidden: !incident.canClose || incident.status === 'resolved',
      onPress: () => void closeAfterConfirmation(),
    },
  ];

  return (
    <>
      <HeaderIconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <ActionMenuSheet title="Actions" actions={actions} onClose={closeSheet} />}
      {openSheet === 'message' && <AddMessageSheet incidentId={incident.id} onClose={closeSheet} />}
      {openSheet === 'severity' && <ChangeSeveritySheet incident={incident} onClose={closeSheet} />}
    </>
  );
}
