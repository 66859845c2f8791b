import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View, type LayoutRectangle, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationsMs, radii, sizes, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  /** Also called for a press on the selected segment, which lets a "Custom" segment reopen its editor. */
  onChange: (value: Value) => void;
  /** "tabs" switches the content of a screen; "field" sets a value in a form or a sheet. */
  variant?: 'tabs' | 'field';
}

const SLIDE_TIMING = { duration: durationsMs.indicator };

/** `withTiming` jumps to its target under Reduce Motion. */
function SelectionIndicator({ layout: { x, y, width, height }, style }: { layout: LayoutRectangle; style: ViewStyle }) {
  const styles = useStyles();
  const position = useAnimatedStyle(
    () => ({
      left: withTiming(x, SLIDE_TIMING),
      top: withTiming(y, SLIDE_TIMING),
      width: withTiming(width, SLIDE_TIMING),
    }),
    [x, y, width],
  );
  return <Animated.View style={[styles.indicator, style, { height }, position]} />;
}

/** The segments wrap when their labels do not fit on one line. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  const selectedColor = isTabs ? 'onAccent' : 'accentText';
  const selectedStyle = isTabs ? styles.selectedTab : styles.selectedField;
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = layouts[options.findIndex((option) => option.value === value)];

  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, styles[variant]]}>
      {selectedLayout && <SelectionIndicator layout={selectedLayout} style={selectedStyle} />}
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <PressableScale
            key={option.label}
            {...(isTabs ? { role: 'tab', 'aria-selected': isSelected } : { role: 'radio', 'aria-checked': isSelected })}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              if (!isSelected) playHaptic('selection');
              onChange(option.value);
            }}
            onLayout={({ nativeEvent: { layout } }) => setLayouts((previous) => ({ ...previous, [index]: layout }))}
            style={[styles.segment, isSelected && !selectedLayout && selectedStyle]}
          >
            {option.icon && <AppIcon icon={option.icon} size={sizes.iconSmall} color={color} />}
            <AppText
              variant="labelStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radii.button },
  tabs: { backgroundColor: colors.surface, boxShadow: shadows.card },
  field: { backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  indicator: { position: 'absolute', borderRadius: radii.tile, borderWidth: 1.5 },
  selectedTab: { backgroundColor: colors.accent, borderColor: colors.accent },
  selectedField: { backgroundColor: colors.surface, borderColor: colors.accentText },
  label: { flexShrink: 1 },
}));
