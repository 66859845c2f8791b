import { ActionButton } from '../../../components/ActionButton';
import { confirmAction } from '../../../components/confirm';
import { showErrorToast, showToast } from '../../../components/toast';
import { useDeleteView } from '../hooks/useSavedViews';

export function DeleteViewButton({ viewId, onDeleted }: { viewId: string; onDeleted: () => void }) {
  const deleteView = useDeleteView();

  const deleteAfterConfirmation = async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this view?',
      message: 'It also disappears for anyone you shared it with. Its incidents stay.',
      confirmLabel: 'Delete view',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteView.mutate(viewId, {
      onError: (error) => showErrorToast('Couldn’t delete the view', error),
      onSuccess: () => {
        showToast('View deleted');
        onDeleted();
      },
    });
  };

  return (
    <ActionButton
      variant="destructive"
      label="Delete"
      isBusy={deleteView.isPending}
      onPress={() => void deleteAfterConfirmation()}
    />
  );
}
