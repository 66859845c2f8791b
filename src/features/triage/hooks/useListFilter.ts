import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { TabParams } from '../../../navigation/types';
import { ACTIVE_FILTER, areFiltersEqual, getFilterKey, SEARCH_DELAY_MS } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';
import { useSavedViews } from '../../views/hooks/useSavedViews';
import { getActiveFilter } from '../../views/savedView';

/** Holds the filter of the Incidents tab. A new `params.filter` replaces it. */
export function useListFilter(params: TabParams['Incidents']) {
  const [state, setState] = useState({ filter: ACTIVE_FILTER, ...params });
  const [appliedParamsFilter, setAppliedParamsFilter] = useState(params?.filter);
  const [openingCount, setOpeningCount] = useState(0);
  if (params?.filter && params.filter !== appliedParamsFilter) {
    setAppliedParamsFilter(params.filter);
    setOpeningCount(openingCount + 1);
    setState(params);
  }

  const { filter, viewId } = state;
  const [debouncedText] = useDebounce(filter.text, SEARCH_DELAY_MS);
  const queryFilter = { ...filter, text: filter.text && debouncedText };
  const view = useSavedViews().data?.find(
    (savedView) => savedView.id === viewId && areFiltersEqual(getActiveFilter(savedView), filter),
  );

  return {
    filter,
    /** Follows the search text with a delay. */
    queryFilter,
    /** Also changes when a counter opens the same filter again, so that the list starts at its top with current rows. */
    listKey: `${openingCount}:${getFilterKey(queryFilter)}`,
    /** The selected view, while the filter still equals it. */
    view,
    setFilter: (nextFilter: IncidentFilter, nextViewId?: string) =>
      setState({ filter: nextFilter, viewId: nextViewId }),
    updateFilter: (changes: IncidentFilter) => setState({ filter: { ...filter, ...changes }, viewId }),
  };
}

export type ListFilter = ReturnType<typeof useListFilter>;
