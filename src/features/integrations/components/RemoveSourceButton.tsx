import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import { useApi } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { confirmAction } from '../../../components/confirm';
import { showToast } from '../../../components/toast';
import { useActionOptions } from '../hooks/useIntegrationActions';

interface RemoveSourceButtonProps {
  label: string;
  path: '/servers/{id}' | '/webhook-sources/{id}';
  source: { id: string; name: string };
}

export function RemoveSourceButton({ label, path, source }: RemoveSourceButtonProps) {
  const navigation = useNavigation();
  const removal = useApi().useMutation('delete', path, useActionOptions(`Couldn’t remove ${source.name}`));

  async function removeSource() {
    const isConfirmed = await confirmAction({
      title: `Remove ${source.name}?`,
      message: 'Its incidents and their history are deleted from Nocturn, and nobody is alerted by it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = () => {
      showToast(`${source.name} was removed`);
      navigation.goBack();
    };
    removal.mutate({ params: { path: { id: source.id } } }, { onSuccess });
  }

  return (
    <ActionButton
      label={label}
      icon={Trash}
      variant="destructive"
      isCompact
      isBusy={removal.isPending}
      onPress={() => void removeSource()}
    />
  );
}
