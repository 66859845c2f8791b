import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';

import { radii, sizes, spacing, typography, useAppTheme, type ColorName } from '../theme';
import { useIsNarrow } from './useScaledWidth';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'surfaceMuted', text: 'textPrimary' },
  tinted: { background: 'accentTint', text: 'accentText' },
  outline: { background: 'surface', text: 'textPrimary' },
  destructive: { background: 'dangerTint', text: 'dangerText' },
  onBrand: { background: 'brandButton', text: 'onBrandButton' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isIconTrailing?: boolean;
  isCompact?: boolean;
  /** Shows a spinner, keeps the width and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** The button's share of the free width in a row. */
  flex?: number;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconTrailing,
  isCompact,
  isBusy,
  disabled,
  flex,
}: ActionButtonProps) {
  const { colors, shadows } = useAppTheme();
  const { background, text } = VARIANTS[variant];
  const textColor = disabled ? colors.textSecondary : colors[text];
  const contentColor = isBusy ? 'transparent' : textColor;
  // Without its icon and padding, a pair of buttons stays on one line.
  const isCondensed = useIsNarrow() && flex !== undefined;
  const hasShadow = variant === 'primary' && !disabled;

  return (
    <View style={[styles.container, { flexGrow: flex }, hasShadow && { boxShadow: shadows.accent }]}>
      <Button
        compact
        mode={variant === 'outline' ? 'outlined' : 'contained'}
        accessibilityLabel={label}
        disabled={disabled || isBusy}
        onPress={onPress}
        icon={
          Icon && !isCondensed
            ? () => <Icon size={isCompact ? sizes.iconSmall : sizes.icon} color={contentColor} />
            : undefined
        }
        textColor={textColor}
        style={[styles.button, { backgroundColor: disabled ? colors.border : colors[background] }]}
        contentStyle={[
          !isCondensed && styles.content,
          isIconTrailing && styles.reversed,
          { minHeight: isCompact ? sizes.touchTarget : sizes.button },
        ]}
        labelStyle={[isCompact ? typography.labelStrong : typography.heading, styles.label, { color: contentColor }]}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Button>
      {isBusy && <ActivityIndicator size={sizes.icon} color={textColor} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.button, flexShrink: 1 },
  button: { borderRadius: radii.button },
  content: { paddingHorizontal: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
