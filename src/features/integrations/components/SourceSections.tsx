import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Source } from '../hooks/useSources';
import { ConnectorRow } from './ConnectorRow';
import { LinkIssueBanner } from './LinkIssueBanner';
import { ServerStatusRow } from './ServerStatusRow';
import { WebhookRow } from './WebhookRow';

interface SourceSectionsProps {
  sources: Source[];
  /** Makes each row a link. Without it, a row explains its own issue. */
  onOpen?: (source: Source) => void;
}

export function SourceSections({ sources, onOpen }: SourceSectionsProps) {
  const servers = sources.filter((source) => source.kind === 'monitor');
  const webhooks = sources.filter((source) => source.kind === 'webhook');
  const getPressHandler = (source: Source) => onOpen && (() => onOpen(source));

  const serverRows = servers.map((server) => (
    <View key={server.id}>
      <ServerStatusRow server={server} onPress={getPressHandler(server)} />
      {!onOpen && <LinkIssueBanner link={server} />}
    </View>
  ));
  const connectorRows = servers.flatMap((server) =>
    server.connector ? (
      <ConnectorRow
        key={server.id}
        connector={server.connector}
        serverName={server.name}
        onPress={getPressHandler(server)}
      />
    ) : (
      []
    ),
  );
  const webhookRows = webhooks.map((webhook) => (
    <View key={webhook.id}>
      <WebhookRow source={webhook} onPress={getPressHandler(webhook)} />
      {!onOpen && <LinkIssueBanner link={webhook} />}
    </View>
  ));

  return (
    <>
      <RowSection title="Monitoring servers" rows={serverRows} />
      <RowSection title="Connectors" rows={connectorRows} />
      <RowSection title="Webhooks" rows={webhookRows} />
    </>
  );
}

function RowSection({ title, rows }: { title: string; rows: ReactElement[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{rows}</ListCard>
    </>
  );
}
