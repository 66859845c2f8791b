import { useNavigation } from '@react-navigation/native';

import type { IncidentFilter } from '../types';

/** Returns a function that shows the Incidents tab with `filter`. */
export function useOpenIncidents() {
  const navigation = useNavigation();
  return (filter: IncidentFilter, viewId?: string) =>
    // The tab applies its params when the filter is a new object.
    navigation.navigate('Tabs', { screen: 'Incidents', params: { filter: { ...filter }, viewId } }, { pop: true });
}
