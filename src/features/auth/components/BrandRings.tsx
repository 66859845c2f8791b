import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../../theme';

/** Draws concentric circles around the center of its parent. */
export function BrandRings({ diameters }: { diameters: number[] }) {
  const borderColor = useAppTheme().colors.brandOutline;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {diameters.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter, borderColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.full },
});
