import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { FilterChip } from '../../../components/FilterChip';
import { LargeTitleHeader } from '../../../components/LargeTitleHeader';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { useServerOverview } from '../hooks/useInventory';
import { useSearchText } from '../hooks/useSearch';
import { CombinedResults, type ResultKind } from './CombinedResults';
import { HostResultList, ItemResultList, TriggerResultList } from './SearchResultList';
import { ServerOverviewView } from './ServerOverviewView';
import { ServerPickerSheet } from './ServerPickerSheet';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'hosts', label: 'Hosts' },
  { value: 'triggers', label: 'Triggers' },
  { value: 'items', label: 'Latest data' },
] as const;
const RESULT_LISTS = { hosts: HostResultList, triggers: TriggerResultList, items: ItemResultList };

interface ServerExplorerProps {
  server: Schemas['Source'];
  servers: Schemas['Source'][];
  onSelectServer: (serverId: string) => void;
}

function useHostCountText(serverId: string): string {
  const { data, isLoading } = useServerOverview(serverId);
  if (data) return formatQuantity(data.hostCount, 'host');
  return isLoading ? 'Loading…' : 'Not loaded';
}

export function ServerExplorer({ server, servers, onSelectServer }: ServerExplorerProps) {
  const [typedText, setTypedText] = useState('');
  const [segment, setSegment] = useState<ResultKind | 'all'>('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = useSearchText(typedText);
  const isNarrow = useIsNarrow();
  const serverId = server.id;
  const openPicker = () => setIsPickerOpen(true);

  const renderResults = () => {
    if (segment !== 'all') {
      const ResultList = RESULT_LISTS[segment];
      return <ResultList scope={{ serverId, text }} />;
    }
    if (text !== '') return <CombinedResults serverId={serverId} text={text} onSeeAll={setSegment} />;
    return (
      <ServerOverviewView
        serverId={serverId}
        onBrowseHosts={() => setSegment('hosts')}
        onChooseServer={servers.length > 1 ? openPicker : undefined}
      />
    );
  };

  return (
    <>
      <LargeTitleHeader
        title="Explore"
        subtitle={useHostCountText(serverId)}
        actions={
          <FilterChip
            hasChevron
            icon={isNarrow ? undefined : Server}
            label={server.name}
            accessibilityLabel={`Server: ${server.name}`}
            onPress={openPicker}
            style={styles.serverChip}
          />
        }
      />
      <Column gap="lg" style={styles.controls}>
        <SearchField
          placeholder={isNarrow ? 'Search' : 'Search hosts, triggers and data'}
          value={typedText}
          onChangeText={setTypedText}
        />
        <SegmentedControl variant="tabs" label="Results" options={SEGMENTS} value={segment} onChange={setSegment} />
      </Column>
      {/* The key keeps one server's results from showing while those of another load. */}
      <Column key={serverId} fill>
        {renderResults()}
      </Column>
      {isPickerOpen && (
        <ServerPickerSheet
          servers={servers}
          selectedId={serverId}
          onSelect={onSelectServer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  serverChip: { maxWidth: '54%' },
  controls: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
