import { View } from 'react-native';

import { useOutboxEntries } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { Column, Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { TextLink } from '../../../components/TextLink';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useIncidentHistory } from '../hooks/useIncidents';
import type { HistoryEntry, Incident } from '../types';
import { createEntryItem, createPendingItem, createResolutionItem, createStartItem } from './historyItems';
import { HistoryRow, type HistoryItem } from './HistoryRow';

function sortNewestFirst(items: HistoryItem[]): HistoryItem[] {
  return items.sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

/** Returns the queued actions on `incidentId` that are not among the server's `entries` yet. */
function usePendingItems(incidentId: string, entries: HistoryEntry[]): HistoryItem[] {
  const acknowledgments = useOutboxEntries('incident.ack').filter(({ payload }) => payload.ids.includes(incidentId));
  const messages = useOutboxEntries('incident.message').filter(({ payload }) => payload.incidentId === incidentId);
  const items = [
    ...acknowledgments.map((entry) => createPendingItem('ack', entry)),
    ...messages.map((entry) => createPendingItem('message', entry)),
  ];
  return sortNewestFirst(items.filter(({ key }) => !entries.some(({ clientId }) => clientId === key)));
}

/** Who did what to `incident` and when, newest first. */
export function HistoryTimeline({ incident }: { incident: Incident }) {
  const user = useCurrentUser();
  const query = useIncidentHistory(incident.id);
  const entries = query.data ?? [];
  const resolutionItems = incident.resolvedAt ? [createResolutionItem(incident.resolvedAt)] : [];
  const items = [
    ...usePendingItems(incident.id, entries),
    ...sortNewestFirst([...resolutionItems, ...entries.map((entry) => createEntryItem(entry, user.id))]),
    ...(query.hasNextPage ? [] : [createStartItem(incident)]),
  ];

  return (
    <SurfaceCard>
      <Column gap="lg">
        {query.data === undefined && <HistoryLoadState query={query} />}
        <View role="list" aria-label="History">
          {items.map((item, index) => (
            <HistoryRow key={item.key} item={item} isLast={index === items.length - 1} />
          ))}
        </View>
        {query.hasNextPage && (
          <ActionButton
            isCompact
            variant="secondary"
            label="Show earlier"
            isBusy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </Column>
    </SurfaceCard>
  );
}

function HistoryLoadState({ query }: { query: ReturnType<typeof useIncidentHistory> }) {
  if (!query.isPaused && !query.isError) return <SkeletonBlock width="70%" height={16} />;
  return (
    <Row>
      <Column fill>
        <AppText variant="label" color="textSecondary">
          {query.isPaused ? 'The full history loads when you’re back online.' : 'Couldn’t load the history.'}
        </AppText>
      </Column>
      {!query.isPaused && <TextLink label="Try again" onPress={() => void query.refetch()} />}
    </Row>
  );
}
