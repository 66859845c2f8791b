import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { isMessageTooLong, MessageField } from '../../incidents/components/MessageField';
import { useQueueAction } from '../../incidents/hooks/useIncidentOutbox';

export function AddMessageSheet({ incidentId, onClose }: { incidentId: string; onClose: () => void }) {
  const [message, setMessage] = useState('');
  const queueAction = useQueueAction('incident.message');
  const trimmedMessage = message.trim();

  return (
    <ModalSheet
      title="Add message"
      hasUnsavedChanges={trimmedMessage !== ''}
      isCompleted={queueAction.isSuccess}
      onClose={onClose}
      footer={
        <ActionButton
          flex={1}
          label="Add to history"
          disabled={trimmedMessage === '' || isMessageTooLong(message)}
          isBusy={queueAction.isPending}
          onPress={() => queueAction.mutate({ incidentId, message: trimmedMessage })}
        />
      }
    >
      <MessageField autoFocus value={message} onChangeText={setMessage} placeholder="What did you find or do?" />
    </ModalSheet>
  );
}
