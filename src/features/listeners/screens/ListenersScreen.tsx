import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { ListenerCard } from '../components/ListenerCard';
import { ListenerStatusBanner } from '../components/ListenerStatusBanner';
import { SharedListenerSheet } from '../components/SharedListenerSheet';
import { SuggestedListener } from '../components/SuggestedListener';
import { useListeners } from '../hooks/useListeners';
import type { Listener } from '../types';

function ListenerSections({ listeners }: { listeners: Listener[] }) {
  const navigation = useNavigation();
  const [openedSharedId, setOpenedSharedId] = useState<string | null>(null);
  const ownListeners = listeners.filter((listener) => listener.isOwner);
  const sharedListeners = listeners.filter((listener) => !listener.isOwner);
  const openedShared = sharedListeners.find(({ id }) => id === openedSharedId);
  const isNewUser = ownListeners.length === 0 && sharedListeners.every(({ state }) => state === 'off');

  return (
    <>
      {isNewUser ? (
        <SuggestedListener isCompact={sharedListeners.length > 0} />
      ) : (
        <ListenerStatusBanner activeCount={listeners.filter((listener) => listener.active).length} />
      )}
      {ownListeners.length > 0 && <SectionHeader title="Yours" />}
      {ownListeners.map((listener) => (
        <ListenerCard
          key={listener.id}
          listener={listener}
          onPress={() => navigation.navigate('ListenerEditor', { listenerId: listener.id })}
        />
      ))}
      {sharedListeners.length > 0 && <SectionHeader title="Shared with you" />}
      {sharedListeners.map((listener) => (
        <ListenerCard key={listener.id} listener={listener} onPress={() => setOpenedSharedId(listener.id)} />
      ))}
      {openedShared && <SharedListenerSheet listener={openedShared} onClose={() => setOpenedSharedId(null)} />}
    </>
  );
}

export function ListenersScreen({ navigation }: ScreenProps<'Listeners'>) {
  const query = useListeners();
  return (
    <ScreenLayout>
      <StackHeader title="Listeners" />
      <ConnectionBanner hasMargins />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryStateView query={query} subject="your listeners">
          {(listeners) => <ListenerSections listeners={listeners} />}
        </QueryStateView>
      </ScreenScrollView>
      <BottomActionBar>
        <ActionButton
          flex={1}
          icon={Plus}
          label="New listener"
          onPress={() => navigation.navigate('ListenerEditor', {})}
        />
      </BottomActionBar>
    </ScreenLayout>
  );
}
