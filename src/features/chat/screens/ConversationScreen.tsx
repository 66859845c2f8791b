import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { PinnedIncidentCard } from '../components/cards/IncidentCard';
import { MessageComposer } from '../components/composer/MessageComposer';
import { ConversationLoader } from '../components/ConversationLoader';
import { MessageThread } from '../components/thread/MessageThread';
import { ThreadSkeleton } from '../components/thread/ThreadSkeleton';
import { useConversationList } from '../hooks/useConversations';
import { useTypingStatus } from '../hooks/useTyping';
import { describeConversation, isPeerRemoved } from '../model/descriptions';
import type { Conversation } from '../types';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  return (
    <ConversationLoader conversationId={route.params.conversationId} title="Conversation" skeleton={<ThreadSkeleton />}>
      {(conversation) => <ConversationContent conversation={conversation} />}
    </ConversationLoader>
  );
}

function ConversationContent({ conversation }: { conversation: Conversation }) {
  const { incidentId, sourceId } = conversation;
  const insets = useSafeAreaInsets();
  const { dataUpdatedAt } = useConversationList().query;

  return (
    // The composer's padding for the home indicator slides under the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <ConversationHeader conversation={conversation} />
      <Column gap="md" style={styles.pinnedArea}>
        {incidentId && sourceId && <PinnedIncidentCard incidentId={incidentId} sourceId={sourceId} />}
        <ConnectionBanner asOf={dataUpdatedAt} />
      </Column>
      <Divider />
      <MessageThread conversation={conversation} />
      {isPeerRemoved(conversation) ? (
        <BottomActionBar>
          <AppText variant="label" color="textSecondary" isCentered style={styles.fill}>
            {conversation.title} is no longer in your company.
          </AppText>
        </BottomActionBar>
      ) : (
        <MessageComposer conversation={conversation} />
      )}
    </KeyboardAvoidingView>
  );
}

function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const typingStatus = useTypingStatus(conversation);
  const showInfo = () => navigation.navigate('ConversationInfo', { conversationId: conversation.id });
  return (
    <StackHeader
      title={conversation.title}
      subtitle={typingStatus ?? describeConversation(conversation)}
      isTitleCentered={false}
      actions={<HeaderIconButton icon={Info} label="Conversation info" onPress={showInfo} />}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinnedArea: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
