import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** A toggle chip has the role "checkbox". */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function FilterChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  hasChevron,
  accessibilityLabel,
  style,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textPrimary';
  const isToggle = role !== 'button';

  return (
    <PressableScale
      role={role}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      hitSlop={spacing.xs}
      onPress={() => {
        if (isToggle) playHaptic('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {leading}
      {icon && <AppIcon icon={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant="labelStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <AppIcon icon={ChevronDown} size={sizes.iconSmall} color={color} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    maxWidth: 220,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
