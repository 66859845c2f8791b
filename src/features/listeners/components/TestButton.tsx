import Play from 'lucide-react-native/icons/play';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { useSendTest } from '../hooks/usePushSetup';

export function TestButton({ urgency, tone }: Schemas['TestNotificationInput']) {
  const sendTest = useSendTest();
  return (
    <ActionButton
      isCompact
      variant="tinted"
      icon={Play}
      label="Test"
      isBusy={sendTest.isPending}
      onPress={() => sendTest.mutate({ urgency, tone })}
    />
  );
}
