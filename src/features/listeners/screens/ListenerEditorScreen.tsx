import BellOff from 'lucide-react-native/icons/bell-off';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { ListenerForm } from '../components/ListenerForm';
import { useListeners } from '../hooks/useListeners';

export function ListenerEditorScreen({ route }: ScreenProps<'ListenerEditor'>) {
  const { listenerId } = route.params;
  const query = useListeners();
  const listener = query.data?.find(({ id }) => id === listenerId);
  if (listenerId === undefined || listener) return <ListenerForm listener={listener} />;

  return (
    <ScreenLayout>
      <StackHeader leadingButton="close" title="Edit listener" />
      <ScreenScrollView>
        <QueryStateView query={query} subject="the listener">
          {() => (
            <EmptyStateView
              icon={BellOff}
              tone="neutral"
              title="No longer available"
              message="This listener was deleted."
            />
          )}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
