import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SelectableRow } from '../../../components/SelectableRow';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import type { Incident } from '../../incidents/types';
import { useIncidentAction } from '../hooks/useIncidentAction';

export function ChangeSeveritySheet({ incident, onClose }: { incident: Incident; onClose: () => void }) {
  const [selectedSeverity, setSelectedSeverity] = useState(incident.severity);
  const incidentAction = useIncidentAction(incident.id);
  const isChanged = selectedSeverity !== incident.severity;

  return (
    <ModalSheet
      title="Change severity"
      isCompleted={incidentAction.isSuccess}
      onClose={onClose}
      footer={
        <ActionButton
          flex={1}
          label={isChanged ? `Change to ${getSeverityAppearance(selectedSeverity).label}` : 'Change severity'}
          disabled={!isChanged}
          isBusy={incidentAction.isPending}
          onPress={() => incidentAction.mutate({ action: 'severity_change', severity: selectedSeverity })}
        />
      }
    >
      <ListCard>
        {SEVERITIES_DESCENDING.map((severity) => (
          <SelectableRow
            key={severity}
            role="radio"
            leading={<SeverityIcon severity={severity} />}
            title={getSeverityAppearance(severity).label}
            value={severity === incident.severity ? 'Current' : undefined}
            isSelected={severity === selectedSeverity}
            onPress={() => setSelectedSeverity(severity)}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
