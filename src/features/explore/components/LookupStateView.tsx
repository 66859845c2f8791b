import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { radii, sizes } from '../../../theme';

const CARD_HEIGHTS = { host: 176, item: 400 };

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

function LookupSkeleton({ cardHeight }: { cardHeight: number }) {
  return (
    <>
      <SkeletonBlock height={cardHeight} radius={radii.card} />
      <SkeletonBlock height={sizes.touchTarget} radius={radii.button} />
      <ListSkeleton rowCount={2} />
    </>
  );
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
        <QueryStateView
          query={query}
          subject={`this ${subject}`}
          skeleton={<LookupSkeleton cardHeight={CARD_HEIGHTS[subject]} />}
        />
      )}
    </ScreenScrollView>
  );
}
