import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { IncidentBanners } from '../../incidents/components/IncidentBanners';
import type { IncidentListQuery } from '../../incidents/hooks/useIncidents';
import { GapBanner } from '../../integrations/components/GapBanner';

export function ListBanners({ query }: { query: IncidentListQuery }) {
  return (
    <View style={styles.banners}>
      <IncidentBanners query={query} />
      <GapBanner />
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  // With the empty last child, the gap also follows the last banner, and takes no space without one.
  banners: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
