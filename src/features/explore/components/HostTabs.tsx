import { useState, type ReactElement } from 'react';

import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { formatCount } from '../../../utils/formatCount';
import { useIncidentCount } from '../../incidents/hooks/useIncidents';
import { formatResultCount } from '../formatResultCount';
import { useItemSearch, useSearchText, useTriggerSearch } from '../hooks/useSearch';
import type { Host } from '../types';
import { buildHostProblemFilter, HostProblemList } from './HostProblemList';
import { ItemResultList, TriggerResultList } from './SearchResultList';

type HostTab = 'problems' | 'items' | 'triggers';

interface HostTabsProps {
  serverId: string;
  host: Host;
  /** Scrolls with the list, above the tabs. */
  summary: ReactElement;
}

function useTabOptions(serverId: string, hostId: string): { value: HostTab; label: string }[] {
  const scope = { serverId, hostId, text: '' };
  const problems = useIncidentCount(buildHostProblemFilter(serverId, hostId)).data;
  const items = useItemSearch(scope).data;
  const triggers = useTriggerSearch(scope).data;
  // Three counts would wrap the tabs on a narrow screen.
  const hasAllCounts = !useIsNarrow();
  return [
    { value: 'problems', label: problems ? `Problems · ${formatCount(problems.totalCount)}` : 'Problems' },
    { value: 'items', label: items && hasAllCounts ? `Items · ${formatResultCount(items)}` : 'Items' },
    { value: 'triggers', label: triggers && hasAllCounts ? `Triggers · ${formatResultCount(triggers)}` : 'Triggers' },
  ];
}

export function HostTabs({ serverId, host, summary }: HostTabsProps) {
  const [tab, setTab] = useState<HostTab>(host.problemCount > 0 ? 'problems' : 'items');
  const [typedText, setTypedText] = useState('');
  const text = useSearchText(typedText);
  const options = useTabOptions(serverId, host.id);

  const selectTab = (selectedTab: HostTab) => {
    setTab(selectedTab);
    if (selectedTab !== tab) setTypedText('');
  };
  const header = (
    <>
      {/* While searching, the results need the space above the keyboard. */}
      {typedText === '' && summary}
      <SegmentedControl variant="tabs" label="Host sections" options={options} value={tab} onChange={selectTab} />
      {tab !== 'problems' && (
        <SearchField placeholder={`Search ${tab}`} value={typedText} onChangeText={setTypedText} />
      )}
    </>
  );

  if (tab === 'problems') return <HostProblemList serverId={serverId} hostId={host.id} header={header} />;
  const ResultList = tab === 'items' ? ItemResultList : TriggerResultList;
  return <ResultList scope={{ serverId, hostId: host.id, text }} header={header} />;
}
