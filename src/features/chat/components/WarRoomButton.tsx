import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ComponentProps } from 'react';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { useOpenWarRoom } from '../hooks/useConversationActions';
import { useConversationList } from '../hooks/useConversations';
import type { Conversation } from '../types';

interface WarRoomButtonProps extends Pick<ComponentProps<typeof ActionButton>, 'variant' | 'flex'> {
  incident: Pick<Schemas['Incident'], 'id' | 'warRoomId'>;
}

/** Opens the incident's war room, after creating or joining it. */
export function WarRoomButton({ incident, ...buttonProps }: WarRoomButtonProps) {
  const navigation = useNavigation();
  const opening = useOpenWarRoom();
  const joinedRoom = useConversationList().conversations.find(({ id }) => id === incident.warRoomId);
  const showRoom = ({ id }: Conversation) => navigation.navigate('Conversation', { conversationId: id });

  return (
    <ActionButton
      {...buttonProps}
      label="War room"
      icon={MessagesSquare}
      isBusy={opening.isPending}
      // A member needs no request, so the room also opens offline.
      onPress={() => (joinedRoom ? showRoom(joinedRoom) : opening.mutate(incident.id, { onSuccess: showRoom }))}
    />
  );
}
