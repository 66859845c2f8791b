import { useCallback, useMemo, useState } from 'react';

import { useOutboxEntries } from '../../../api';
import { playHaptic } from '../../../utils/haptics';
import { toggleItem } from '../../../utils/toggleItem';
import type { IncidentListQuery } from '../../incidents/hooks/useIncidents';
import type { Incident } from '../../incidents/types';
import { useStableRows } from './useStableRows';

const NO_INCIDENTS: Incident[] = [];

/** Holds the displayed rows and the selection. Rows keep their positions while the user scrolls, touches or selects. */
export function useListState({ data: incidents = NO_INCIDENTS, hasNextPage }: IncidentListQuery, listKey: string) {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setIsScrolled(false);
    setIsTouched(false);
    setSelectedIds(selectedIds && []);
  }

  const isSelecting = selectedIds !== null;
  const isFrozen = isScrolled || isTouched || isSelecting;
  const stableRows = useStableRows({ incidents, hasNextPage, listKey, isFrozen });
  const queuedAcknowledgments = useOutboxEntries('incident.ack');
  const pendingIds = useMemo(
    () => new Set(queuedAcknowledgments.flatMap(({ payload }) => payload.ids)),
    [queuedAcknowledgments],
  );
  const isSelectable = ({ id, canAcknowledge, status, acknowledged }: Incident) =>
    canAcknowledge && status === 'problem' && !acknowledged && !pendingIds.has(id) && !stableRows.outdatedIds.has(id);
  const selectableRows = stableRows.rows.filter(isSelectable);
  const selectedIdSet = new Set(selectedIds);

  const toggleIncident = useCallback((incidentId: string) => {
    playHaptic('selection');
    setSelectedIds((ids) => toggleItem(ids ?? [], incidentId));
  }, []);

  return {
    ...stableRows,
    isFrozen,
    isSelecting,
    isSelectable,
    isSelected: (incident: Incident) => selectedIdSet.has(incident.id) && isSelectable(incident),
    selectableRows,
    selectedRows: selectableRows.filter(({ id }) => selectedIdSet.has(id)),
    /** Null ends selection mode. */
    setSelectedIds,
    toggleIncident,
    setIsScrolled,
    setIsTouched,
  };
}

export type ListState = ReturnType<typeof useListState>;
