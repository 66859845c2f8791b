import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../../components/ActionButton';
import { confirmAction } from '../../../components/confirm';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScreen } from '../../../components/FormScreen';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { StackHeader } from '../../../components/StackHeader';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { formatQuantity } from '../../../utils/formatCount';
import { useDeleteListener, useSaveListener } from '../hooks/useListeners';
import { getFormValues, listenerFormSchema, NEW_LISTENER_VALUES, toListenerInput } from '../listenerForm';
import type { Listener } from '../types';
import { FollowUpSection } from './FollowUpSection';
import { NameField } from './NameField';
import { RuleSection } from './RuleSection';
import { ScheduleSection } from './ScheduleSection';
import { SharingSection } from './SharingSection';
import { UrgencySection } from './UrgencySection';

function DeleteButton({ listener, onDeleted }: { listener: Listener; onDeleted: () => void }) {
  const deletion = useDeleteListener(listener.id, onDeleted);
  const subscriberCount = listener.subscriberNames.length;
  const recipients = subscriberCount > 0 ? `you and ${formatQuantity(subscriberCount, 'colleague')}` : 'you';

  const deleteAfterConfirmation = async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${listener.name}”?`,
      message: `It will stop alerting ${recipients}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };

  return (
    <HeaderIconButton
      icon={Trash}
      label="Delete listener"
      variant="destructive"
      disabled={deletion.isPending}
      onPress={() => void deleteAfterConfirmation()}
    />
  );
}

/** Edits `listener`, or creates one. */
export function ListenerForm({ listener }: { listener?: Listener }) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(listenerFormSchema),
    defaultValues: listener ? getFormValues(listener) : NEW_LISTENER_VALUES,
  });
  const save = useSaveListener(listener?.id);
  const disableGuard = useDiscardGuard(formState.isDirty);

  const closeEditor = (notice: string) => {
    showToast(notice);
    disableGuard();
    navigation.goBack();
  };
  const submit = handleSubmit((values) =>
    save.mutate(toListenerInput(values), { onSuccess: () => closeEditor('Listener saved') }),
  );

  return (
    <FormScreen
      header={
        <StackHeader
          leadingButton="close"
          title={listener ? 'Edit listener' : 'New listener'}
          actions={listener && <DeleteButton listener={listener} onDeleted={() => closeEditor('Listener deleted')} />}
        />
      }
      footer={<ActionButton flex={1} label="Save listener" isBusy={save.isPending} onPress={() => void submit()} />}
    >
      <ConnectionBanner />
      <NameField control={control} />
      <RuleSection control={control} />
      <UrgencySection control={control} />
      <FollowUpSection control={control} />
      <ScheduleSection control={control} listener={listener} />
      <SharingSection control={control} subscriberNames={listener?.subscriberNames} />
    </FormScreen>
  );
}
