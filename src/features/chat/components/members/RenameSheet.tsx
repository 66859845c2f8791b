import { useState } from 'react';

import { ActionButton } from '../../../../components/ActionButton';
import { ModalSheet } from '../../../../components/ModalSheet';
import { useUpdateConversation } from '../../hooks/useConversationActions';
import type { Conversation } from '../../types';
import { TitleField } from './TitleField';

export function RenameSheet({ conversation, onClose }: { conversation: Conversation; onClose: () => void }) {
  const update = useUpdateConversation(conversation.id);
  const [title, setTitle] = useState(conversation.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function saveTitle() {
    setHasSubmitted(true);
    if (title.trim() !== '') update.mutate({ title });
  }

  return (
    <ModalSheet
      title="Rename"
      hasUnsavedChanges={title !== conversation.title}
      footer={<ActionButton label="Save" flex={1} isBusy={update.isPending} onPress={saveTitle} />}
      isCompleted={update.isSuccess}
      onClose={onClose}
    >
      <TitleField label="Name" title={title} hasSubmitted={hasSubmitted} onChange={setTitle} />
    </ModalSheet>
  );
}
