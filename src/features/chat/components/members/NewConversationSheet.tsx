import { useState } from 'react';

import { ActionButton } from '../../../../components/ActionButton';
import { ModalSheet } from '../../../../components/ModalSheet';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useCreateConversation } from '../../hooks/useConversationActions';
import type { Conversation } from '../../types';
import { ColleaguePicker } from './ColleaguePicker';
import { TitleField } from './TitleField';

interface NewConversationSheetProps {
  onCreated: (conversation: Conversation) => void;
  onClose: () => void;
}

/** One colleague opens the direct conversation; several make a group, which needs a name. */
export function NewConversationSheet({ onCreated, onClose }: NewConversationSheetProps) {
  const currentUser = useCurrentUser();
  const creation = useCreateConversation();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [title, setTitle] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isGroup = memberIds.length > 1;

  function createConversation() {
    setHasSubmitted(true);
    if (isGroup && title.trim() === '') return;
    const onSuccess = (conversation: Conversation) => {
      onClose();
      onCreated(conversation);
    };
    creation.mutate(isGroup ? { type: 'group', title, memberIds } : { type: 'direct', memberIds }, { onSuccess });
  }

  const submitButton = (
    <ActionButton
      label={isGroup ? `Create group of ${memberIds.length + 1}` : 'Start chat'}
      flex={1}
      disabled={memberIds.length === 0}
      isBusy={creation.isPending}
      onPress={createConversation}
    />
  );
  return (
    <ModalSheet
      title="New conversation"
      isFullHeight
      hasUnsavedChanges={title !== ''}
      footer={submitButton}
      onClose={onClose}
    >
      <ColleaguePicker excludedIds={[currentUser.id]} selectedIds={memberIds} onChange={setMemberIds} />
      {isGroup && <TitleField label="Group name" title={title} hasSubmitted={hasSubmitted} onChange={setTitle} />}
    </ModalSheet>
  );
}
