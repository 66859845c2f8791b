import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSocketEvent, type Schemas } from '../../../api';
import { showToast } from '../../../components/toast';
import type { Alert } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';
import { playHaptic } from '../../../utils/haptics';
import { useIsLocked } from '../../auth/hooks/useAppLock';
import { exceedsUrgency } from '../../listeners/urgency';
import { getAwaitedIncidentId, insertAlert } from '../alertRules';
import { useConfirmTestReceipt } from './useConfirmTestReceipt';

/** Within this time of a tone, only a more urgent alert starts another one. */
const TONE_INTERVAL_MS = 3_000;

function isAnswered({ acknowledged, status }: Schemas['IncidentState']): boolean {
  return acknowledged || status === 'resolved';
}

/** Returns a function that plays an alert's tone and haptics. In the background the push does that. */
function useRingAlert(): (alert: Alert) => void {
  const { alerts, appState } = useServices();
  const isInBackgroundRef = useRef(false);
  const lastRingRef = useRef<{ urgency: Alert['urgency']; time: number }>({ urgency: 'low', time: 0 });
  useEffect(() => appState.subscribe((state) => (isInBackgroundRef.current = state === 'background')), [appState]);

  return ({ urgency, tone }) => {
    const lastRing = lastRingRef.current;
    const isRepetition = Date.now() - lastRing.time < TONE_INTERVAL_MS && !exceedsUrgency(urgency, lastRing.urgency);
    if (urgency === 'low' || isInBackgroundRef.current || isRepetition) return;
    lastRingRef.current = { urgency, time: Date.now() };
    playHaptic('warning');
    void alerts.playTone(tone);
  };
}

function useIsConversationOpen(): (conversationId: string | undefined) => boolean {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  return (conversationId) => {
    const route = navigation.getState()?.routes.at(-1);
    const params: { conversationId?: string } | undefined = route?.params;
    return !isLocked && route?.name === 'Conversation' && params?.conversationId === conversationId;
  };
}

/** The alerts to show inside the app, most urgent first. Each arrives by socket and by push, and rings once. */
export function useIncomingAlerts() {
  const { alerts } = useServices();
  const ringAlert = useRingAlert();
  const isConversationOpen = useIsConversationOpen();
  const confirmTestReceipt = useConfirmTestReceipt();
  const [seenIds] = useState(() => new Set<string>());
  const [shownAlerts, setShownAlerts] = useState<Alert[]>([]);

  const dismissAlerts = (shouldDismiss: (alert: Alert) => boolean) => {
    if (shownAlerts[0] && shouldDismiss(shownAlerts[0])) alerts.stopTone();
    setShownAlerts((current) =>
      current.some(shouldDismiss) ? current.filter((alert) => !shouldDismiss(alert)) : current,
    );
  };

  const receiveAlert = (alert: Alert) => {
    // The Test button has already played the tone.
    if (alert.kind === 'test' || seenIds.has(alert.notificationId)) return;
    seenIds.add(alert.notificationId);
    if (alert.kind !== 'call_out' && isConversationOpen(alert.conversationId)) return;
    setShownAlerts((current) => insertAlert(current, alert));
    ringAlert(alert);
  };

  const receivePush = useEffectEvent((alert: Alert) => {
    if (alert.kind === 'test') showToast('The test reached this phone');
    confirmTestReceipt(alert);
    receiveAlert(alert);
  });
  useEffect(() => alerts.subscribeToPushes((alert) => receivePush(alert)), [alerts]);
  useSocketEvent('notification.new', receiveAlert);

  useSocketEvent('incident.update', ({ incidents }) => {
    const answeredIds: (string | undefined)[] = incidents.filter(isAnswered).map(({ id }) => id);
    dismissAlerts((alert) => answeredIds.includes(getAwaitedIncidentId(alert)));
  });

  return { shownAlerts, dismissAlerts };
}
