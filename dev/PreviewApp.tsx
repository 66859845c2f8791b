import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '../src/root/AppRoot';
import { FEATURES } from '../src/root/features';
import { createPreviewServices } from './createPreviewServices';

/** The insets of a 390 × 844 pt iPhone. */
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const services = createPreviewServices();

export function PreviewApp() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <AppRoot services={services} features={FEATURES} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
