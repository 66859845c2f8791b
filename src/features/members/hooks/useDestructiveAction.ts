import { useMutation } from '@tanstack/react-query';

import { confirmAction } from '../../../components/confirm';
import { showErrorToast, showToast } from '../../../components/toast';
import { useRefreshMembers } from './useRefreshMembers';

interface DestructiveAction {
  confirmation: { title: string; message: string; confirmLabel: string };
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  failureTitle: string;
  onSuccess?: () => void;
}

/** Asks for confirmation, sends the request, reports the outcome and refreshes the member lists. */
export function useDestructiveAction({
  confirmation,
  sendRequest,
  successMessage,
  failureTitle,
  onSuccess,
}: DestructiveAction) {
  const refreshMembers = useRefreshMembers();
  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showToast(successMessage);
      onSuccess?.();
    },
    onError: (error) => showErrorToast(failureTitle, error),
    onSettled: () => void refreshMembers(),
  });

  async function confirmAndSend() {
    if (await confirmAction({ ...confirmation, isDestructive: true })) mutate();
  }

  return { startAction: () => void confirmAndSend(), isPending };
}
