import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { WatchAvailability } from '../../../services/watchLink';
import { useStartPairing } from '../hooks/useWatchActions';
import { WatchStep } from './WatchStep';

const UNAVAILABLE_STEPS = {
  unsupported: {
    icon: Smartphone,
    title: 'The watch app needs an iPhone',
    message: 'Alerts still reach a watch that is paired with this phone, as notifications.',
  },
  noWatch: {
    title: 'No watch found',
    message: 'Set up your Apple Watch with this iPhone in the Watch app, then come back here.',
  },
  appNotInstalled: {
    icon: Download,
    title: 'Install the watch app',
    message: 'In the Watch app on this iPhone, find Nocturn under Available Apps and tap Install.',
  },
};

export function WatchSetup({ availability }: { availability: WatchAvailability }) {
  const start = useStartPairing();
  if (availability !== 'ready') return <WatchStep {...UNAVAILABLE_STEPS[availability]} />;

  return (
    <WatchStep
      title="Answer from your wrist"
      message="Pair once; the watch needs no password."
      actions={<ActionButton label="Pair watch" flex={1} {...start} />}
    >
      <ListCard>
        <ListRow icon={Siren} tone="danger" title="See open incidents" subtitle="By source, with their history" />
        <ListRow icon={Check} tone="success" title="Acknowledge" subtitle="By dictation or with a canned reply" />
        <ListRow icon={BellRing} tone="warning" title="Change listeners" subtitle="Pause, resume or set the urgency" />
      </ListCard>
    </WatchStep>
  );
}
