import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldError } from '../../../../components/FieldError';
import { HeaderIconButton } from '../../../../components/HeaderIconButton';
import { Column } from '../../../../components/Stack';
import { createStyles, spacing } from '../../../../theme';
import { formatQuantity } from '../../../../utils/formatCount';
import { useDraft } from '../../hooks/useDraft';
import { useMediaPermission } from '../../hooks/useMediaPermission';
import type { RecordingOutcome } from '../../hooks/useVoiceRecording';
import { MAX_BODY_LENGTH } from '../../model/outgoingMessages';
import { isDraftEmpty } from '../../store/chatStore';
import type { Conversation, DraftAttachment } from '../../types';
import { AttachMenuSheet } from './AttachMenuSheet';
import { ComposerInput } from './ComposerInput';
import { DraftAttachments } from './DraftAttachments';
import { RecordingBar } from './RecordingBar';

export function MessageComposer({ conversation }: { conversation: Conversation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { draft, canCallTeam, setText, addAttachments, removeAttachment, sendDraft } = useDraft(conversation);
  const requestPermission = useMediaPermission();
  const [mode, setMode] = useState<'writing' | 'attaching' | 'recording'>('writing');
  const excessLength = [...draft.text.trim()].length - MAX_BODY_LENGTH;

  async function startRecording() {
    if (await requestPermission('microphone')) setMode('recording');
  }

  function handleRecordingEnd(outcome: RecordingOutcome, note?: DraftAttachment) {
    setMode('writing');
    if (note && outcome !== 'discard') addAttachments([note]);
    if (outcome === 'send') void sendDraft();
  }

  function showAttachMenu() {
    Keyboard.dismiss();
    setMode('attaching');
  }

  const trailingButton = isDraftEmpty(draft) ? (
    <HeaderIconButton icon={Mic} label="Record a voice note" variant="accent" onPress={() => void startRecording()} />
  ) : (
    <HeaderIconButton
      icon={SendHorizontal}
      label="Send"
      variant="accent"
      disabled={excessLength > 0}
      onPress={() => void sendDraft()}
    />
  );

  return (
    <Column gap="md" style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <DraftAttachments attachments={draft.attachments} onRemove={removeAttachment} />
      {excessLength > 0 && <FieldError message={`Too long by ${formatQuantity(excessLength, 'character')}.`} />}
      {mode === 'recording' ? (
        <RecordingBar onEnd={handleRecordingEnd} />
      ) : (
        <ComposerInput
          conversation={conversation}
          text={draft.text}
          placeholder={draft.attachments.length > 0 ? 'Add a caption' : 'Message'}
          canCallTeam={canCallTeam}
          onChangeText={setText}
          leadingButton={<HeaderIconButton icon={Plus} label="Attach" variant="muted" onPress={showAttachMenu} />}
          trailingButton={trailingButton}
        />
      )}
      {mode === 'attaching' && <AttachMenuSheet onPick={addAttachments} onClose={() => setMode('writing')} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
