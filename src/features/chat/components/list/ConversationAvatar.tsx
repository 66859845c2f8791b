import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';

import { IconTile } from '../../../../components/IconTile';
import { SeverityIcon } from '../../../../components/SeverityIcon';
import { UserAvatar } from '../../../../components/UserAvatar';
import type { Conversation } from '../../types';

const DEFAULT_SIZE = 44;

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({ conversation, size = DEFAULT_SIZE }: ConversationAvatarProps) {
  const { type, title, incidentState } = conversation;
  if (type === 'direct') return <UserAvatar name={title} size={size} />;
  if (type === 'group') return <IconTile icon={Users} tone="violet" size={size} isRound />;
  if (!incidentState) return <IconTile icon={MessagesSquare} tone="neutral" size={size} />;
  if (incidentState.resolved) return <IconTile icon={CircleCheck} tone="success" size={size} />;
  return <SeverityIcon severity={incidentState.severity} size={size} isTinted />;
}
