import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Stack';
import { radii, sizes, spacing, useAppTheme } from '../../../theme';
import { useVoicePlayback } from '../hooks/useVoicePlayback';
import { formatPlaybackTime } from '../model/waveform';
import type { ThreadMessage } from '../types';
import type { BubblePalette } from './palette';
import { Waveform } from './Waveform';

const BUTTON_SIZE = 32;
const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoiceNotePlayerProps {
  note: Pick<ThreadMessage, 'id' | 'attachment' | 'outgoing' | 'media'>;
  palette: BubblePalette;
}

export function VoiceNotePlayer({ note, palette }: VoiceNotePlayerProps) {
  const { colors } = useAppTheme();
  const { isPlaying, isLoading, positionMs, play, pause, seek } = useVoicePlayback(note.id, note);
  const [trackWidth, setTrackWidth] = useState(1);
  const { durationMs = 1, waveform = [] } = note.media ?? {};
  const ButtonIcon = isPlaying ? Pause : Play;
  const iconColor = colors[palette.onControl];

  const seekWithinNote = (targetMs: number) => seek(Math.min(Math.max(targetMs, 0), durationMs));

  return (
    <Row gap="lg" style={styles.row}>
      <PressableScale
        aria-label={isPlaying ? 'Pause voice note' : 'Play voice note'}
        hitSlop={spacing.sm}
        onPress={isPlaying ? pause : play}
        style={[styles.button, { backgroundColor: colors[palette.control] }]}
      >
        {isLoading ? (
          <ActivityIndicator size={sizes.iconSmall} color={iconColor} />
        ) : (
          <ButtonIcon size={14} color={iconColor} fill={iconColor} />
        )}
      </PressableScale>
      <View
        accessible
        role="slider"
        aria-label="Voice note position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(positionMs / 1000)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekWithinNote(positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => seekWithinNote((nativeEvent.locationX / trackWidth) * durationMs)}
        style={styles.track}
      >
        <Waveform
          bars={waveform}
          progress={positionMs / durationMs}
          activeColor={palette.emphasis}
          inactiveColor={palette.secondaryText}
        />
      </View>
      <AppText variant="caption" color={palette.secondaryText} isTabular>
        {formatPlaybackTime(isPlaying || positionMs > 0 ? positionMs : durationMs)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flex: 1, height: BUTTON_SIZE, justifyContent: 'center' },
});
