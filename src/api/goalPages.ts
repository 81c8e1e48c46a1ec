import {
  api,
  type GoalRead,
  type GoalUpdateRead,
  type ListGoalsApiArg,
} from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export const {
  useGoalPagesInfiniteQuery,
  useGoalChildPagesInfiniteQuery,
  useGoalUpdatePagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    goalPages: build.infiniteQuery<Page<GoalRead>, ListGoalsApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/goals', queryArg, pageParam),
      providesTags: ['goals'],
    }),
    goalChildPages: build.infiniteQuery<Page<GoalRead>, string, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: goalId, pageParam }) =>
        buildPageRequest(`/goals/${goalId}/children`, {}, pageParam),
      providesTags: ['goals'],
    }),
    goalUpdatePages: build.infiniteQuery<Page<GoalUpdateRead>, string, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: goalId, pageParam }) =>
        buildPageRequest(`/goals/${goalId}/updates`, {}, pageParam),
      providesTags: ['goals'],
    }),
  }),
});
