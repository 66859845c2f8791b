import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';

import { getData, invalidatePaths, useApiClient } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toast';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useConfirmedAction } from '../hooks/useConfirmedAction';
import { useCurrentUser } from '../hooks/useCurrentUser';

export function TwoStepRow() {
  const { totpEnabled } = useCurrentUser();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  const enrollment = useConfirmedAction({
    reason: 'Set up two-step sign-in',
    failureTitle: 'Couldn’t start the set-up',
    async runAction(header) {
      navigation.navigate('TwoStepSetup', await getData(client.POST('/me/totp', { params: { header } })));
    },
  });
  const removal = useConfirmedAction({
    reason: 'Turn off two-step sign-in',
    failureTitle: 'Couldn’t turn off two-step sign-in',
    async runAction(header) {
      await client.DELETE('/me/totp', { params: { header } });
      await invalidatePaths(queryClient, ['/me']);
      showToast('Two-step sign-in is off');
    },
  });
  const change = totpEnabled ? removal : enrollment;

  return (
    <ListRow
      icon={KeyRound}
      tone="violet"
      title="Two-step sign-in"
      subtitle="Authenticator app"
      trailing={
        <ToggleSwitch
          label="Two-step sign-in"
          value={totpEnabled}
          disabled={change.isPending}
          onChange={() => change.mutate()}
        />
      }
    />
  );
}
