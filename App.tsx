import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { AppRoot } from './src/root/AppRoot';
import { FEATURES } from './src/root/features';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={services} features={FEATURES} />
    </SafeAreaProvider>
  );
}
