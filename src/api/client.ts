import axios from 'axios';

import { accessRefused } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';
import { type ApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

/** A queued write names its own organization, which need not be the current one. */
export interface RequestScope {
  orgId: string;
  idempotencyKey: string;
}

export function buildAuthHeaders(
  token: string | null,
  orgId: string | null,
): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(orgId && { 'X-Org-Id': orgId }),
  };
}

export function isAccessRefusal({ code }: ApiError): boolean {
  return [
    'invalid_session',
    'membership_inactive',
    'sign_in_method_not_allowed',
  ].includes(code);
}

/** `token` is the request's: a late answer to an earlier session must not end the current one. */
export function reportAccessRefusal(
  error: ApiError,
  token: string | null,
  orgId: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const { user, token: currentToken } = getState().session;
    if (user && token === currentToken && isAccessRefusal(error)) {
      dispatch(accessRefused({ error, userId: user.id, orgId }));
    }
  };
}

/** Rejects with an ApiError. */
export function sendRequest<Response>(
  { body, ...request }: ApiRequest,
  scope?: RequestScope,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState, services) => {
    const { token, orgId: currentOrgId } = getState().session;
    const orgId = scope?.orgId ?? currentOrgId;
    try {
      const response = await axios.request<Response>({
        ...request,
        baseURL: services.apiUrl,
        adapter: services.httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
        data: body,
        headers: {
          ...buildAuthHeaders(token, orgId),
          'Idempotency-Key': scope?.idempotencyKey,
        },
      });
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      dispatch(reportAccessRefusal(error, token, orgId));
      throw error;
    }
  };
}
