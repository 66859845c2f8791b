import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { TabParams } from '../../../navigation/types';
import { ACTIVE_FILTER, areFiltersEqual, SEARCH_DELAY_MS } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';
import { useSavedViews } from '../../views/hooks/useSavedViews';
import { getActiveFilter } from '../../views/savedView';

/** Holds the filter of the Incidents tab. A new `params.filter` replaces it. */
export function useListFilter(params: TabParams['Incidents']) {
  const [state, setState] = useState({ filter: ACTIVE_FILTER, ...params });
  const [appliedParamsFilter, setAppliedParamsFilter] = useState(params?.filter);
  if (params?.filter && params.filter !== appliedParamsFilter) {
    setAppliedParamsFilter(params.filter);
    setState(params);
  }

  const { filter, viewId } = state;
  const [debouncedText] = useDebounce(filter.text, SEARCH_DELAY_MS);
  const view = useSavedViews().data?.find(
    (savedView) => savedView.id === viewId && areFiltersEqual(getActiveFilter(savedView), filter),
  );

  return {
    filter,
    /** Follows the search text with a delay. */
    queryFilter: { ...filter, text: filter.text && debouncedText },
    /** The selected view, while the filter still equals it. */
    view,
    setFilter: (nextFilter: IncidentFilter, nextViewId?: string) =>
      setState({ filter: nextFilter, viewId: nextViewId }),
    updateFilter: (changes: IncidentFilter) => setState({ filter: { ...filter, ...changes }, viewId }),
  };
}

export type ListFilter = ReturnType<typeof useListFilter>;
