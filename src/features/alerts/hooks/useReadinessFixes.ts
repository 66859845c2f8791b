import { useNavigation } from '@react-navigation/native';

import { useConnection, type Schemas } from '../../../api';
import { copyText } from '../../../components/copyText';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { useActiveListeners } from '../../listeners/hooks/useListeners';
import { usePushRegistration, useRequestAlertPermission, useSendTest } from '../../listeners/hooks/usePushSetup';
import { exceedsUrgency, URGENCY_STYLES } from '../../listeners/urgency';
import type { ReadinessFix } from '../readinessChecks';

export interface FixAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

/** The test rings like the user's most urgent listener. */
function useTestAction(): FixAction {
  const sendTest = useSendTest();
  const mostUrgent = useActiveListeners().reduce<Schemas['TestNotificationInput']>(
    (highest, { effectiveUrgency: urgency, effectiveTone: tone }) =>
      exceedsUrgency(urgency, highest.urgency) ? { urgency, tone } : highest,
    { urgency: 'normal', tone: URGENCY_STYLES.normal.defaultTone },
  );
  return { label: 'Send a test', isBusy: sendTest.isPending, onPress: () => sendTest.mutate(mostUrgent) };
}

function useRegisterAction(): FixAction {
  const registration = usePushRegistration();
  const registerDevice = async () => {
    const { error } = await registration.refetch();
    if (error) showErrorToast('Couldn’t register this phone', error);
  };
  return { label: 'Register this phone', isBusy: registration.isFetching, onPress: () => void registerDevice() };
}

export function useReadinessFixes(): Record<ReadinessFix, FixAction> {
  const navigation = useNavigation();
  const { alerts } = useServices();
  const { serverUrl } = useConnection();
  const requestPermission = useRequestAlertPermission();
  const relayRequest = `Nocturn at ${serverUrl} can’t alert our phones in the background. Please run a push relay and set PUSH_RELAY_URL on the server (docs/push-relay.md).`;

  return {
    requestPermission: { label: 'Allow notifications', onPress: () => requestPermission.mutate() },
    openSettings: { label: 'Open Settings', onPress: () => void alerts.openNotificationSettings() },
    openDoNotDisturb: { label: 'Allow critical alerts', onPress: () => void alerts.openDoNotDisturbSettings() },
    register: useRegisterAction(),
    copyRelayRequest: { label: 'Copy a note for your admin', onPress: () => void copyText(relayRequest, 'Note') },
    openListeners: { label: 'Open listeners', onPress: () => navigation.navigate('Listeners') },
    openSources: { label: 'See connection status', onPress: () => navigation.navigate('ConnectionStatus') },
    sendTest: useTestAction(),
  };
}
