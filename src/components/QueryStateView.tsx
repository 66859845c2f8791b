import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyStateView } from './EmptyStateView';
import { ErrorStateView } from './ErrorStateView';
import { ListSkeleton } from './ListSkeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: { name?: string; detail?: string } | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
  isCompact?: boolean;
  children?: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its offline, error or loading state. Cached data takes precedence. */
export function QueryStateView<Data>({ query, subject, skeleton, isCompact, children }: QueryStateViewProps<Data>) {
  if (query.data !== undefined) return children?.(query.data);
  if (query.isPaused) {
    return (
      <EmptyStateView
        icon={WifiOff}
        tone="neutral"
        title="You’re offline"
        message={`Nocturn will load ${subject} as soon as you’re back online.`}
        isCompact={isCompact}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorStateView
        title={`Couldn’t load ${subject}`}
        message={query.error.detail ?? 'Something went wrong. Try again in a moment.'}
        onRetry={() => void query.refetch()}
        isCompact={isCompact}
      />
    );
  }
  return skeleton ?? <ListSkeleton rowCount={isCompact ? 2 : 6} />;
}
