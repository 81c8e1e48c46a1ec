import { original } from '@reduxjs/toolkit';

import { api, type Snapshot } from '../api/generated';
import type { AppThunk } from './store';

/** Replaces some of the cached snapshot's lists. It does nothing before the first load. */
export function updateSnapshot(
  getChanges: (snapshot: Snapshot) => Partial<Snapshot>,
): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getSnapshot', undefined, draft => {
        // The original object avoids creating a draft for every row of a long list.
        const snapshot = original(draft)!;
        return { ...snapshot, ...getChanges(snapshot) };
      }),
    );
  };
}

/** Returns `rows` with `row` in place of its earlier version, or without it unless `isIncluded`. */
export function replaceRow<Row extends { id: string }>(
  rows: Row[],
  row: Row,
  isIncluded: boolean,
): Row[] {
  const otherRows = rows.filter(({ id }) => id !== row.id);
  return isIncluded ? [...otherRows, row] : otherRows;
}
