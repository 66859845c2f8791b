import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useAppTheme, type Tone } from '../theme';
import { AppIcon } from './AppIcon';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = sizes.tile, isRound }: IconTileProps) {
  const { tones } = useAppTheme();
  const scale = size / sizes.tile;
  const borderRadius = isRound ? radii.full : radii.tile * scale;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint }]}>
      <AppIcon icon={icon} tone={tone} size={Math.round(sizes.icon * scale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
