import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import { BrandGradient } from '../../../components/BrandGradient';
import { BrandMark } from '../../../components/BrandMark';

/** Fills the screen with the logo: at launch, and in the app switcher while biometric unlock is on. */
export function BrandCover() {
  return (
    <BrandGradient testID="brand-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <StatusBar style="light" />
      <BrandMark size={100} />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
