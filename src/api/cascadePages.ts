import {
  api,
  type CascadeNode,
  type CascadeRead,
  type TaskRead,
} from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export const cascadePagesApi = api.injectEndpoints({
  endpoints: build => ({
    cascadePages: build.infiniteQuery<Page<CascadeRead>, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest('/cascades', {}, pageParam),
      providesTags: ['cascades'],
    }),
    /** The argument is the parent task's ID. */
    childPages: build.infiniteQuery<Page<CascadeNode>, string, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest(`/tasks/${queryArg}/children`, {}, pageParam),
      providesTags: ['cascades'],
    }),
    approvalPages: build.infiniteQuery<Page<TaskRead>, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest('/approvals', {}, pageParam),
      providesTags: ['cascades'],
    }),
  }),
});

export const {
  useCascadePagesInfiniteQuery,
  useChildPagesInfiniteQuery,
  useApprovalPagesInfiniteQuery,
} = cascadePagesApi;
