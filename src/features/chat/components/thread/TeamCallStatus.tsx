import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { ActionButton } from '../../../../components/ActionButton';
import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { PressableScale } from '../../../../components/PressableScale';
import { Column, Row } from '../../../../components/Stack';
import { StatusBadge } from '../../../../components/StatusBadge';
import { useIsNarrow } from '../../../../components/useScaledWidth';
import { createStyles, radii, spacing } from '../../../../theme';
import { useConfirmation } from '../../hooks/useConfirmation';
import { listRecipients, summarizeReceipts } from '../../model/receipts';
import type { ConversationMember, Message } from '../../types';

const MAX_SEGMENT_COUNT = 12;

interface TeamCallStatusProps {
  message: Message;
  members: ConversationMember[];
  onShowReceipts: () => void;
}

/** Who has viewed and confirmed a call-out, and the user's own confirmation. */
export function TeamCallStatus({ message, members, onShowReceipts }: TeamCallStatusProps) {
  const styles = useStyles();
  const { canConfirm, isPending, isConfirmed, confirm } = useConfirmation(message);
  const isNarrow = useIsNarrow();
  const confirmLabel = isNarrow ? 'Confirm' : 'Confirm “Acknowledged”';
  const recipients = listRecipients(message, members);
  const confirmedCount = recipients.filter(({ userId }) => message.acknowledgedBy.includes(userId)).length;
  const segmentCount = Math.min(recipients.length, MAX_SEGMENT_COUNT);
  const filledSegmentCount = Math.floor((confirmedCount * segmentCount) / recipients.length);

  return (
    <Column gap="lg" style={styles.container}>
      <PressableScale hitSlop={spacing.md} onPress={onShowReceipts} style={styles.summary}>
        <Row gap="xs">
          <AppText variant="labelStrong" style={styles.fill}>
            {confirmedCount} of {recipients.length} acknowledged
          </AppText>
          {!isNarrow && (
            <AppText variant="caption" color="textSecondary">
              {summarizeReceipts(message, members).readCount} viewed
            </AppText>
          )}
          <AppIcon icon={ChevronRight} size={14} />
        </Row>
        <Row gap="xs">
          {Array.from({ length: segmentCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < filledSegmentCount && styles.filledSegment]} />
          ))}
        </Row>
      </PressableScale>
      {canConfirm && <ActionButton label={confirmLabel} icon={Check} isCompact onPress={confirm} />}
      {(isPending || isConfirmed) && (
        <Row>
          {isPending && <StatusBadge label="Confirmation pending" icon={Clock} />}
          {isConfirmed && <StatusBadge label="You acknowledged" icon={Check} tone="success" />}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingVertical: spacing.xs },
  summary: { gap: spacing.sm },
  fill: { flex: 1 },
  segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.successText },
}));
