import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationsMs, radii, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleSwitch({ label, value, onChange, disabled }: ToggleSwitchProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.indicator }) }] }),
    [value],
  );

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={spacing.md}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.onAccent },
}));
