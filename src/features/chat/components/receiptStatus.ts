import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { ColorName } from '../../../theme';
import { describeReceipts, summarizeReceipts } from '../model/receipts';
import type { ConversationMember, ThreadMessage } from '../types';

interface ReceiptStatus {
  icon: LucideIcon;
  label: string;
  listColor: ColorName;
}

/** How far one of the user's own messages has come. */
export function getReceiptStatus(message: ThreadMessage, members: ConversationMember[]): ReceiptStatus {
  if (message.outgoing?.failureReason) return { icon: CircleAlert, label: 'Not sent', listColor: 'dangerText' };
  if (message.outgoing) return { icon: Clock, label: 'Pending', listColor: 'textSecondary' };

  const summary = summarizeReceipts(message, members);
  return {
    icon: summary.deliveredCount > 0 ? CheckCheck : Check,
    label: describeReceipts(summary),
    listColor: summary.readCount > 0 ? 'accentText' : 'textSecondary',
  };
}
