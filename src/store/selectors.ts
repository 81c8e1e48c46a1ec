/** Selectors that every feature shares. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { api, type Person } from '../api/generated';
import type { QueuedWrite } from '../sync/writeTypes';
import { getDateInZone, toCalendarDate } from '../utils/dates';
import { selectNow } from './deviceSlice';
import { selectMembership } from './sessionSlice';
import type { RootState } from './store';

const selectSnapshotEntry = api.endpoints.getSnapshot.select();

export function selectSnapshot(state: RootState) {
  return selectSnapshotEntry(state).data;
}

export function selectMembershipId(state: RootState): string {
  return selectMembership(state)?.id ?? '';
}

export function selectCurrentPerson(state: RootState): Person {
  const person = selectSnapshot(state)?.member ?? state.session.user;
  return {
    id: selectMembershipId(state),
    displayName: person?.displayName ?? '',
  };
}

/** Today's date in the organization's timezone. */
export const selectToday = createSelector(
  [
    selectNow,
    (state: RootState) => selectSnapshot(state)?.organization.timezone,
  ],
  (now, timezone) =>
    timezone ? getDateInZone(now, timezone) : toCalendarDate(now),
);

/** The signed-in user's pending and rejected writes, in all of their organizations. */
export const selectUserWrites = createSelector(
  [
    (state: RootState) => state.queue.writes,
    (state: RootState) => state.session.user?.id,
  ],
  (writes, userId) => writes.filter(write => write.userId === userId),
);

export const selectOrganizationWrites = createSelector(
  [selectUserWrites, (state: RootState) => state.session.orgId],
  (writes, orgId) => writes.filter(write => write.orgId === orgId),
);

/** The writes to apply over cached data, oldest first. */
export const selectPendingWrites = createSelector(
  [selectOrganizationWrites],
  writes => writes.filter(write => !write.rejection),
);

/** Selects the pending writes that `predicate` accepts. Other writes leave the result identical. */
export function createWritesSelector<Write extends QueuedWrite>(
  predicate: (write: QueuedWrite) => write is Write,
): (state: RootState) => Write[] {
  return createSelector(
    [selectPendingWrites],
    writes => writes.filter(predicate),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

export function selectRejectedCount(state: RootState): number {
  return (
    selectOrganizationWrites(state).length - selectPendingWrites(state).length
  );
}
