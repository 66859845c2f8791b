import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../theme';

// An offline query stays paused, so its refetch promise may not settle.
const MAX_SPINNER_MS = 5000;

/** Returns a `refreshControl` element whose spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    const timer = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_MS);
    void onRefresh().finally(() => {
      clearTimeout(timer);
      setIsRefreshing(false);
    });
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
