import { useEffect, useEffectEvent, useState } from 'react';

import { useConnection } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { useOpenLink } from '../../../navigation/links';
import type { AlertResponse } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';
import { useIsLocked } from '../../auth/hooks/useAppLock';
import { getAlertLink } from '../alertRules';
import { HeldActions, type HeldAction } from '../HeldActions';
import { useConfirmTestReceipt } from './useConfirmTestReceipt';

function toHeldAction({ alert: { incidentId }, action, text = '' }: AlertResponse): HeldAction | undefined {
  if (incidentId === undefined) return undefined;
  if (action === 'acknowledge') return { incidentId };
  return action === 'reply' && text.trim() !== '' ? { incidentId, message: text.trim() } : undefined;
}

function showSaveError(error: unknown): void {
  showErrorToast('Couldn’t save your answer on this phone', error);
}

/** Opens what a notification is about, and puts its Acknowledge and Reply actions in the outbox after unlock. */
export function useAlertResponses(): void {
  const { alerts } = useServices();
  const { outbox, storage } = useConnection();
  const openLink = useOpenLink();
  const confirmTestReceipt = useConfirmTestReceipt();
  const isLocked = useIsLocked();
  const [heldActions] = useState(() => new HeldActions(storage));
  const [handledKeys] = useState(() => new Set<string>());
  const [heldCount, setHeldCount] = useState(0);

  const handleResponse = useEffectEvent(async (response: AlertResponse) => {
    // A cold start can report one response twice: as the launch response and as an event.
    const key = `${response.alert.notificationId} ${response.action}`;
    if (handledKeys.has(key)) return;
    handledKeys.add(key);

    openLink(getAlertLink(response.alert));
    confirmTestReceipt(response.alert);
    const action = toHeldAction(response);
    if (!action) return;
    await heldActions.holdAction(action).catch(showSaveError);
    setHeldCount((count) => count + 1);
  });
  useEffect(() => alerts.subscribeToResponses((response) => handleResponse(response)), [alerts]);

  useEffect(() => {
    if (isLocked) return;
    heldActions
      .releaseActions(({ incidentId, message }) =>
        message === undefined
          ? outbox.enqueue('incident.ack', { ids: [incidentId], message: '', close: false })
          : outbox.enqueue('incident.message', { incidentId, message }),
      )
      .catch(showSaveError);
  }, [isLocked, heldCount, heldActions, outbox]);
}
