import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'children' | 'onScroll'> {
  onRefresh?: () => Promise<unknown>;
}

/** The scrollable content of a screen, with the screen margin and the gap between cards. */
export function ScreenScrollView({ onRefresh, ...scrollProps }: ScreenScrollViewProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[styles.content, padding]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={32}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
