import type { Schemas } from '../../../api';
import type { Conversation, ConversationMember, Message } from '../types';

export interface ReceiptSummary {
  recipientCount: number;
  deliveredCount: number;
  readCount: number;
}

/** Returns the other members who were present when the message was sent, or who acknowledged it later. */
export function listRecipients(message: Message, members: ConversationMember[]): ConversationMember[] {
  return members.filter(
    ({ userId, joinedSequence }) =>
      userId !== message.senderId && (joinedSequence < message.sequence || message.acknowledgedBy.includes(userId)),
  );
}

export function summarizeReceipts(message: Message, members: ConversationMember[]): ReceiptSummary {
  const recipients = listRecipients(message, members);
  return {
    recipientCount: recipients.length,
    deliveredCount: recipients.filter((member) => member.deliveredSequence >= message.sequence).length,
    readCount: recipients.filter((member) => member.readSequence >= message.sequence).length,
  };
}

export function describeReceipts({ recipientCount, deliveredCount, readCount }: ReceiptSummary): string {
  if (readCount > 0) return recipientCount === 1 ? 'Read' : `Read by ${readCount}`;
  if (deliveredCount === 0) return 'Sent';
  return deliveredCount === recipientCount ? 'Delivered' : `Delivered to ${deliveredCount}`;
}

/** Whether the message asks `userId` to confirm it. */
export function isAddressedTo(message: Message, userId: string): boolean {
  return message.senderId !== userId && (message.teamCall || message.mentions.includes(userId));
}

export function findMember(conversation: Conversation, userId: string): ConversationMember | undefined {
  return conversation.members.find((member) => member.userId === userId);
}

export function applyReceipt(conversation: Conversation, receipt: Schemas['ReceiptUpdateEvent']): Conversation {
  const advanceMember = (member: ConversationMember): ConversationMember => ({
    ...member,
    deliveredSequence: Math.max(member.deliveredSequence, receipt.sequence),
    readSequence: receipt.state === 'delivered' ? member.readSequence : Math.max(member.readSequence, receipt.sequence),
  });
  return {
    ...conversation,
    members: conversation.members.map((member) => (member.userId === receipt.userId ? advanceMember(member) : member)),
  };
}
