import { api, type NotificationRead } from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export const notificationPagesApi = api.injectEndpoints({
  endpoints: build => ({
    notificationPages: build.infiniteQuery<
      Page<NotificationRead>,
      void,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ pageParam }) =>
        buildPageRequest('/notifications', {}, pageParam),
      providesTags: ['notifications'],
    }),
  }),
});

export const { useNotificationPagesInfiniteQuery } = notificationPagesApi;
