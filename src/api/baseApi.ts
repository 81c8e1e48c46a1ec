import {
  type BaseQueryFn,
  createApi,
  retry,
} from '@reduxjs/toolkit/query/react';

import type { AppDispatch } from '../store/store';
import type { QueueState } from '../store/queueSlice';
import { type ApiRequest, sendRequest } from './client';
import { type ApiError, toApiError } from './errors';

const MAX_READ_RETRIES = 2;
const REPLAY_IDLE_MS = 150;

/** Resolves once no write has been confirmed for REPLAY_IDLE_MS. */
async function waitForIdleReplay(
  getConfirmedCount: () => number,
): Promise<void> {
  let confirmedCount;
  while (confirmedCount !== getConfirmedCount()) {
    confirmedCount = getConfirmedCount();
    await new Promise(resolve => setTimeout(resolve, REPLAY_IDLE_MS));
  }
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  api,
) => {
  const getConfirmedCount = () =>
    (api.getState() as { queue: QueueState }).queue.confirmedCount;
  const confirmedCount = getConfirmedCount();
  try {
    const data = await (api.dispatch as AppDispatch)(sendRequest(request));
    if (api.type !== 'query' || confirmedCount === getConfirmedCount()) {
      return { data };
    }
    // A read that overlapped a confirmed write may predate it, and would undo it on screen.
    await waitForIdleReplay(getConfirmedCount);
    return sendQuery(request, api, {});
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: retry(sendQuery, {
    retryCondition: (error, _request, { attempt, baseQueryApi }) =>
      baseQueryApi.type === 'query' &&
      attempt <= MAX_READ_RETRIES &&
      ((error as ApiError).status ?? 0) >= 500,
  }),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
