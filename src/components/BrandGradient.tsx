import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useAppTheme } from '../theme';

/** Text on it uses the color `onAccent`. */
export function BrandGradient(viewProps: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      {...viewProps}
      colors={[colors.brandGradientStart, colors.brandGradientEnd]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
    />
  );
}
