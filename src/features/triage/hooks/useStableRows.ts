import { useState } from 'react';

import type { Incident } from '../../incidents/types';
import { createStableRows, mergeStableRows } from '../stableRows';

interface StableRowsInput {
  incidents: Incident[];
  hasNextPage: boolean;
  isFrozen: boolean;
  /** A change discards the rows, also while frozen. */
  listKey: string;
}

/** Follows `incidents`, but keeps every row at its index while `isFrozen` is true. `showHeldRows` catches up once. */
export function useStableRows(input: StableRowsInput) {
  const { incidents, hasNextPage, isFrozen, listKey } = input;
  const createState = () => ({ input, stableRows: createStableRows(incidents) });
  const [state, setState] = useState(createState);
  const previous = state.input;

  if (incidents !== previous.incidents || isFrozen !== previous.isFrozen || listKey !== previous.listKey) {
    const shouldMerge = isFrozen && listKey === previous.listKey;
    setState(
      shouldMerge ? { input, stableRows: mergeStableRows(state.stableRows, incidents, hasNextPage) } : createState(),
    );
  }

  return { ...state.stableRows, showHeldRows: () => setState(createState()) };
}
