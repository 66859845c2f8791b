import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { getScreens, getTabs } from './linkActions';
import { TabNavigator } from './TabNavigator';
import type { FeatureRoutes, ScreenParamList } from './types';

const Stack = createNativeStackNavigator<ScreenParamList>();

/** Starts at the tabs, or at the first screen when `features` has no tab. */
export function StackNavigator({ features }: { features: FeatureRoutes[] }) {
  const tabs = getTabs(features);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {tabs.length > 0 && <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>}
      {getScreens(features).map(({ name, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          // Without an id, opening another record from the same screen would reuse that screen's state.
          getId={({ params }) => getRecordId(params)}
        />
      ))}
    </Stack.Navigator>
  );
}

function getRecordId(params: object | undefined): string | undefined {
  const idEntries = Object.entries(params ?? {}).filter(([key]) => key.endsWith('Id') || key === 'token');
  return idEntries.length > 0 ? JSON.stringify(idEntries.sort()) : undefined;
}
