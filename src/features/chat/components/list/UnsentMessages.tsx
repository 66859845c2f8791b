import { StyleSheet } from 'react-native';

import { useOutboxFailures } from '../../../../api';
import { AppText } from '../../../../components/AppText';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SurfaceCard } from '../../../../components/SurfaceCard';
import { spacing } from '../../../../theme';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useConversationList } from '../../hooks/useConversations';
import { convertOutboxEntry } from '../../model/threadRows';
import type { ThreadMessage } from '../../types';
import { LiveEntityCard } from '../cards/LiveEntityCard';
import { DocumentAttachment } from '../DocumentAttachment';
import { SURFACE_PALETTE } from '../palette';
import { SendFailure } from '../thread/OutgoingStatus';

/** The refused messages that no listed conversation shows, such as those to a group that the user was removed from. */
export function UnsentMessages() {
  const userId = useCurrentUser().id;
  const { conversations } = useConversationList();
  const failures = useOutboxFailures('message').filter(
    ({ payload }) => !conversations.some(({ id }) => id === payload.conversationId),
  );
  if (failures.length === 0) return null;

  return (
    <>
      <SectionHeader title="Not sent" />
      {failures.map((failure) => (
        <UnsentMessage key={failure.id} message={convertOutboxEntry(failure, userId)} />
      ))}
    </>
  );
}

function UnsentMessage({ message }: { message: ThreadMessage }) {
  return (
    <SurfaceCard style={styles.card}>
      {message.outgoing?.file && <DocumentAttachment message={message} palette={SURFACE_PALETTE} />}
      {message.cardRef && <LiveEntityCard card={message.cardRef} />}
      {message.body !== '' && <AppText numberOfLines={4}>{message.body}</AppText>}
      <SendFailure message={message} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
});
