import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { useApi, type Schemas } from '../../../api';
import { CodeBlock } from '../../../components/CodeBlock';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FieldGroup } from '../../../components/FieldGroup';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import type { ScreenProps } from '../../../navigation/types';
import { LinkIssueBanner } from '../components/LinkIssueBanner';
import { RemoveSourceButton } from '../components/RemoveSourceButton';
import { WebhookRequestList } from '../components/WebhookRequestList';
import { WebhookRow } from '../components/WebhookRow';
import { WebhookSecretCard } from '../components/WebhookSecretCard';
import { useSources } from '../hooks/useSources';
import { WEBHOOK_FORMATS } from '../webhookFormats';

/** An admin who sends a test from the sender waits on this screen for it. */
const REQUEST_REFRESH_INTERVAL_MS = 5_000;

export function WebhookDetailScreen({ navigation, route }: ScreenProps<'WebhookDetail'>) {
  const request = { params: { path: { id: route.params.sourceId } } };
  const query = useApi().useQuery('get', '/webhook-sources/{id}', request, {
    refetchInterval: REQUEST_REFRESH_INTERVAL_MS,
  });
  const editButton = query.data && (
    <HeaderIconButton
      icon={Pencil}
      label="Edit webhook"
      onPress={() => navigation.navigate('WebhookEditor', { webhook: query.data })}
    />
  );

  return (
    <ScreenLayout>
      <StackHeader
        title="Webhook"
        subtitle={query.data && WEBHOOK_FORMATS[query.data.format].label}
        actions={editButton}
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner asOf={query.dataUpdatedAt || undefined} />
        <QueryStateView query={query} subject="the webhook">
          {(webhook) => <WebhookSections webhook={webhook} />}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function WebhookSections({ webhook }: { webhook: Schemas['WebhookSource'] }) {
  const source = useSources().data?.find(({ id }) => id === webhook.id);
  const { instruction, buildConfiguration } = WEBHOOK_FORMATS[webhook.format];
  return (
    <>
      {source && (
        <ListCard>
          <View>
            <WebhookRow source={{ ...source, lastEventAt: webhook.lastEventAt }} />
            <LinkIssueBanner link={source} />
          </View>
        </ListCard>
      )}
      <SectionHeader title="Address and secret" />
      <WebhookSecretCard webhook={webhook} />
      <SectionHeader title="Sender’s configuration" />
      <SurfaceCard>
        <FieldGroup hint={instruction}>
          <CodeBlock label="Configuration" code={buildConfiguration(webhook.url, 'YOUR_SECRET')} />
        </FieldGroup>
      </SurfaceCard>
      <SectionHeader title="Recent requests" />
      <WebhookRequestList requests={webhook.recentRequests} />
      <RemoveSourceButton label="Remove webhook" path="/webhook-sources/{id}" source={webhook} />
    </>
  );
}
