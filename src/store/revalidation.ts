import type { TagDescription } from '@reduxjs/toolkit/query';
import { isEmpty } from 'lodash-es';

import { addTagTypes, api } from '../api/generated';
import type { AppThunk, RootState } from './store';

export type Tag = (typeof addTagTypes)[number];

/** RTK Query copies its subscriptions into the store half a second late. */
const SUBSCRIPTION_DELAY_MS = 1_000;

function isOnScreen(
  { api: { queries, subscriptions } }: RootState,
  cacheKey: string,
): boolean {
  const startedAt = queries[cacheKey]?.startedTimeStamp ?? 0;
  return (
    !isEmpty(subscriptions[cacheKey]) ||
    Date.now() - startedAt < SUBSCRIPTION_DELAY_MS
  );
}

/**
 * Refetches the mounted queries that provide `tags`; any other refetches when its screen opens.
 * `invalidateTags` would instead erase those others, and with them the offline copy.
 */
export function revalidateQueries(
  tags: readonly Tag[] = addTagTypes,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queries = api.util
      .selectInvalidatedBy(getState(), tags as TagDescription<Tag>[])
      .filter(({ queryCacheKey }) => isOnScreen(getState(), queryCacheKey));
    await Promise.all(
      queries.map(async ({ endpointName, originalArgs, queryCacheKey }) => {
        // The endpoint is known only at run time; all query endpoints share this interface.
        const name = endpointName as 'getSnapshot';
        await dispatch(api.util.getRunningQueryThunk(name, originalArgs));
        if (getState().api.queries[queryCacheKey]) {
          const options = { subscribe: false, forceRefetch: true };
          await dispatch(api.endpoints[name].initiate(originalArgs, options));
        }
      }),
    );
  };
}
