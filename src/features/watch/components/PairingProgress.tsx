import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Watch from 'lucide-react-native/icons/watch';
import { ActivityIndicator } from 'react-native-paper';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useConfirmPairing, useRejectPairing, useStartPairing } from '../hooks/useWatchActions';
import { PairingCodeCard } from './PairingCodeCard';
import { WatchStep } from './WatchStep';

const WAITING_TEXTS = {
  offered: { title: 'Open Nocturn on your watch', message: 'It shows a 6-digit code, which you then confirm here.' },
  confirmed: { title: 'Almost there', message: 'Raise your wrist and keep Nocturn open on the watch to finish.' },
};

export function PairingProgress({ pairing }: { pairing: Schemas['WatchPairing'] }) {
  const start = useStartPairing();
  const confirm = useConfirmPairing(pairing);
  const reject = useRejectPairing(pairing);

  if (pairing.state === 'claimed') {
    return (
      <WatchStep
        title="Pair this watch?"
        message="Check that your watch shows the same code."
        actions={
          <>
            <ActionButton label="Reject" variant="secondary" flex={1} {...reject} />
            <ActionButton label="Confirm pairing" icon={FingerprintPattern} flex={5} {...confirm} />
          </>
        }
      >
        <PairingCodeCard code={pairing.code} />
        <ListCard>
          <ListRow
            icon={Watch}
            tone="teal"
            title={pairing.deviceName}
            subtitle="Can acknowledge and change listeners"
          />
        </ListCard>
      </WatchStep>
    );
  }

  const cancelButton = <ActionButton label="Cancel" variant="secondary" flex={1} {...reject} />;
  if (pairing.state === 'expired') {
    return (
      <WatchStep
        icon={TimerOff}
        tone="warning"
        title="Pairing expired"
        message="A code is valid for 5 minutes. Keep your watch at hand and try again."
        actions={
          <>
            {cancelButton}
            <ActionButton label="Try again" flex={5} {...start} />
          </>
        }
      />
    );
  }

  return (
    <WatchStep {...WAITING_TEXTS[pairing.state]} actions={cancelButton}>
      <ActivityIndicator aria-label="Waiting for the watch" />
    </WatchStep>
  );
}
