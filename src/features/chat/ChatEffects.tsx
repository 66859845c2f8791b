import { useChatEvents } from './hooks/useChatEvents';
import { useDeliveryReceipts } from './hooks/useDeliveryReceipts';
import { useMessageSender } from './hooks/useMessageSender';

/** Sends and receives messages while any screen is open. */
export function ChatEffects() {
  useChatEvents();
  useMessageSender();
  useDeliveryReceipts();
  return null;
}
