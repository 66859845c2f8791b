import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plug from 'lucide-react-native/icons/plug';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useIsOnline } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import { StatusBanner } from '../../../components/StatusBanner';
import type { ScreenProps } from '../../../navigation/types';
import { formatQuantity } from '../../../utils/formatCount';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { PersonalLinkSection } from '../components/PersonalLinkSection';
import { SourceSections } from '../components/SourceSections';
import { useSources, type Source } from '../hooks/useSources';

export function ConnectionStatusScreen({ navigation }: ScreenProps<'ConnectionStatus'>) {
  const query = useSources();
  // A cached status may be out of date, so it is not summarized.
  const isCurrent = useIsOnline() && !query.isError;
  const canManage = useHasPermission('admin_integrations');
  const manageAction = { label: 'Manage integrations', icon: Plug, onPress: () => navigation.navigate('Integrations') };

  const emptyState = (
    <EmptyStateView
      icon={Plug}
      title="No servers linked"
      message={canManage ? 'Connect Zabbix or a webhook to start.' : 'Ask your admin to connect a server'}
      action={canManage ? manageAction : undefined}
    />
  );

  return (
    <ScreenLayout>
      <StackHeader title="Connections" />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner asOf={query.dataUpdatedAt || undefined} />
        <QueryStateView query={query} subject="connections">
          {(sources) =>
            sources.length === 0 ? (
              emptyState
            ) : (
              <>
                {isCurrent && <CollectionSummary sources={sources} />}
                <SourceSections sources={sources} />
                <PersonalLinkSection />
                {canManage && <ActionButton {...manageAction} variant="tinted" isCompact />}
              </>
            )
          }
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function CollectionSummary({ sources }: { sources: Source[] }) {
  const faultCount = sources.filter((source) => source.linkStatus !== 'ok').length;
  if (faultCount === 0) return <StatusBanner tone="success" icon={CircleCheck} title="Every source is collecting" />;
  return (
    <StatusBanner
      tone="warning"
      icon={TriangleAlert}
      title={`${faultCount} of ${formatQuantity(sources.length, 'source')} may be missing incidents`}
      detail="A quiet list doesn’t mean that all is well there."
    />
  );
}
