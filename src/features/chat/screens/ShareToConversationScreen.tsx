import { Image } from 'expo-image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { SearchField } from '../../../components/SearchField';
import { SelectableRow } from '../../../components/SelectableRow';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { LiveEntityCard } from '../components/cards/LiveEntityCard';
import { ConversationAvatar } from '../components/list/ConversationAvatar';
import { NewConversationSheet } from '../components/members/NewConversationSheet';
import { ShareReviewSheet } from '../components/ShareReviewSheet';
import { useConversationSearch } from '../hooks/useConversations';
import { useShareContent } from '../hooks/useShareContent';
import { describeConversation, isAbandoned } from '../model/descriptions';
import { MAX_BODY_LENGTH } from '../model/outgoingMessages';
import type { Conversation, SharedContent } from '../types';

const IMAGE_PREVIEW_HEIGHT = 140;

export function ShareToConversationScreen({ route, navigation }: ScreenProps<'ShareToConversation'>) {
  const content = route.params;
  const sharing = useShareContent(content);
  const [target, setTarget] = useState<Conversation>();
  const [comment, setComment] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const review =
    'text' in content && content.reviewNotice ? { text: content.text, notice: content.reviewNotice } : undefined;
  const disableGuard = useDiscardGuard(comment.trim() !== '');

  function share() {
    if (!target) return;
    const conversationId = target.id;
    const onSuccess = () => {
      disableGuard();
      navigation.replace('Conversation', { conversationId });
    };
    sharing.mutate({ conversationId, comment }, { onSuccess });
  }

  const header = (
    <StackHeader
      title="Share to a conversation"
      leadingButton="close"
      actions={<HeaderIconButton icon={SquarePen} label="New conversation" onPress={() => setIsCreating(true)} />}
    />
  );
  const sendButton = (
    <ActionButton
      label={target ? `Send to ${target.title}` : 'Choose a conversation'}
      icon={target && SendHorizontal}
      flex={1}
      disabled={!target}
      isBusy={sharing.isPending}
      onPress={review ? () => setIsReviewing(true) : share}
    />
  );
  return (
    <FormScreen header={header} footer={sendButton}>
      <SurfaceCard style={styles.preview}>
        <SharedContentPreview content={content} />
      </SurfaceCard>
      <FormField label="Comment (optional)" value={comment} maxLength={MAX_BODY_LENGTH} onChangeText={setComment} />
      <TargetList target={target} onSelect={setTarget} onCreate={() => setIsCreating(true)} />
      {isCreating && <NewConversationSheet onCreated={setTarget} onClose={() => setIsCreating(false)} />}
      {isReviewing && review && target && (
        <ShareReviewSheet
          target={target}
          texts={[review.text, comment.trim()].filter(Boolean)}
          notice={review.notice}
          isSending={sharing.isPending}
          onSend={share}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </FormScreen>
  );
}

function SharedContentPreview({ content }: { content: SharedContent }) {
  if ('text' in content) return <AppText numberOfLines={4}>{content.text}</AppText>;
  if ('card' in content) return <LiveEntityCard card={content.card} />;
  const uri = `data:image/png;base64,${content.image.base64Png}`;
  return (
    <Image
      accessibilityLabel={content.label}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      style={styles.image}
    />
  );
}

interface TargetListProps {
  target?: Conversation;
  onSelect: (conversation: Conversation) => void;
  onCreate: () => void;
}

function TargetList({ target, onSelect, onCreate }: TargetListProps) {
  const [searchText, setSearchText] = useState('');
  const { query, conversations, isSearching } = useConversationSearch(searchText);
  // A new direct conversation is not listed until its first message.
  const unlisted = target && !conversations.some(({ id }) => id === target.id) ? [target] : [];
  const choices = [...unlisted, ...conversations].filter((conversation) => !isAbandoned(conversation));

  const emptyState = (
    <EmptyStateView
      icon={MessageCircle}
      title={isSearching ? 'No matching conversations' : 'No chats yet'}
      message="Start a conversation to share this in."
      action={{ label: 'Start a conversation', icon: SquarePen, onPress: onCreate }}
      isCompact
    />
  );
  const choiceList = (
    <ListCard>
      {choices.map((conversation) => (
        <SelectableRow
          key={conversation.id}
          role="radio"
          leading={<ConversationAvatar conversation={conversation} size={sizes.tile} />}
          title={conversation.title}
          subtitle={describeConversation(conversation)}
          isSelected={conversation.id === target?.id}
          onPress={() => onSelect(conversation)}
        />
      ))}
    </ListCard>
  );
  return (
    <Column gap="lg">
      <SearchField placeholder="Search conversations" value={searchText} onChangeText={setSearchText} />
      <QueryStateView query={query} subject="conversations" isCompact>
        {() => (choices.length === 0 ? emptyState : choiceList)}
      </QueryStateView>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.lg },
  image: { height: IMAGE_PREVIEW_HEIGHT },
});
