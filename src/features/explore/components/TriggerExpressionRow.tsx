import { AppText } from '../../../components/AppText';
import { KeyValueRow } from '../../../components/KeyValueRow';
import type { Schemas } from '../../../api';
import { useTrigger } from '../hooks/useInventory';

export function TriggerExpressionRow({ incident }: { incident: Schemas['Incident'] }) {
  const { serverId, triggerId } = incident;
  return serverId && triggerId ? <ExpressionRow serverId={serverId} triggerId={triggerId} /> : null;
}

function ExpressionRow({ serverId, triggerId }: { serverId: string; triggerId: string }) {
  const { data: trigger, isLoading } = useTrigger(serverId, triggerId);
  const value = (
    <AppText selectable variant={trigger ? 'code' : 'label'}>
      {trigger?.expression ?? (isLoading ? 'Loading…' : 'Not available')}
    </AppText>
  );
  return <KeyValueRow isStacked label="Trigger expression" value={value} />;
}
