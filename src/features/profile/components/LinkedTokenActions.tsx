import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { confirmAction } from '../../../components/confirm';
import { Row } from '../../../components/Stack';
import { showErrorToast, showToast } from '../../../components/toast';

export function LinkedTokenActions({ token }: { token: Schemas['PersonalToken'] }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: token.serverId } };
  const refreshTokens = () => invalidatePaths(queryClient, ['/personal-tokens']);

  const tokenTest = api.useMutation('post', '/servers/{id}/personal-token/test', {
    onSuccess: ({ status }) =>
      status === 'linked' ? showToast('Your token works') : showToast('Zabbix rejected your token', { kind: 'error' }),
    onError: (error) => showErrorToast('Couldn’t test your token', error),
    onSettled: refreshTokens,
  });
  const removal = api.useMutation('delete', '/servers/{id}/personal-token', {
    onSuccess: () => showToast('Token unlinked'),
    onError: (error) => showErrorToast('Couldn’t unlink your token', error),
    onSettled: refreshTokens,
  });

  async function confirmUnlink() {
    const isConfirmed = await confirmAction({
      title: 'Unlink your token?',
      message: `Your actions will reach ${token.serverName} through the company’s token, with your name in the message.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ params });
  }

  return (
    <Row gap="lg">
      <ActionButton
        flex={1}
        label="Test token"
        variant="tinted"
        isCompact
        isBusy={tokenTest.isPending}
        onPress={() => tokenTest.mutate({ params })}
      />
      <ActionButton
        flex={1}
        label="Unlink"
        variant="destructive"
        isCompact
        isBusy={removal.isPending}
        onPress={() => void confirmUnlink()}
      />
    </Row>
  );
}
