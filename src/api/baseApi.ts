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

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  api,
) => {
  const getConfirmedCount = () =>
    (api.getState() as { queue: QueueState }).queue.confirmedCount;
  const confirmedCount = getConfirmedCount();
  try {
    const data = await (api.dispatch as AppDispatch)(sendRequest(request));
    // A read that overlapped a confirmed write may predate it, and would undo it on screen.
    const isStale =
      api.type === 'query' && confirmedCount !== getConfirmedCount();
    return isStale ? sendQuery(request, api, {}) : { data };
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
