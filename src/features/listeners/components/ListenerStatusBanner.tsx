import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { StatusBanner } from '../../../components/StatusBanner';
import { useServices } from '../../../services/ServicesContext';
import { formatQuantity } from '../../../utils/formatCount';
import { useAlertPermission, useServerReadiness } from '../hooks/usePushSetup';

/** Says how many listeners are on, unless something keeps them from ringing. */
export function ListenerStatusBanner({ activeCount }: { activeCount: number }) {
  const navigation = useNavigation();
  const { alerts } = useServices();
  const permission = useAlertPermission().data;
  const readiness = useServerReadiness().data;
  const openReadiness = () => navigation.navigate('Readiness');

  if (permission?.status === 'denied') {
    return (
      <StatusBanner
        tone="danger"
        icon={BellOff}
        title="Notifications are off for Nocturn"
        detail="Open Settings to allow them"
        onPress={() => void alerts.openNotificationSettings()}
      />
    );
  }
  if (activeCount === 0) {
    return <StatusBanner tone="warning" icon={BellOff} title="No listener is on" detail="No incident will alert you" />;
  }
  if (readiness?.relayStatus === 'not_configured') {
    return (
      <StatusBanner
        tone="warning"
        icon={CloudOff}
        title="Background alerts are not set up"
        detail={`Alerts ring only while Nocturn is open${readiness.isMailConfigured ? ', and go to your e-mail' : ''}`}
        onPress={openReadiness}
      />
    );
  }
  return (
    <StatusBanner
      tone="success"
      icon={BellRing}
      title={`${formatQuantity(activeCount, 'listener')} ${activeCount === 1 ? 'is' : 'are'} on`}
      detail="When several match, the highest urgency rings"
      onPress={openReadiness}
    />
  );
}
