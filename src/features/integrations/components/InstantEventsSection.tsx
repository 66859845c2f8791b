import Zap from 'lucide-react-native/icons/zap';

import { useApi, type Schemas } from '../../../api';
import { confirmAction } from '../../../components/confirm';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { useActionOptions } from '../hooks/useIntegrationActions';
import { SecretSheet } from './SecretSheet';

export function InstantEventsSection({ server }: { server: Schemas['MonitoringServer'] }) {
  const api = useApi();
  const now = useNow();
  const request = { params: { path: { id: server.id } } };
  const creation = api.useMutation('post', '/servers/{id}/poll-hook', useActionOptions('Couldn’t turn it on'));
  const deletion = api.useMutation('delete', '/servers/{id}/poll-hook', useActionOptions('Couldn’t turn it off'));

  async function disableInstantEvents() {
    const message = 'Incidents will arrive with the next poll. Turning it back on gives you a new secret.';
    if (await confirmAction({ title: 'Turn off instant events?', message, confirmLabel: 'Turn off' })) {
      deletion.mutate(request);
    }
  }

  const activity = server.lastHookAt
    ? `Last signal ${formatTimeAgo(server.lastHookAt, now)}`
    : 'No signal from Zabbix yet';
  return (
    <>
      <SectionHeader title="Faster alerts" />
      <ListCard>
        <ListRow
          icon={Zap}
          tone="warning"
          title="Instant events"
          subtitle={server.hasPollHook ? activity : 'Zabbix tells Nocturn to poll at once'}
          trailing={
            <ToggleSwitch
              label="Instant events"
              value={server.hasPollHook}
              disabled={creation.isPending || deletion.isPending}
              onChange={(isOn) => (isOn ? creation.mutate(request) : void disableInstantEvents())}
            />
          }
        />
      </ListCard>
      {creation.data && (
        <SecretSheet
          title="Set up instant events"
          values={[
            { label: 'Address', code: creation.data.url },
            {
              label: 'Secret',
              code: creation.data.secret,
              hint: 'Import Nocturn’s media type into Zabbix, then enter these two as its parameters.',
            },
          ]}
          onClose={creation.reset}
        />
      )}
    </>
  );
}
