import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSeverityAppearance } from '../../../components/severity';
import { StackHeader } from '../../../components/StackHeader';
import { useRefetchActiveQueries } from '../../../components/useRefetchActiveQueries';
import type { ScreenProps } from '../../../navigation/types';
import { IncidentAlertsSection } from '../../alerts/components/IncidentAlertsSection';
import { IncidentContextSections } from '../../explore/components/IncidentContextSections';
import { IncidentFollowersCard } from '../../explore/components/IncidentFollowersCard';
import { IncidentHostCard } from '../../explore/components/IncidentHostCard';
import { IncidentMetricCard } from '../../explore/components/IncidentMetricCard';
import { IncidentBanners } from '../../incidents/components/IncidentBanners';
import { useIncident } from '../../incidents/hooks/useIncidents';
import type { Incident } from '../../incidents/types';
import { HistorySection } from '../components/HistorySection';
import { IncidentActionBar } from '../components/IncidentActionBar';
import { IncidentDetailsCard } from '../components/IncidentDetailsCard';
import { IncidentHeading } from '../components/IncidentHeading';
import { IncidentMenu } from '../components/IncidentMenu';
import { IncidentNotices } from '../components/IncidentNotices';
import { IncidentSkeleton } from '../components/IncidentSkeleton';

const HEADING_HEIGHT = 80;

function IncidentSections({ incident }: { incident: Incident }) {
  return (
    <>
      <IncidentHeading incident={incident} />
      <IncidentNotices incident={incident} />
      <IncidentHostCard incident={incident} />
      <IncidentMetricCard incident={incident} />
      <IncidentFollowersCard incident={incident} />
      <HistorySection incident={incident} />
      <IncidentAlertsSection incident={incident} />
      <IncidentContextSections incident={incident} />
      <SectionHeader title="Details" />
      <IncidentDetailsCard incident={incident} />
    </>
  );
}

function HeaderActions({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const card = { type: 'incident', sourceId: incident.sourceId, targetId: incident.id } as const;
  return (
    <>
      <HeaderIconButton
        icon={Share}
        label="Share card"
        onPress={() => navigation.navigate('ShareToConversation', { card, label: incident.name })}
      />
      <IncidentMenu incident={incident} />
    </>
  );
}

function UnavailableIncident() {
  return (
    <ScreenLayout>
      <StackHeader title="Incident" />
      <EmptyStateView
        icon={SearchX}
        title="No longer available"
        message="This incident was removed, or you don’t have access to its source."
      />
    </ScreenLayout>
  );
}

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const refetchQueries = useRefetchActiveQueries();
  const query = useIncident(route.params.incidentId);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  if (query.error?.status === 404 || query.error?.status === 403) return <UnavailableIncident />;

  const incident = query.data;
  const titleProps =
    incident && isHeadingHidden
      ? {
          title: incident.hostName || incident.name,
          subtitle: getSeverityAppearance(incident.severity).label,
          isTitleCentered: false,
        }
      : { title: 'Incident' };

  return (
    <ScreenLayout>
      <StackHeader {...titleProps} actions={incident && <HeaderActions incident={incident} />} />
      <ScreenScrollView
        onRefresh={refetchQueries}
        onScroll={(event) => setIsHeadingHidden(event.nativeEvent.contentOffset.y > HEADING_HEIGHT)}
      >
        <IncidentBanners query={query} />
        <QueryStateView query={query} subject="this incident" skeleton={<IncidentSkeleton />}>
          {(loadedIncident) => <IncidentSections incident={loadedIncident} />}
        </QueryStateView>
      </ScreenScrollView>
      {incident && <IncidentActionBar incident={incident} />}
    </ScreenLayout>
  );
}
