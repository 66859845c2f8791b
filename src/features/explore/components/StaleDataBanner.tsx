import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';

import { useIsOnline } from '../../../api';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { StatusBanner } from '../../../components/StatusBanner';
import { TextLink } from '../../../components/TextLink';
import { formatTimestamp } from '../../../utils/formatTime';

interface StaleDataBannerProps {
  query: { data: unknown; dataUpdatedAt: number; error: { detail: string } | null; refetch: () => Promise<unknown> };
}

/** Says how old the data of `query` is while it cannot be refreshed, so that it is not read as current. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const isOnline = useIsOnline();
  const retry = () => void query.refetch();
  if (query.data === undefined) return null;
  if (!isOnline) return <ConnectionBanner asOf={query.dataUpdatedAt} />;
  if (!query.error) return null;

  return (
    <StatusBanner
      tone="warning"
      icon={RefreshCwOff}
      title={`Not updated since ${formatTimestamp(query.dataUpdatedAt)}`}
      detail={query.error.detail}
      trailing={<TextLink label="Retry" color="warningText" onPress={retry} />}
    />
  );
}
