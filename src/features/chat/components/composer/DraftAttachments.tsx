import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { IconTile } from '../../../../components/IconTile';
import { PressableScale } from '../../../../components/PressableScale';
import { Column, Row } from '../../../../components/Stack';
import type { OutgoingFile } from '../../../../services/media';
import { createStyles, radii, sizes, spacing } from '../../../../theme';
import { useFileUri } from '../../hooks/useAttachmentFile';
import { describeFile } from '../../model/descriptions';
import type { DraftAttachment } from '../../types';
import { SURFACE_PALETTE } from '../palette';
import { VoiceNotePlayer } from '../VoiceNotePlayer';

const PREVIEW_HEIGHT = 64;
const PREVIEW_WIDTH = 250;
const REMOVE_BUTTON_SIZE = 22;
/** The item is padded by this much, because Android clips a target to its parent. */
const REMOVE_BUTTON_SLOP = (sizes.touchTarget - REMOVE_BUTTON_SIZE) / 2;

interface DraftAttachmentsProps {
  attachments: DraftAttachment[];
  onRemove: (attachment: DraftAttachment) => void;
}

export function DraftAttachments({ attachments, onRemove }: DraftAttachmentsProps) {
  const styles = useStyles();
  if (attachments.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {attachments.map((attachment) => (
        <View key={attachment.file.id} style={styles.item}>
          {attachment.kind === 'photo' ? <PhotoPreview file={attachment.file} /> : <FilePreview {...attachment} />}
          <PressableScale
            aria-label={`Remove ${attachment.file.name}`}
            hitSlop={REMOVE_BUTTON_SLOP}
            onPress={() => onRemove(attachment)}
            style={styles.removeButton}
          >
            <AppIcon icon={X} size={12} color="onSurfaceInverse" />
          </PressableScale>
        </View>
      ))}
    </ScrollView>
  );
}

function PhotoPreview({ file }: { file: OutgoingFile }) {
  const styles = useStyles();
  const { data: uri } = useFileUri({ outgoing: { file } });
  return (
    <Image accessibilityLabel={file.name} source={uri} cachePolicy="memory" style={[styles.preview, styles.photo]} />
  );
}

function FilePreview({ kind, file, media }: DraftAttachment) {
  const styles = useStyles();
  return (
    <Row gap="lg" style={[styles.preview, styles.file]}>
      {kind === 'document' && <IconTile icon={FileText} tone="accent" />}
      <Column fill>
        {kind === 'voice' ? (
          <VoiceNotePlayer note={{ id: file.id, outgoing: { file }, media }} palette={SURFACE_PALETTE} />
        ) : (
          <>
            <AppText variant="labelStrong" numberOfLines={1}>
              {file.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeFile(file)}
            </AppText>
          </>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.xl },
  stripContent: { paddingHorizontal: spacing.xl },
  item: { paddingTop: spacing.md + REMOVE_BUTTON_SLOP, paddingRight: spacing.md + REMOVE_BUTTON_SLOP },
  preview: { minHeight: PREVIEW_HEIGHT, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  photo: { width: PREVIEW_HEIGHT, height: PREVIEW_HEIGHT },
  file: { width: PREVIEW_WIDTH, paddingHorizontal: spacing.lg },
  removeButton: {
    position: 'absolute',
    top: REMOVE_BUTTON_SLOP,
    right: REMOVE_BUTTON_SLOP,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInverse,
  },
}));
