import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { formatTimestamp } from '../../../utils/formatTime';
import { useChangeSubscription } from '../hooks/useListeners';
import type { Listener } from '../types';
import { EndTimeSheet } from './EndTimeSheet';

export function ResumeButton({ listener }: { listener: Listener }) {
  const change = useChangeSubscription(listener);
  return (
    <ActionButton
      isCompact
      variant="tinted"
      label="Resume"
      isBusy={change.isPending}
      onPress={() => change.mutate({ active: true })}
    />
  );
}

function PauseSheet({ listener, onClose }: { listener: Listener; onClose: () => void }) {
  const change = useChangeSubscription(listener);
  return (
    <EndTimeSheet
      title={`Pause “${listener.name}”`}
      verb="Pause"
      isBusy={change.isPending}
      isCompleted={change.isSuccess}
      onConfirm={(pausedUntil) => change.mutate({ pausedUntil })}
      onClose={onClose}
    />
  );
}

/** Pauses or resumes `listener` for the current user, at once. */
export function PauseRow({ listener }: { listener: Listener }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {listener.pausedUntil ? (
        <ListRow
          icon={Pause}
          title={`Paused until ${formatTimestamp(listener.pausedUntil)}`}
          trailing={<ResumeButton listener={listener} />}
        />
      ) : (
        <ListRow icon={Pause} title="Pause for me" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <PauseSheet listener={listener} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
