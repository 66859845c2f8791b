import { formatQuantity } from '../../../utils/formatCount';
import { formatMeasurement } from '../../explore/values/formatValue';
import type { Conversation, ThreadMessage } from '../types';

/** The server stops counting at 100 in each conversation. */
const MAX_EXACT_UNREAD_COUNT = 99;

export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
}

/** A direct conversation loses its other member when they are removed from the company. */
export function isPeerRemoved({ type, members }: Conversation): boolean {
  return type === 'direct' && members.length < 2;
}

export function describeConversation(conversation: Conversation): string {
  if (conversation.type === 'direct') return isPeerRemoved(conversation) ? 'Former member' : 'Direct message';
  const typeLabel = conversation.type === 'group' ? 'Group' : 'War room';
  return `${typeLabel} · ${formatQuantity(conversation.members.length, 'member')}`;
}

export function getFileDetails({ attachment, outgoing }: ThreadMessage): { name: string; sizeBytes: number } {
  if (attachment) return { name: attachment.fileName, sizeBytes: attachment.sizeBytes };
  return outgoing?.file ?? { name: 'File', sizeBytes: 0 };
}

/** "PDF · 1.2 MB" */
export function describeFile({ name, sizeBytes }: { name: string; sizeBytes: number }): string {
  const extension = /\.([a-z0-9]{1,5})$/i.exec(name)?.[1]?.toUpperCase();
  const size = formatMeasurement(sizeBytes, 'B', 1);
  return extension ? `${extension} · ${size}` : size;
}
