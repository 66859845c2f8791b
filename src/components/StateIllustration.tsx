import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radii, useAppTheme, type Tone } from '../theme';
import { AppIcon } from './AppIcon';
import { useIsNarrow } from './useScaledWidth';

/** An icon on a tile inside two tinted circles. On a narrow screen the outer one is omitted, so that the actions fit. */
export function StateIllustration({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }) {
  const styles = useStyles();
  const { tint } = useAppTheme().tones[tone];
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.centered, !isNarrow && styles.ring, { borderColor: tint }]}>
      <View style={[styles.centered, styles.disc, { backgroundColor: tint }]}>
        <View style={[styles.centered, styles.tile]}>
          <AppIcon icon={icon} tone={tone} size={34} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { alignSelf: 'center', width: 184, height: 184, borderRadius: radii.full, borderWidth: 1.5 },
  disc: { width: 132, height: 132, borderRadius: radii.full },
  tile: {
    width: 76,
    height: 76,
    borderRadius: radii.summary,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
}));
