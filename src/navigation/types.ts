import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { Services } from '../services/types';

/** Params of each stack screen. A feature adds its screens by declaration merging in its routes.ts. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

/** Params of each tab. A feature adds its tab by declaration merging in its routes.ts. */
export interface TabParams {}

// React Navigation requires an index signature, which a mapped type has implicitly and an interface does not.
export type ScreenParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParamList, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

export type ScreenRoute = {
  [Name in keyof ScreenParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Deep link pattern after `nocturn://`, such as `incidents/:incidentId`. Linked params are strings. */
    path?: string;
  };
}[keyof ScreenParams];

export type TabRoute = {
  [Name in keyof TabParams]: {
    /** Also the tab's label. */
    name: Name;
    component: ComponentType<TabProps<Name>>;
    icon: LucideIcon;
    path: string;
    useBadgeCount?: () => number;
    badgeTone?: 'accent' | 'danger';
    /** The tab is hidden while this hook returns false. */
    useIsAvailable?: () => boolean;
  };
}[keyof TabParams];

export interface FeatureRoutes {
  screens: ScreenRoute[];
  tab?: TabRoute;
  /** Mounted while signed in, also under the lock screen: socket subscriptions, outbox senders, global sheets. */
  SessionEffects?: ComponentType;
  /** Runs at sign-out, for data outside the account storage, such as files and delivered notifications. */
  eraseLocalData?: (services: Services) => Promise<void>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParamList {}
  }
}
