import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { BrandMark } from '../../../components/BrandMark';
import { radii, spacing } from '../../../theme';
import { BrandRings } from './BrandRings';

const MARK_SIZE = 76;

/** Extends under the rounded top of the card that follows it. */
export function SignInHero() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <BrandGradient style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.mark}>
        <BrandRings diameters={[420, 520, 620]} />
        <BrandMark size={MARK_SIZE} />
      </View>
      <AppText role="heading" variant="display" color="onAccent">
        Nocturn
      </AppText>
      <AppText color="onAccent">Know first. Answer together.</AppText>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    overflow: 'hidden',
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.xxxl,
    paddingBottom: radii.sheet + spacing.xxxl,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, marginBottom: spacing.md },
});
