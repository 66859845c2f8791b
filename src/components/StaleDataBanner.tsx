import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';

import { useIsOnline } from '../api';
import { ConnectionBanner } from './ConnectionBanner';
import { StatusBanner } from './StatusBanner';
import { TextLink } from './TextLink';
import { formatTimestamp } from '../utils/formatTime';

export interface RefreshableQuery {
  data: unknown;
  /** 0 for initial data that came from another query. */
  dataUpdatedAt: number;
  error: { name?: string; detail?: string } | null;
  refetch: () => Promise<unknown>;
}

/** Says how old the data of `query` is while it cannot be refreshed, so that it is not read as current. */
export function StaleDataBanner({ query }: { query: RefreshableQuery }) {
  const isOnline = useIsOnline();
  const retry = () => void query.refetch();
  const updatedAt = query.dataUpdatedAt > 0 ? query.dataUpdatedAt : undefined;
  if (query.data === undefined) return null;
  if (!isOnline) return <ConnectionBanner asOf={updatedAt} />;
  if (!query.error) return null;

  return (
    <StatusBanner
      tone="warning"
      icon={RefreshCwOff}
      title={updatedAt ? `Not updated since ${formatTimestamp(updatedAt)}` : 'Couldn’t refresh'}
      detail={query.error.detail}
      trailing={<TextLink label="Retry" color="warningText" onPress={retry} />}
    />
  );
}
