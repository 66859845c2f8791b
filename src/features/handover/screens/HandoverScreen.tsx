import { secondsInHour } from 'date-fns/constants';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { copyText } from '../../../components/copyText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { formatChartRange } from '../../explore/chart/describeSeries';
import { PeriodSelector } from '../../explore/components/PeriodSelector';
import { StaleDataBanner } from '../../explore/components/StaleDataBanner';
import type { TimeRange } from '../../explore/types';
import { IncidentSection, NoisyTriggerSection } from '../components/SummarySections';
import { SummaryTotalsCard } from '../components/SummaryTotalsCard';
import { formatSummary } from '../formatSummary';
import { useHandoverSummary } from '../hooks/useHandover';

const PERIODS = [
  { value: 8 * secondsInHour, label: '8 h' },
  { value: 12 * secondsInHour, label: '12 h' },
  { value: 24 * secondsInHour, label: '24 h' },
  { value: 7 * 24 * secondsInHour, label: '7 d' },
];

function SummaryContent({ summary }: { summary: Schemas['HandoverSummary'] }) {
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
      <IncidentSection title="Still open" incidents={summary.openIncidents} totalCount={summary.openCount} />
      <NoisyTriggerSection triggers={summary.noisyTriggers} />
      <IncidentSection title="Resolved" incidents={summary.resolvedIncidents} totalCount={summary.resolvedCount} />
    </>
  );
}

export function HandoverScreen({ navigation }: ScreenProps<'Handover'>) {
  const [range, setRange] = useState<TimeRange<number>>({ period: 12 * secondsInHour });
  const query = useHandoverSummary(range);
  const summary = query.data;

  return (
    <ScreenLayout>
      <StackHeader title="Handover" subtitle={summary && formatChartRange(summary)} />
      <ScreenScrollView onRefresh={query.refetch}>
        <PeriodSelector presets={PERIODS} value={range} shownRange={summary} onChange={setRange} />
        <StaleDataBanner query={query} />
        <QueryStateView query={query} subject="the summary">
          {(data) => <SummaryContent summary={data} />}
        </QueryStateView>
      </ScreenScrollView>
      {summary && (
        <BottomActionBar>
          <ActionButton
            variant="secondary"
            label="Copy"
            onPress={() => void copyText(formatSummary(summary, Date.now()), 'Summary')}
          />
          <ActionButton
            flex={1}
            icon={Send}
            label="Post to a chat"
            onPress={() => navigation.navigate('ShareToConversation', { text: formatSummary(summary, Date.now()) })}
          />
        </BottomActionBar>
      )}
    </ScreenLayout>
  );
}
