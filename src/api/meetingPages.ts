import {
  api,
  type ListMeetingsApiArg,
  type MeetingListItem,
} from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export const { useMeetingPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    meetingPages: build.infiniteQuery<
      Page<MeetingListItem>,
      ListMeetingsApiArg,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/meetings', queryArg, pageParam),
      providesTags: ['meetings'],
    }),
  }),
});
