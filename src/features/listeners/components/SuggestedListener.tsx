import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useSaveListener } from '../hooks/useListeners';
import { NEW_LISTENER_VALUES, toListenerInput } from '../listenerForm';

/** Offers a first listener. `isCompact` puts it in a card, above the listeners that colleagues share. */
export function SuggestedListener({ isCompact }: { isCompact: boolean }) {
  const save = useSaveListener();
  const offer = (
    <EmptyStateView
      isCompact={isCompact}
      icon={BellRing}
      title="Choose what wakes you"
      message="Start with every High and Disaster incident. Storms are bundled, and you can change it at any time."
      action={{
        label: 'Turn on “High and up”',
        isBusy: save.isPending,
        onPress: () => save.mutate(toListenerInput({ ...NEW_LISTENER_VALUES, name: 'High and up' })),
      }}
    />
  );
  return isCompact ? <SurfaceCard style={styles.card}>{offer}</SurfaceCard> : offer;
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
