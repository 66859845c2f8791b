import { useState } from 'react';

import type { Schemas } from '../../../api';
import { FieldGroup } from '../../../components/FieldGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { showToast } from '../../../components/toast';
import { formatTimestamp } from '../../../utils/formatTime';
import type { Incident } from '../../incidents/types';
import { EndTimeSheet } from '../../listeners/components/EndTimeSheet';
import { useCreateMute } from '../hooks/useMutes';
import { MUTE_KIND_STYLES } from './MuteRow';

type MuteKind = Schemas['MuteKind'];

function listKinds({ status, hosts }: Incident): MuteKind[] {
  const isAvailable = { incident: status === 'problem', trigger: true, host: hosts.length > 0 };
  return (['incident', 'trigger', 'host'] as const).filter((kind) => isAvailable[kind]);
}

export function MuteSheet({ incident, onClose }: { incident: Incident; onClose: () => void }) {
  const kinds = listKinds(incident);
  const [kind, setKind] = useState(kinds[0] ?? 'trigger');
  const createMute = useCreateMute();
  const coverage: Record<MuteKind, string> = {
    incident: 'Only this incident.',
    trigger: 'This incident, and every time it comes back.',
    host: `Every incident on ${incident.hostName}.`,
  };

  const confirmMute = (endsAt: string) => {
    const onSuccess = () => showToast(`Muted until ${formatTimestamp(endsAt)}`);
    createMute.mutate({ body: { incidentId: incident.id, kind, endsAt } }, { onSuccess });
  };

  return (
    <EndTimeSheet
      title="Mute for me"
      verb="Mute"
      isBusy={createMute.isPending}
      isCompleted={createMute.isSuccess}
      onConfirm={confirmMute}
      onClose={onClose}
    >
      <FieldGroup label="What to mute" hint={`${coverage[kind]} Your colleagues are still alerted.`}>
        <SegmentedControl
          label="What to mute"
          options={kinds.map((value) => ({ value, label: MUTE_KIND_STYLES[value].label }))}
          value={kind}
          onChange={setKind}
        />
      </FieldGroup>
    </EndTimeSheet>
  );
}
