import CircleStop from 'lucide-react-native/icons/circle-stop';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { HeaderIconButton } from '../../../../components/HeaderIconButton';
import { InputIconButton } from '../../../../components/InputIconButton';
import { Column, Row } from '../../../../components/Stack';
import { useDiscardGuard } from '../../../../components/useDiscardGuard';
import { createStyles, radii, spacing } from '../../../../theme';
import { useVoiceRecording, type RecordingOutcome } from '../../hooks/useVoiceRecording';
import { formatPlaybackTime } from '../../model/waveform';
import type { DraftAttachment } from '../../types';
import { Waveform } from '../Waveform';

const DOT_SIZE = 10;

/** Records while it is mounted. */
export function RecordingBar({ onEnd }: { onEnd: (outcome: RecordingOutcome, note?: DraftAttachment) => void }) {
  const styles = useStyles();
  const { durationMs, recentBars, endRecording } = useVoiceRecording(onEnd);
  useDiscardGuard(true);

  return (
    <Row>
      <HeaderIconButton
        icon={Trash}
        label="Cancel recording"
        variant="destructive"
        onPress={() => void endRecording('discard')}
      />
      <Row fill style={styles.frame}>
        <View style={styles.dot} />
        <AppText role="timer" variant="labelStrong" isTabular>
          {formatPlaybackTime(durationMs)}
        </AppText>
        <Column fill>
          <Waveform bars={recentBars} progress={1} activeColor="accentText" inactiveColor="textSecondary" />
        </Column>
        <InputIconButton
          icon={CircleStop}
          label="Stop and review"
          color="dangerText"
          onPress={() => void endRecording('keep')}
        />
      </Row>
      <HeaderIconButton
        icon={SendHorizontal}
        label="Send voice note"
        variant="accent"
        onPress={() => void endRecording('send')}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { paddingHorizontal: spacing.xl, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.danger },
}));
