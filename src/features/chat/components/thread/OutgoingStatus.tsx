import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useConnection } from '../../../../api';
import { AppText } from '../../../../components/AppText';
import { confirmAction } from '../../../../components/confirm';
import { copyText } from '../../../../components/copyText';
import { Column, Row } from '../../../../components/Stack';
import { TextLink } from '../../../../components/TextLink';
import { useServices } from '../../../../services/ServicesContext';
import { radii, sizes, spacing, useAppTheme } from '../../../../theme';
import { useChatState } from '../../store/chatStore';
import type { ThreadMessage } from '../../types';

/** The progress of the message's upload, while it runs. */
export function UploadProgress({ messageId }: { messageId: string }) {
  const { colors } = useAppTheme();
  const upload = useChatState((state) => (state.upload?.messageId === messageId ? state.upload : undefined));
  if (!upload) return null;
  return (
    <Row gap="lg" style={styles.progress}>
      <Column fill>
        <View>
          <ProgressBar
            aria-label="Upload progress"
            progress={upload.fraction}
            style={[styles.bar, { backgroundColor: colors.surface }]}
          />
        </View>
      </Column>
      <AppText variant="caption" color="textSecondary" isTabular>
        {Math.round(upload.fraction * 100)}%
      </AppText>
      <TextLink label="Cancel" accessibilityLabel="Cancel upload" onPress={upload.cancel} />
    </Row>
  );
}

/** Why a message was not sent. It stays until the user retries or deletes it. */
export function SendFailure({ message }: { message: ThreadMessage }) {
  const { outbox } = useConnection();
  const { media } = useServices();
  const { failureReason, file } = message.outgoing ?? {};
  if (!failureReason) return null;

  async function deleteMessage() {
    if (!(await confirmAction({ title: 'Delete this unsent message?', confirmLabel: 'Delete', isDestructive: true }))) {
      return;
    }
    await outbox.dismissFailures([message.id]);
    if (file) media.deleteFile(file);
  }

  return (
    <Column gap="md" style={styles.failure}>
      <AppText role="alert" variant="caption" color="dangerText" style={styles.reason}>
        {failureReason}
      </AppText>
      <Row wrap gap="xxxl">
        <TextLink label="Delete" icon={Trash} color="dangerText" onPress={() => void deleteMessage()} />
        {message.body !== '' && (
          <TextLink label="Copy" icon={Copy} onPress={() => void copyText(message.body, 'Text')} />
        )}
        <TextLink label="Retry" icon={RefreshCw} onPress={() => void outbox.retryFailure(message.id)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.touchTarget },
  bar: { borderRadius: radii.full },
  failure: { alignItems: 'flex-end', padding: spacing.xs, paddingBottom: spacing.md },
  reason: { textAlign: 'right' },
});
