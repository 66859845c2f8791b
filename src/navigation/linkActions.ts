import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import type { FeatureRoutes, ScreenParamList } from './types';

const LINK_PREFIX = /^nocturn:\/\//i;

function getPathsByName(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

export function getScreens(features: FeatureRoutes[]) {
  return features.flatMap((feature) => feature.screens);
}

export function getTabs(features: FeatureRoutes[]) {
  return features.flatMap((feature) => feature.tab ?? []);
}

/** Returns the navigation action for `url`, or undefined when no route of `features` has its path. */
export function getLinkAction(url: string, features: FeatureRoutes[]) {
  if (!LINK_PREFIX.test(url)) return undefined;

  const screens = { ...getPathsByName(getScreens(features)), Tabs: { screens: getPathsByName(getTabs(features)) } };
  try {
    const state = getStateFromPath<ScreenParamList>(url.replace(LINK_PREFIX, ''), { screens });
    return state && getActionFromState(state, { screens });
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
}
