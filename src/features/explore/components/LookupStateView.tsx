import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenScrollView } from '../../../components/ScreenScrollView';

type QueryState = ComponentProps<typeof QueryStateView>['query'];

interface LookupStateViewProps {
  query: QueryState & { error: { status: number } | null };
  subject: 'host' | 'item';
}

/** Returns the data of a lookup by id. A 404 overrides cached data, since the target is gone. */
export function getLookupData<Data>(query: {
  data: Data | undefined;
  error: { status: number } | null;
}): Data | undefined {
  return query.error?.status === 404 ? undefined : query.data;
}

/** The content of a screen whose lookup has no data. */
export function LookupStateView({ query, subject }: LookupStateViewProps) {
  return (
    <ScreenScrollView>
      {query.error?.status === 404 ? (
        <EmptyStateView
          icon={SearchX}
          tone="neutral"
          title="No longer available"
          message={`This ${subject} was deleted in Zabbix, or you don’t have access to its server.`}
        />
      ) : (
        <QueryStateView query={query} subject={`this ${subject}`} />
      )}
    </ScreenScrollView>
  );
}
