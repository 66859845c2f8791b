import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList, TabRoute } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ tabs }: { tabs: TabRoute[] }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}>
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
