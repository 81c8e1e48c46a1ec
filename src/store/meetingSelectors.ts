import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'lodash-es';

import { applyMeetingWrites, isMeetingWrite } from '../sync/applyMeetingWrites';
import { isUpcoming, sortByStart, toListItem } from '../utils/meetings';
import { selectNow } from './deviceSlice';
import { createWritesSelector, selectSnapshot } from './selectors';
import type { RootState } from './store';

export const selectWritesByMeetingId = createSelector(
  [createWritesSelector(isMeetingWrite)],
  writes => groupBy(writes, write => write.payload.meetingId),
);

/** The snapshot's meetings that have not ended yet, earliest first, with unsent writes applied. */
export const selectUpcomingMeetings = createSelector(
  [
    (state: RootState) => selectSnapshot(state)?.meetings,
    selectWritesByMeetingId,
    selectNow,
  ],
  (meetings = [], writesByMeetingId, now) =>
    sortByStart(meetings)
      .filter(meeting => isUpcoming(meeting, now))
      .map(meeting =>
        toListItem(applyMeetingWrites(meeting, writesByMeetingId[meeting.id])),
      ),
);
