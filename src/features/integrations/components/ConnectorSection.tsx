import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';

import { useApi, type Schemas } from '../../../api';
import { confirmAction } from '../../../components/confirm';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatTimestamp } from '../../../utils/formatTime';
import { useActionOptions } from '../hooks/useIntegrationActions';
import { ConnectorRow } from './ConnectorRow';
import { SecretSheet } from './SecretSheet';

export function ConnectorSection({ server }: { server: Schemas['MonitoringServer'] }) {
  const api = useApi();
  const request = { params: { path: { id: server.id } } };
  const enrolment = api.useMutation('post', '/servers/{id}/connector', useActionOptions('Couldn’t create a token'));
  const revocation = api.useMutation('delete', '/servers/{id}/connector', useActionOptions('Couldn’t revoke it'));

  async function revokeConnector() {
    const message = `No incidents arrive from ${server.name} until you set up another connector.`;
    if (await confirmAction({ title: 'Revoke the connector?', message, confirmLabel: 'Revoke', isDestructive: true })) {
      revocation.mutate(request);
    }
  }

  return (
    <>
      <SectionHeader title="Connector" />
      <ListCard>
        {server.connector && <ConnectorRow connector={server.connector} serverName={server.name} />}
        <ListRow
          icon={KeyRound}
          tone="accent"
          title={server.connector ? 'Replace the connector' : 'Set up the connector'}
          subtitle="Get a single-use enrolment token"
          onPress={() => !enrolment.isPending && enrolment.mutate(request)}
        />
        {server.connector && (
          <ListRow
            icon={Unplug}
            tone="danger"
            title="Revoke the connector"
            titleColor="dangerText"
            hasChevron={false}
            onPress={() => void revokeConnector()}
          />
        )}
      </ListCard>
      {enrolment.data && (
        <SecretSheet
          title="Set up the connector"
          values={[
            {
              label: 'Enrolment token',
              code: enrolment.data.token,
              hint: `Works once, until ${formatTimestamp(enrolment.data.expiresAt)}.`,
            },
            {
              label: 'Configuration',
              code: enrolment.data.configuration,
              hint: 'Save it as /etc/nocturn-connector.env on a machine that reaches Zabbix, fill in the Zabbix lines, then start nocturn-connector.',
            },
          ]}
          onClose={enrolment.reset}
        />
      )}
    </>
  );
}
