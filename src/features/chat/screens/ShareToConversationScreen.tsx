import { Image } from 'expo-image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { LiveEntityCard } from '../components/cards/LiveEntityCard';
import { NewConversationSheet } from '../components/members/NewConversationSheet';
import { ShareReviewSheet } from '../components/ShareReviewSheet';
import { ShareTargetList } from '../components/ShareTargetList';
import { useShareContent } from '../hooks/useShareContent';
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

  function shareContent() {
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
      title="Share"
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
      onPress={review ? () => setIsReviewing(true) : shareContent}
    />
  );
  return (
    <FormScreen header={header} footer={sendButton}>
      <SurfaceCard style={styles.preview}>
        <SharedContentPreview content={content} />
      </SurfaceCard>
      <FormField label="Comment (optional)" value={comment} maxLength={MAX_BODY_LENGTH} onChangeText={setComment} />
      <ShareTargetList target={target} onSelect={setTarget} onCreate={() => setIsCreating(true)} />
      {isCreating && <NewConversationSheet onCreated={setTarget} onClose={() => setIsCreating(false)} />}
      {isReviewing && review && target && (
        <ShareReviewSheet
          target={target}
          texts={[review.text, comment.trim()].filter(Boolean)}
          notice={review.notice}
          isSending={sharing.isPending}
          onSend={shareContent}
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

const styles = StyleSheet.create({
  preview: { padding: spacing.lg },
  image: { height: IMAGE_PREVIEW_HEIGHT },
});
