import { useMemo } from 'react';

import { useGetMeetingQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectWritesByMeetingId } from '../store/meetingSelectors';
import { selectSnapshot } from '../store/selectors';
import { applyMeetingWrites } from '../sync/applyMeetingWrites';

/** Reads a meeting from the snapshot or its own cache entry, with unsent writes applied. */
export function useMeeting(meetingId: string) {
  const writes = useAppSelector(
    state => selectWritesByMeetingId(state)[meetingId],
  );
  const snapshotMeeting = useAppSelector(state =>
    selectSnapshot(state)?.meetings.find(({ id }) => id === meetingId),
  );
  const query = useGetMeetingQuery({ meetingId });
  const storedMeeting = snapshotMeeting ?? query.currentData;
  const meeting = useMemo(
    () => storedMeeting && applyMeetingWrites(storedMeeting, writes),
    [storedMeeting, writes],
  );
  return { meeting, query };
}
