import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useConnection } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Column } from '../../../components/Stack';
import { StatusBanner } from '../../../components/StatusBanner';
import { TextLink } from '../../../components/TextLink';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { useIncident } from '../hooks/useIncidents';
import type { FailedAction } from '../hooks/useIncidentOutbox';

const MAX_LISTED_INCIDENT_COUNT = 20;

function FailedIncidentRow({ incidentId }: { incidentId: string }) {
  const { data: incident, error } = useIncident(incidentId);
  if (!incident) return <ListRow title={error ? 'No longer available' : 'Incident'} titleColor="textSecondary" />;
  return (
    <ListRow
      leading={<SeverityIcon isTinted severity={incident.severity} />}
      title={incident.name}
      subtitle={incident.hostName || undefined}
    />
  );
}

function FailureGroup({ failure }: { failure: FailedAction }) {
  const { outbox } = useConnection();
  const { id, kind, reason, incidentIds, message } = failure;
  const unlistedCount = incidentIds.length - MAX_LISTED_INCIDENT_COUNT;

  return (
    <Column gap="md">
      <StatusBanner
        tone="danger"
        icon={CircleAlert}
        title={reason}
        detail={
          kind === 'message'
            ? 'Message not added'
            : `${formatQuantity(incidentIds.length, 'incident')} not acknowledged`
        }
        trailing={
          !failure.isFinal && (
            <TextLink label="Try again" color="dangerText" onPress={() => void outbox.retryFailure(id)} />
          )
        }
      />
      <ListCard inset="text">
        {incidentIds.slice(0, MAX_LISTED_INCIDENT_COUNT).map((incidentId) => (
          <FailedIncidentRow key={incidentId} incidentId={incidentId} />
        ))}
        {unlistedCount > 0 && <ListRow title={`and ${formatCount(unlistedCount)} more`} titleColor="textSecondary" />}
        {message !== '' && <KeyValueRow isStacked label="Your message" value={message} />}
      </ListCard>
    </Column>
  );
}

export function FailureListSheet({ failures, onClose }: { failures: FailedAction[]; onClose: () => void }) {
  const { outbox } = useConnection();
  const { sheetProps, closeSheetBefore } = useSheetCompletion(onClose);
  const dismissFailures = () => void outbox.dismissFailures(failures.map(({ id }) => id));
  return (
    <ModalSheet
      title="What didn’t go through"
      {...sheetProps}
      footer={
        <ActionButton
          flex={1}
          variant="secondary"
          label="Dismiss all"
          onPress={() => closeSheetBefore(dismissFailures)}
        />
      }
    >
      {failures.map((failure) => (
        <FailureGroup key={failure.id} failure={failure} />
      ))}
    </ModalSheet>
  );
}
