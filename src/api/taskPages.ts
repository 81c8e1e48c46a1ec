import { api, type ListTasksApiArg, type TaskRead } from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export const { useTaskPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    taskPages: build.infiniteQuery<Page<TaskRead>, ListTasksApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/tasks', queryArg, pageParam),
      providesTags: ['tasks'],
    }),
  }),
});
