import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { PressableScale } from './PressableScale';

interface SurfaceCardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A padded card. Use ListCard for rows. */
export function SurfaceCard({ children, onPress, accessibilityLabel, style }: SurfaceCardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
}));
