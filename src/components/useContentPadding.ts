import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the padding of scrollable content: the screen margin, and clearance for the tab bar or the home indicator. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = hasTabBar ? sizes.tabBar + Math.max(insets.bottom, sizes.tabBarBottomMargin) : insets.bottom;
  return { paddingTop: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: coveredHeight + spacing.xl };
}
