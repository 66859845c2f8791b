import { useState } from 'react';

import { SectionHeader } from '../../../components/SectionHeader';
import { HistoryTimeline } from '../../incidents/components/HistoryTimeline';
import type { Incident } from '../../incidents/types';
import { AddMessageSheet } from './AddMessageSheet';

export function HistorySection({ incident }: { incident: Incident }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = incident.canAcknowledge ? { label: 'Add message', onPress: () => setIsSheetOpen(true) } : undefined;
  return (
    <>
      <SectionHeader title="History" action={action} />
      <HistoryTimeline incident={incident} />
      {isSheetOpen && <AddMessageSheet incidentId={incident.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
