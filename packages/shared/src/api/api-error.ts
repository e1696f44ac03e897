import { isAxiosError, isCancel } from 'axios';

import type { ProblemCode } from './generated/types.gen';
import { zProblem } from './generated/zod.gen';

export type ApiErrorCode = ProblemCode | 'timeout' | 'network' | 'invalid_response' | 'cancelled';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
  ) {
    super(`API request failed: code=${code} status=${status}`);
  }
}

export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled', null);
  if (!isAxiosError(error)) return new ApiError('network', null);
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network', null);

  const { data, status } = error.response;
  const problem = zProblem.safeParse(data);
  if (problem.success) return new ApiError(problem.data.code, status);
  // A proxy in front of the server answers without a problem body.
  if (status === 413) return new ApiError('payload_too_large', status);
  return new ApiError(status >= 500 ? 'service_unavailable' : 'invalid_response', status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server answered but the results website did not. */
export function isProviderError(error: unknown): boolean {
  return hasErrorCode(error, 'provider_refused', 'provider_unavailable');
}

/** True when the server gave no usable answer, so the same request can succeed later. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network',
    'timeout',
    'service_unavailable',
    'internal_error',
    'invalid_response',
  );
}
