import { View } from 'react-native';
import { useStore } from 'zustand';

import { useConnection } from '../api';
import { spacing } from '../theme';
import { formatQuantity } from '../utils/formatCount';
import { OfflineBanner } from './OfflineBanner';

const MARGINS = { marginHorizontal: spacing.xl, marginBottom: spacing.md };

interface ConnectionBannerProps {
  /** When the screen's data was fetched, such as a query's `dataUpdatedAt`. Defaults to the last server contact. */
  asOf?: number;
  /** Adds the screen margins, for use directly under a header. */
  hasMargins?: boolean;
}

/** Shows "Offline, as of hh:mm" while the server is unreachable, and nothing otherwise. */
export function ConnectionBanner({ asOf, hasMargins }: ConnectionBannerProps) {
  const { connectivity, outbox } = useConnection();
  const offlineState = useStore(connectivity.store, (state) => (state.isOnline ? null : state));
  const pendingCount = useStore(outbox.state, (state) => state.entries.length);
  if (!offlineState) return null;

  return (
    <View style={hasMargins && MARGINS}>
      <OfflineBanner
        asOf={asOf ?? offlineState.lastContactAt}
        detail={
          pendingCount > 0 ? `${formatQuantity(pendingCount, 'action')} will be sent when you reconnect` : undefined
        }
        onRetry={() => void connectivity.checkNow()}
      />
    </View>
  );
}
