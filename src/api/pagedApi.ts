/** The list endpoints as infinite queries, which the code generator does not produce. */
import type { ApiRequest } from './client';
import { api, type ListTasksApiArg, type TaskRead } from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

function buildPageRequest(
  url: string,
  params: object | void,
  cursor: Cursor,
): ApiRequest {
  return { url, params: { ...params, cursor } };
}

export const pagedApi = api.injectEndpoints({
  endpoints: build => ({
    taskPages: build.infiniteQuery<Page<TaskRead>, ListTasksApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/tasks', queryArg, pageParam),
      providesTags: ['tasks'],
    }),
  }),
});

export const { useTaskPagesInfiniteQuery } = pagedApi;
