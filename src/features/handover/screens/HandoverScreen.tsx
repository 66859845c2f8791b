import { secondsInHour } from 'date-fns/constants';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { StackHeader } from '../../../components/StackHeader';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { radii } from '../../../theme';
import { formatChartRange } from '../../explore/chart/describeSeries';
import { PeriodSelector } from '../../explore/components/PeriodSelector';
import type { TimeRange } from '../../explore/types';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';
import { GapBanner } from '../../integrations/components/GapBanner';
import { SummaryActionBar } from '../components/SummaryActionBar';
import { IncidentSection, NoisyTriggerSection } from '../components/SummarySections';
import { SummaryTotalsCard } from '../components/SummaryTotalsCard';
import { useHandoverSummary } from '../hooks/useHandover';

const PERIODS = [
  { value: 8 * secondsInHour, label: '8 h' },
  { value: 12 * secondsInHour, label: '12 h' },
  { value: 24 * secondsInHour, label: '24 h' },
  { value: 7 * 24 * secondsInHour, label: '7 d' },
];

function SummarySkeleton() {
  return (
    <>
      <SkeletonBlock height={216} radius={radii.card} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

function SummaryContent({ summary, endsNow }: { summary: Schemas['HandoverSummary']; endsNow: boolean }) {
  const openIncidents = useOpenIncidents();
  if (summary.openCount + summary.startedCount + summary.resolvedCount === 0) {
    return (
      <EmptyStateView
        icon={MoonStar}
        title="Nothing to hand over"
        message="Nothing is open, and no incident was recorded in this period."
      />
    );
  }
  return (
    <>
      <SummaryTotalsCard summary={summary} />
      <IncidentSection
        title="Still open"
        incidents={summary.openIncidents}
        totalCount={summary.openCount}
        // The list of all open incidents agrees with the count only for a period that ends now.
        onSeeAll={endsNow ? () => openIncidents({ status: 'problem' }) : undefined}
      />
      <NoisyTriggerSection triggers={summary.noisyTriggers} />
      <IncidentSection title="Resolved" incidents={summary.resolvedIncidents} totalCount={summary.resolvedCount} />
    </>
  );
}

export function HandoverScreen() {
  const [range, setRange] = useState<TimeRange<number>>({ period: 12 * secondsInHour });
  const query = useHandoverSummary(range);
  const summary = query.data;

  return (
    <ScreenLayout>
      <StackHeader title="Handover" subtitle={summary && formatChartRange(summary)} />
      <ScreenScrollView onRefresh={query.refetch}>
        <PeriodSelector presets={PERIODS} value={range} shownRange={summary} onChange={setRange} />
        <StaleDataBanner query={query} />
        <GapBanner />
        <QueryStateView query={query} subject="the summary" skeleton={<SummarySkeleton />}>
          {(data) => <SummaryContent summary={data} endsNow={'period' in range} />}
        </QueryStateView>
      </ScreenScrollView>
      <SummaryActionBar query={query} />
    </ScreenLayout>
  );
}
