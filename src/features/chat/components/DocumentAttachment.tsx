import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { Column } from '../../../components/Stack';
import { radii, sizes, spacing, useAppTheme } from '../../../theme';
import { useOpenFile } from '../hooks/useAttachmentFile';
import { describeFile, getFileDetails } from '../model/descriptions';
import type { ThreadMessage } from '../types';
import type { BubblePalette } from './palette';

const TILE_SIZE = 40;

interface DocumentAttachmentProps {
  message: ThreadMessage;
  palette: BubblePalette;
  onLongPress?: () => void;
}

export function DocumentAttachment({ message, palette, onLongPress }: DocumentAttachmentProps) {
  const { colors } = useAppTheme();
  const open = useOpenFile(message);
  const file = getFileDetails(message);

  return (
    <PressableScale
      aria-label={`Open ${file.name}`}
      aria-busy={open.isPending}
      disabled={open.isPending}
      onPress={() => open.mutate()}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: colors[palette.control] }]}>
        {open.isPending ? (
          <ActivityIndicator size={sizes.icon} color={colors[palette.onControl]} />
        ) : (
          <AppIcon icon={FileText} color={palette.onControl} />
        )}
      </View>
      <Column fill>
        <AppText variant="bodyStrong" color={palette.text} numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="caption" color={palette.secondaryText}>
          {describeFile(file)}
        </AppText>
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
