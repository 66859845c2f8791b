import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '../../../../components/confirm';
import { InputIconButton } from '../../../../components/InputIconButton';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { UserAvatar } from '../../../../components/UserAvatar';
import { spacing } from '../../../../theme';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useRemoveMember } from '../../hooks/useConversationActions';
import type { Conversation, ConversationMember } from '../../types';
import { AddMembersSheet } from './AddMembersSheet';

export function MemberSection({ conversation }: { conversation: Conversation }) {
  const { id, members } = conversation;
  const currentUser = useCurrentUser();
  const removal = useRemoveMember(id, 'Couldn’t remove the member');
  const [isAdding, setIsAdding] = useState(false);
  const isEditable = conversation.type !== 'direct';

  async function removeAfterConfirmation({ userId, displayName }: ConversationMember) {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: 'They will no longer see this conversation or its files.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(userId);
  }

  return (
    <>
      <SectionHeader
        title={`Members · ${members.length}`}
        action={isEditable ? { label: 'Add members', onPress: () => setIsAdding(true) } : undefined}
      />
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<UserAvatar name={member.displayName} />}
            title={member.displayName}
            value={member.userId === currentUser.id ? 'You' : undefined}
            trailing={
              isEditable &&
              member.userId !== currentUser.id && (
                <View style={styles.removeButton}>
                  <InputIconButton
                    icon={UserMinus}
                    label={`Remove ${member.displayName}`}
                    onPress={() => void removeAfterConfirmation(member)}
                  />
                </View>
              )
            }
          />
        ))}
      </ListCard>
      {isAdding && <AddMembersSheet conversation={conversation} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginVertical: -spacing.xs },
});
