import Music from 'lucide-react-native/icons/music-2';

import { ActionButton } from '../../../components/ActionButton';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { TONES } from '../../../services/tones';
import { formatActiveHours } from '../activeHours';
import { formatReminders } from '../followUps';
import { useEscalationTargets } from '../hooks/useEscalationTargets';
import { useChangeSubscription } from '../hooks/useListeners';
import type { Listener } from '../types';
import { PauseRow } from './PauseRow';
import { TestButton } from './TestButton';
import { UrgencyPicker } from './UrgencyPicker';

function ListenerDetails({ listener }: { listener: Listener }) {
  const { activeHours, reminders, escalationSteps } = listener;
  const { getTargetName } = useEscalationTargets();
  return (
    <ListCard inset="text">
      <KeyValueRow label="Shared by" value={listener.ownerName} />
      <KeyValueRow label="Rule" value={listener.ruleSummary} />
      {activeHours && (
        <KeyValueRow label="Hours" value={`${formatActiveHours(activeHours)}, ${activeHours.timeZone}`} />
      )}
      {reminders && <KeyValueRow label="Reminders" value={formatReminders(reminders)} />}
      {escalationSteps.length > 0 && (
        <KeyValueRow label="Escalates to" value={escalationSteps.map(getTargetName).join(', then ')} />
      )}
    </ListCard>
  );
}

/** A colleague's listener, with the settings that apply to the current user only. */
export function SharedListenerSheet({ listener, onClose }: { listener: Listener; onClose: () => void }) {
  const change = useChangeSubscription(listener);
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  const urgency = (change.isPending ? change.variables.urgency : undefined) ?? listener.effectiveUrgency;
  const isOff = listener.state === 'off';

  return (
    <ModalSheet
      title={listener.name}
      {...sheetProps}
      footer={
        <ActionButton
          flex={1}
          label={isOff ? 'Turn on for me' : 'Done'}
          onPress={isOff ? () => change.mutate({ active: true }, { onSuccess: closeSheet }) : closeSheet}
        />
      }
    >
      <ListenerDetails listener={listener} />
      <UrgencyPicker label="Urgency for you" value={urgency} onChange={(value) => change.mutate({ urgency: value })} />
      <ListCard inset="icon">
        <ListRow
          icon={Music}
          title="Tone"
          value={TONES[listener.effectiveTone].label}
          trailing={<TestButton urgency={urgency} tone={listener.effectiveTone} />}
        />
        {!isOff && <PauseRow listener={listener} />}
      </ListCard>
    </ModalSheet>
  );
}
