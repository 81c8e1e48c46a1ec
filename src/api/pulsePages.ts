import {
  api,
  type ListPulsesApiArg,
  type PulseOverview,
  type PulseRead,
  type PulseRecipient,
} from './generated';
import {
  buildPageRequest,
  type Cursor,
  infiniteQueryOptions,
  type Page,
} from './paging';

type PulseOverviewPage = Page<PulseRecipient> &
  Omit<PulseOverview, 'recipients'>;

export const {
  usePulsePagesInfiniteQuery,
  usePulseOverviewPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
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
  }),
});
