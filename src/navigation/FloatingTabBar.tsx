import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { PressableScale } from '../components/PressableScale';
import { createStyles, radii, sizes, spacing, useAppTheme } from '../theme';
import { playHaptic } from '../utils/haptics';
import type { TabRoute } from './types';

const useNoBadge = () => 0;
const useAlwaysAvailable = () => true;

function TabButton({ tab, isSelected, onPress }: { tab: TabRoute; isSelected: boolean; onPress: () => void }) {
  const { name, icon, badgeTone, useBadgeCount = useNoBadge, useIsAvailable = useAlwaysAvailable } = tab;
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const isAvailable = useIsAvailable();
  if (!isAvailable) return null;

  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <AppIcon icon={icon} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={badgeCount} tone={badgeTone === 'danger' ? 'dangerSolid' : 'accentSolid'} />
          </View>
        )}
      </View>
      <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {name}
      </AppText>
    </PressableScale>
  );
}

/** A tab hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function FloatingTabBar({
  tabs,
  state,
  navigation,
  insets,
  descriptors,
}: BottomTabBarProps & { tabs: TabRoute[] }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const options = descriptors[state.routes[state.index]?.key ?? '']?.options;
  if (StyleSheet.flatten(options?.tabBarStyle as ViewStyle | undefined)?.display === 'none') return null;

  function selectTab(index: number) {
    const route = state.routes[index];
    if (!route) return;
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index || event.defaultPrevented) return;
    playHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  const bottom = Math.max(insets.bottom, sizes.tabBarBottomMargin);
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.xl }]}
      />
      <View role="tablist" testID="tab-bar" style={[styles.bar, { bottom }]}>
        {tabs.map((tab, index) => (
          <TabButton key={tab.name} tab={tab} isSelected={index === state.index} onPress={() => selectTab(index)} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.tabBar,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: 58,
    borderRadius: radii.full,
  },
  selectedTab: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: -9,
    left: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
}));
