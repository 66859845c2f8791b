import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatExactTime } from '../../../utils/formatTime';
import { TriggerExpressionRow } from '../../explore/components/TriggerExpressionRow';
import type { Incident } from '../../incidents/types';

export function IncidentDetailsCard({ incident }: { incident: Incident }) {
  const tagBadges = incident.tags.map(({ key, value }, index) => (
    <StatusBadge key={index} isMultiline label={value ? `${key}: ${value}` : key} />
  ));
  return (
    <ListCard inset="text">
      <KeyValueRow label="Started" value={formatExactTime(incident.startedAt)} />
      {incident.resolvedAt !== undefined && (
        <KeyValueRow label="Resolved" value={formatExactTime(incident.resolvedAt)} />
      )}
      <KeyValueRow label="Source" value={incident.sourceName} />
      <KeyValueRow label="Event ID" value={incident.externalEventId} />
      {tagBadges.length > 0 && <KeyValueRow label="Tags" value={tagBadges} />}
      {incident.details.map(({ key, value }, index) => (
        <KeyValueRow key={index} isStacked label={key} value={value} />
      ))}
      {incident.triggerId !== undefined && <TriggerExpressionRow incident={incident} />}
    </ListCard>
  );
}
