import Pause from 'lucide-react-native/icons/pause';
import Volume from 'lucide-react-native/icons/volume-2';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { formatTimestamp } from '../../../utils/formatTime';
import { ResumeButton } from '../../listeners/components/PauseRow';
import { useListeners } from '../../listeners/hooks/useListeners';
import type { Listener } from '../../listeners/types';
import { MuteRow } from '../components/MuteRow';
import { useMutes } from '../hooks/useMutes';

function renderPausedListener(listener: Listener) {
  if (listener.pausedUntil === undefined) return [];
  return (
    <ListRow
      key={listener.id}
      icon={Pause}
      tone="neutral"
      title={listener.name}
      subtitle={`Until ${formatTimestamp(listener.pausedUntil)}`}
      trailing={<ResumeButton listener={listener} />}
    />
  );
}

function MuteSections({ mutes, listeners }: { mutes: Schemas['Mute'][]; listeners: Listener[] }) {
  const pausedRows = listeners.flatMap(renderPausedListener);
  if (mutes.length + pausedRows.length === 0) {
    return (
      <EmptyStateView
        icon={Volume}
        title="Nothing is muted"
        message="Incidents and hosts that you mute, and listeners that you pause, appear here."
      />
    );
  }
  return (
    <>
      {mutes.length > 0 && (
        <>
          <SectionHeader title={`Muted · ${mutes.length}`} />
          <ListCard>
            {mutes.map((mute) => (
              <MuteRow key={mute.id} mute={mute} />
            ))}
          </ListCard>
        </>
      )}
      {pausedRows.length > 0 && (
        <>
          <SectionHeader title={`Paused listeners · ${pausedRows.length}`} />
          <ListCard>{pausedRows}</ListCard>
        </>
      )}
      <AppText variant="label" color="textSecondary">
        When one ends, what is still open and unacknowledged alerts you.
      </AppText>
    </>
  );
}

export function MutesScreen() {
  const mutesQuery = useMutes();
  const listenersQuery = useListeners();
  return (
    <ScreenLayout>
      <StackHeader title="Muted and paused" />
      <ConnectionBanner hasMargins />
      <ScreenScrollView onRefresh={() => Promise.all([mutesQuery.refetch(), listenersQuery.refetch()])}>
        <QueryStateView query={mutesQuery} subject="your mutes">
          {(mutes) => (
            <QueryStateView query={listenersQuery} subject="your listeners">
              {(listeners) => <MuteSections mutes={mutes} listeners={listeners} />}
            </QueryStateView>
          )}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
