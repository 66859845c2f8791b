import { useState } from 'react';

import { ActionButton } from '../../../../components/ActionButton';
import { AppText } from '../../../../components/AppText';
import { ModalSheet } from '../../../../components/ModalSheet';
import { formatQuantity } from '../../../../utils/formatCount';
import { useAddMembers } from '../../hooks/useConversationActions';
import type { Conversation } from '../../types';
import { ColleaguePicker } from './ColleaguePicker';

export function AddMembersSheet({ conversation, onClose }: { conversation: Conversation; onClose: () => void }) {
  const addition = useAddMembers(conversation.id);
  const [memberIds, setMemberIds] = useState<string[]>([]);

  const submitButton = (
    <ActionButton
      label={memberIds.length === 0 ? 'Add' : `Add ${formatQuantity(memberIds.length, 'member')}`}
      flex={1}
      disabled={memberIds.length === 0}
      isBusy={addition.isPending}
      onPress={() => addition.mutate(memberIds)}
    />
  );
  return (
    <ModalSheet
      title="Add members"
      isFullHeight
      footer={submitButton}
      isCompleted={addition.isSuccess}
      onClose={onClose}
    >
      <AppText variant="label" color="textSecondary">
        New members can read all earlier messages.
      </AppText>
      <ColleaguePicker excludedIds={conversation.memberIds} selectedIds={memberIds} onChange={setMemberIds} />
    </ModalSheet>
  );
}
