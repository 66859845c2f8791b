import { useMutation } from '@tanstack/react-query';

import { getData, useApiClient } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { showErrorToast, showToast } from '../../../components/toast';
import { formatCount } from '../../../utils/formatCount';
import { AcknowledgeIdsSheet } from '../../incidents/components/AcknowledgeSheet';
import { describeFilter, normalizeFilter } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';

/** Fixes the ids that match `filter` when pressed, so that no later incident is acknowledged unseen. */
export function AcknowledgeAllButton({ filter, onQueued }: { filter: IncidentFilter; onQueued: () => void }) {
  const client = useApiClient();
  const query = normalizeFilter({ ...filter, status: 'problem', acknowledged: false });
  const listIds = useMutation({
    mutationFn: () => getData(client.GET('/incidents/ids', { params: { query } })),
    onError: (error) => showErrorToast('Couldn’t find the matching incidents', error),
    onSuccess: ({ ids }) => {
      if (ids.length === 0) showToast('Nothing left to acknowledge', { kind: 'info' });
    },
  });
  const filterName = describeFilter({ ...query, acknowledged: undefined });
  const { ids = [], isTruncated } = listIds.data ?? {};

  return (
    <>
      <ActionButton
        variant="tinted"
        label="Acknowledge all matching"
        isBusy={listIds.isPending}
        onPress={() => listIds.mutate()}
      />
      {ids.length > 0 && (
        <AcknowledgeIdsSheet
          ids={ids}
          canClose
          onClose={listIds.reset}
          onQueued={onQueued}
          summary={
            <AppText color="textSecondary">
              {isTruncated ? `The first ${formatCount(ids.length)}` : 'All'} unacknowledged incidents in “{filterName}”.
              Any that arrive from now on are left alone.
            </AppText>
          }
        />
      )}
    </>
  );
}
