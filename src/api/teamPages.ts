import {
  api,
  type OrgChartLevel,
  type OrgChartNode,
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
type OrgChartPage = Page<OrgChartNode> & Omit<OrgChartLevel, 'children'>;

export const { useTeamPagesInfiniteQuery, useOrgChartPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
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
