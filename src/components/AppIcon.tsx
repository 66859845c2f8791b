import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { sizes, useAppTheme, type ColorName, type Tone } from '../theme';

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the text color of a tone. */
  tone?: Tone;
}

/** A decorative icon; the surrounding control carries the accessible name. */
export function AppIcon({ icon: Icon, size = sizes.icon, color = 'textSecondary', tone }: AppIconProps) {
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden>
      <Icon
        size={size}
        color={tone ? tones[tone].text : colors[color]}
        strokeWidth={size < sizes.iconSmall ? 2.5 : 2}
      />
    </View>
  );
}
