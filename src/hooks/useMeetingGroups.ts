import { unionBy } from 'lodash-es';
import { useMemo } from 'react';

import { useMeetingPagesInfiniteQuery } from '../api/meetingPages';
import { selectNow } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { selectUpcomingMeetings } from '../store/meetingSelectors';
import {
  groupByPair,
  isUpcoming,
  type MeetingPeriod,
  sortByStart,
} from '../utils/meetings';
import { usePagedItems } from './usePagedItems';
import { useSnapshot } from './useSnapshot';

/** The next meetings come from the snapshot; later and past ones are paged from the server. */
export function useMeetingGroups(period: MeetingPeriod) {
  const pairs = useSnapshot().data?.pairs;
  const nextMeetings = useAppSelector(selectUpcomingMeetings);
  const now = useAppSelector(selectNow);
  const query = useMeetingPagesInfiniteQuery({ period });
  const { items, loadNextPage } = usePagedItems(query);

  const groups = useMemo(() => {
    if (period === 'past') {
      return items && groupByPair(items);
    }
    const meetings = unionBy(nextMeetings, items, 'id').filter(meeting =>
      isUpcoming(meeting, now),
    );
    return (pairs ?? items) && groupByPair(sortByStart(meetings), pairs);
  }, [period, items, nextMeetings, pairs, now]);

  return { groups, query, loadNextPage };
}
