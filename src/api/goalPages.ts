import {
  api,
  type GoalRead,
  type GoalUpdateRead,
  type ListGoalsApiArg,
  type ListPulsesApiArg,
  type OrgChartLevel,
  type OrgChartNode,
  type PulseOverview,
  type PulseRead,
  type PulseRecipient,
  type TeamMember,
  type TeamRead,
} from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

export type TeamPage = Page<TeamMember> & Omit<TeamRead, 'reports'>;
type PulseOverviewPage = Page<PulseRecipient> &
  Omit<PulseOverview, 'recipients'>;
type OrgChartPage = Page<OrgChartNode> & Omit<OrgChartLevel, 'children'>;

export const {
  useGoalPagesInfiniteQuery,
  useGoalChildPagesInfiniteQuery,
  useGoalUpdatePagesInfiniteQuery,
  usePulsePagesInfiniteQuery,
  usePulseOverviewPagesInfiniteQuery,
  useTeamPagesInfiniteQuery,
  useOrgChartPagesInfiniteQuery,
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
    pulsePages: build.infiniteQuery<Page<PulseRead>, ListPulsesApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest('/pulses', queryArg, pageParam),
      providesTags: ['pulses'],
    }),
    pulseOverviewPages: build.infiniteQuery<PulseOverviewPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) =>
        buildPageRequest('/pulse-overview', {}, pageParam),
      transformResponse: ({ recipients, ...overview }: PulseOverview) => ({
        ...overview,
        ...recipients,
      }),
      providesTags: ['pulses'],
    }),
    teamPages: build.infiniteQuery<TeamPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest('/team', {}, pageParam),
      transformResponse: ({ reports, ...team }: TeamRead) => ({
        ...team,
        ...reports,
      }),
      providesTags: ['teams'],
    }),
    orgChartPages: build.infiniteQuery<OrgChartPage, string, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: leadId, pageParam }) =>
        buildPageRequest('/org-chart', { leadId }, pageParam),
      transformResponse: ({ children, ...level }: OrgChartLevel) => ({
        ...level,
        ...children,
      }),
      providesTags: ['teams'],
    }),
  }),
});
