import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radii, sizes, type ColorName } from '../theme';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  surface: 'textPrimary',
  muted: 'textPrimary',
  accent: 'onAccent',
  destructive: 'dangerText',
} satisfies Record<string, ColorName>;

interface HeaderIconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  hasStatusDot?: boolean;
  disabled?: boolean;
}

export function HeaderIconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  hasStatusDot,
  disabled,
}: HeaderIconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <AppIcon icon={icon} color={ICON_COLORS[variant]} />
      {hasStatusDot && <View style={styles.statusDot} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  destructive: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  disabled: { opacity: 0.5 },
  statusDot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.successText,
  },
}));
