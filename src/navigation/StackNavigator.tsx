import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { getScreens, getTabs } from './linkActions';
import { extendStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import type { FeatureRoutes, ScreenParamList } from './types';

const Stack = createNativeStackNavigator<ScreenParamList>();

/** Starts at the tabs, or at the first screen when `features` has no tab. */
export function StackNavigator({ features }: { features: FeatureRoutes[] }) {
  const tabs = getTabs(features);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={extendStackRouter}>
      {tabs.length > 0 && <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>}
      {getScreens(features).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
