import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FilterChip } from '../../../components/FilterChip';
import { ModalSheet } from '../../../components/ModalSheet';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from '../../../components/severity';
import { SeverityBadge } from '../../../components/SeverityBadge';
import { Column, Row } from '../../../components/Stack';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { useQueueAction } from '../hooks/useIncidentOutbox';
import type { Incident } from '../types';
import { isMessageTooLong, MessageField } from './MessageField';

const CANNED_REPLIES = ['On it', 'Investigating', 'Known issue'];

interface SheetCallbacks {
  onClose: () => void;
  /** Called instead of `onClose` once the acknowledgment is in the outbox. */
  onQueued?: () => void;
}

export function AcknowledgeSheet({ incidents, ...callbacks }: SheetCallbacks & { incidents: Incident[] }) {
  return (
    <AcknowledgeIdsSheet
      {...callbacks}
      ids={incidents.map(({ id }) => id)}
      canClose={incidents.some((incident) => incident.canClose)}
      summary={
        incidents.length === 1 ? (
          <AppText color="textSecondary" numberOfLines={2}>
            {incidents[0]?.name}
          </AppText>
        ) : (
          <SeverityTotals incidents={incidents} />
        )
      }
    />
  );
}

function SeverityTotals({ incidents }: { incidents: Incident[] }) {
  return (
    <Row wrap gap="sm">
      {SEVERITIES_DESCENDING.map((severity) => {
        const count = incidents.filter((incident) => incident.severity === severity).length;
        const label = `${formatCount(count)} ${getSeverityAppearance(severity).label}`;
        return count > 0 && <SeverityBadge key={severity} severity={severity} label={label} />;
      })}
    </Row>
  );
}

interface AcknowledgeIdsSheetProps extends SheetCallbacks {
  ids: string[];
  canClose: boolean;
  summary: ReactNode;
}

export function AcknowledgeIdsSheet({ ids, canClose, summary, onClose, onQueued = onClose }: AcknowledgeIdsSheetProps) {
  const [message, setMessage] = useState('');
  const [shouldClose, setShouldClose] = useState(false);
  const queueAction = useQueueAction('incident.ack');
  const isBulk = ids.length > 1;
  const trimmedMessage = message.trim();
  const hasTypedText = trimmedMessage !== '' && !CANNED_REPLIES.includes(trimmedMessage);

  return (
    <ModalSheet
      title={isBulk ? `Acknowledge ${formatQuantity(ids.length, 'incident')}` : 'Acknowledge incident'}
      hasUnsavedChanges={hasTypedText}
      isCompleted={queueAction.isSuccess}
      onClose={queueAction.isSuccess ? onQueued : onClose}
      footer={
        <ActionButton
          flex={1}
          label={isBulk ? `Acknowledge ${formatCount(ids.length)}` : 'Acknowledge'}
          icon={isBulk ? CheckCheck : Check}
          disabled={isMessageTooLong(message)}
          isBusy={queueAction.isPending}
          onPress={() => queueAction.mutate({ ids, message: trimmedMessage, close: canClose && shouldClose })}
        />
      }
    >
      {summary}
      <MessageField value={message} onChangeText={setMessage} placeholder="Add a message (optional)" />
      <Row wrap>
        {CANNED_REPLIES.map((reply) => (
          <FilterChip
            key={reply}
            label={reply}
            isSelected={reply === trimmedMessage}
            onPress={() => setMessage(hasTypedText ? `${trimmedMessage} ${reply}` : reply)}
          />
        ))}
      </Row>
      {canClose && (
        <Row>
          <Column fill>
            <AppText variant="bodyStrong">Also close</AppText>
            <AppText variant="label" color="textSecondary">
              {isBulk ? 'Where the trigger allows it' : 'Marks the problem as solved'}
            </AppText>
          </Column>
          <ToggleSwitch label="Also close" value={shouldClose} onChange={setShouldClose} />
        </Row>
      )}
    </ModalSheet>
  );
}
