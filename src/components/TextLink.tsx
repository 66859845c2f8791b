import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type Insets } from 'react-native';

import { sizes, spacing, type ColorName } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isLarge?: boolean;
  accessibilityLabel?: string;
  /** The default needs 13 pt of free space above and below: a later view takes the touches on its area. */
  hitSlop?: Insets | number;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'accentText',
  isLarge,
  accessibilityLabel,
  hitSlop = 13,
}: TextLinkProps) {
  return (
    <PressableScale aria-label={accessibilityLabel} hitSlop={hitSlop} onPress={onPress} style={styles.link}>
      {icon && <AppIcon icon={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant={isLarge ? 'bodyStrong' : 'labelStrong'} color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
