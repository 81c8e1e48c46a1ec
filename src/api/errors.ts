import { isAxiosError } from 'axios';

import type { ErrorBody } from './generated';

/** A plain object, so that it can be stored. `status` is null when no response arrived. */
export type ApiError = Omit<ErrorBody, 'message'> & { status: number | null };

export function createApiError(
  code: string,
  status: number | null = null,
): ApiError {
  return { status, code, fields: [], allowedMethods: [], current: null };
}

/** A proxy's error page has a status and no ErrorBody. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const hasErrorBody =
    typeof body === 'object' && body !== null && 'code' in body;
  return {
    ...createApiError('unexpected', status),
    ...(hasErrorBody ? (body as ErrorBody) : {}),
  };
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return createApiError('unexpected');
  }
  const { response } = error;
  return response?.status
    ? parseErrorResponse(response.status, response.data)
    : createApiError('unreachable');
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'fields' in error
  );
}

export function isNotFound(error: unknown): boolean {
  return isApiError(error) && error.status === 404;
}

export function isTransient({ status }: ApiError): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}
