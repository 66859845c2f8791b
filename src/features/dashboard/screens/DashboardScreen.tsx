import { useApi, type Schemas } from '../../../api';
import { LargeTitleHeader } from '../../../components/LargeTitleHeader';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefetchActiveQueries } from '../../../components/useRefetchActiveQueries';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { AlertBell } from '../../alerts/components/AlertBell';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { HandoverRow } from '../../handover/components/HandoverRow';
import { IncidentBanners } from '../../incidents/components/IncidentBanners';
import { NoSourcesView } from '../../incidents/components/NoSourcesView';
import { ACTIVE_FILTER, UNACKNOWLEDGED_FILTER } from '../../incidents/filter';
import { useListPrefetch } from '../../incidents/hooks/useIncidents';
import { GapBanner } from '../../integrations/components/GapBanner';
import { useSources } from '../../integrations/hooks/useSources';
import { ActivityCard } from '../components/ActivityCard';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { HostGroupBarChart } from '../components/HostGroupBarChart';
import { SavedViewsSection } from '../components/SavedViewsSection';
import { SeverityCounters } from '../components/SeverityCounters';
import { UnacknowledgedSummaryCard } from '../components/UnacknowledgedSummaryCard';

function DashboardHeader({ updatedAt }: { updatedAt: number }) {
  const { company } = useCurrentUser();
  const now = useNow();
  const subtitle = updatedAt > 0 ? `${company.name} · updated ${formatTimeAgo(updatedAt, now)}` : company.name;
  return <LargeTitleHeader title="Dashboard" subtitle={subtitle} actions={<AlertBell />} />;
}

function DashboardSections({ dashboard }: { dashboard: Schemas['Dashboard'] }) {
  const sourceCount = useSources().data?.length;
  if (sourceCount === 0 && dashboard.totalCount === 0) return <NoSourcesView />;
  return (
    <>
      <UnacknowledgedSummaryCard dashboard={dashboard} />
      <SeverityCounters severityCounts={dashboard.severityCounts} />
      <ActivityCard activity={dashboard.activity} />
      {dashboard.hostGroups.length > 0 && (
        <>
          <SectionHeader title="By host group" />
          <HostGroupBarChart hostGroups={dashboard.hostGroups} />
        </>
      )}
      <SavedViewsSection views={dashboard.views} />
      <ListCard>
        <HandoverRow />
      </ListCard>
    </>
  );
}

export function DashboardScreen() {
  const refetchQueries = useRefetchActiveQueries();
  const query = useApi().useQuery('get', '/dashboard');
  useListPrefetch(ACTIVE_FILTER, query.dataUpdatedAt);
  useListPrefetch(UNACKNOWLEDGED_FILTER, query.dataUpdatedAt);

  return (
    <ScreenLayout>
      <DashboardHeader updatedAt={query.dataUpdatedAt} />
      <ScreenScrollView onRefresh={refetchQueries}>
        <IncidentBanners query={query} />
        <GapBanner />
        <QueryStateView query={query} subject="the dashboard" skeleton={<DashboardSkeleton />}>
          {(dashboard) => <DashboardSections dashboard={dashboard} />}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
