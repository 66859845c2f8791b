import { useState } from 'react';

import type { Incident } from '../../incidents/types';
import { createStableRows, mergeStableRows, type StableRows } from '../stableRows';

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
  const [{ input: previous, stableRows }, setState] = useState(() => ({
    input,
    stableRows: createStableRows(incidents),
  }));
  const setRows = (nextRows: StableRows) => setState({ input, stableRows: nextRows });
  const showHeldRows = () => setRows(createStableRows(incidents, stableRows.rows));

  if (listKey !== previous.listKey) {
    setRows(createStableRows(incidents));
  } else if (incidents !== previous.incidents || isFrozen !== previous.isFrozen) {
    if (isFrozen) setRows(mergeStableRows(stableRows, incidents, hasNextPage));
    else showHeldRows();
  }

  return { ...stableRows, showHeldRows };
}
