import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { useFileUri } from '../hooks/useAttachmentFile';
import type { ThreadMessage } from '../types';

interface PhotoAttachmentProps {
  message: ThreadMessage;
  style: StyleProp<ViewStyle>;
  onLongPress?: () => void;
}

/** A cropped photo that opens the viewer. */
export function PhotoAttachment({ message, style, onLongPress }: PhotoAttachmentProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: uri, isError, refetch } = useFileUri(message);
  const hasFailed = isError && !uri;

  return (
    <PressableScale
      aria-label={hasFailed ? 'Load the photo again' : `Photo from ${message.senderName || 'you'}`}
      onPress={() => (hasFailed ? void refetch() : navigation.navigate('PhotoViewer', { message }))}
      onLongPress={onLongPress}
      style={[styles.frame, style]}
    >
      {uri && <Image source={{ uri }} cachePolicy="memory" contentFit="cover" style={StyleSheet.absoluteFill} />}
      {!uri && !hasFailed && <ActivityIndicator size={sizes.icon} />}
      {hasFailed && (
        <>
          <AppIcon icon={ImageOff} />
          <AppText variant="caption" color="textSecondary" isCentered>
            Tap to retry
          </AppText>
        </>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
