import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { CodeBlock } from '../../../components/CodeBlock';
import { confirmAction } from '../../../components/confirm';
import { Column, Row } from '../../../components/Stack';
import { StatusBanner } from '../../../components/StatusBanner';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { TextLink } from '../../../components/TextLink';
import { formatTimeAgo, formatTimestamp } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { useActionOptions } from '../hooks/useIntegrationActions';
import { WebhookSecretSheet } from './WebhookSecretSheet';

export function WebhookSecretCard({ webhook }: { webhook: Schemas['WebhookSource'] }) {
  const api = useApi();
  const now = useNow();
  const request = { params: { path: { id: webhook.id } } };
  const rotation = api.useMutation(
    'post',
    '/webhook-sources/{id}/secret',
    useActionOptions('Couldn’t rotate the secret'),
  );
  const expiry = api.useMutation(
    'delete',
    '/webhook-sources/{id}/previous-secret',
    useActionOptions('Couldn’t end the old secret'),
  );

  async function rotateSecret() {
    const message = 'The current secret keeps working for 24 hours, so you have time to update the sender.';
    if (await confirmAction({ title: 'Rotate the secret?', message, confirmLabel: 'Rotate' })) rotation.mutate(request);
  }

  async function endPreviousSecret() {
    const message = 'Alerts from a sender that still uses it will be refused.';
    if (await confirmAction({ title: 'End the old secret?', message, confirmLabel: 'End now', isDestructive: true })) {
      expiry.mutate(request);
    }
  }

  return (
    <SurfaceCard>
      <Column gap="lg">
        <CodeBlock label="Address" code={webhook.url} />
        <Row>
          <Column fill>
            <AppText variant="label" color="textSecondary">
              Secret set {formatTimeAgo(webhook.secretCreatedAt, now)}
            </AppText>
          </Column>
          <ActionButton
            label="Rotate secret"
            icon={RefreshCw}
            variant="tinted"
            isCompact
            isBusy={rotation.isPending}
            onPress={() => void rotateSecret()}
          />
        </Row>
        {webhook.previousSecretExpiresAt && (
          <StatusBanner
            tone="accent"
            icon={History}
            title="The old secret still works"
            detail={`Until ${formatTimestamp(webhook.previousSecretExpiresAt, now)}`}
            trailing={<TextLink label="End now" onPress={() => void endPreviousSecret()} />}
          />
        )}
      </Column>
      {rotation.data && (
        <WebhookSecretSheet format={webhook.format} credentials={rotation.data} onClose={rotation.reset} />
      )}
    </SurfaceCard>
  );
}
