import { isAxiosError, isCancel } from 'axios';

import type { ErrorBody, ErrorCode, FieldError } from '@/types/api';

/** `unexpected_reply` is a reply that is not the API's, such as a Wi-Fi login page. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'unexpected_reply';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields: FieldError[] = [],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Whether the server refused the request itself, so that repeating it unchanged cannot help. */
const IS_FINAL_BY_CODE: Record<ErrorCode, boolean> = {
  invalid_request: true,
  invalid_credentials: true,
  unverified: true,
  not_member: true,
  owner_only: true,
  not_found: true,
  body_too_large: true,
  validation_failed: true,
  unauthorized: false,
  rate_limited: false,
  unavailable: false,
  internal: false,
};

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'unexpected_reply');
}

export function isRefusal(error: unknown): error is ApiError & { code: ErrorCode } {
  return error instanceof ApiError && isErrorCode(error.code) && IS_FINAL_BY_CODE[error.code];
}

export function toApiError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('timeout', 'request exceeded its timeout');
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) return new ApiError('network', error.message);

  const { status, data } = error.response;
  if (isErrorCode(data?.code)) return new ApiError(data.code, data.message ?? '', data.fields);
  // A reverse proxy answers these statuses with its own body.
  if (status === 429) return new ApiError('rate_limited', 'status 429');
  if (status >= 500) return new ApiError('unavailable', `status ${status}`);
  return new ApiError('unexpected_reply', `status ${status} without an API error body`);
}

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in IS_FINAL_BY_CODE;
}
