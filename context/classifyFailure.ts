import { StorageError } from '@/domain/StorageError';
import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import type { FieldError } from '@/types/api';

type Failure = { code: ApiErrorCode | 'storage' | 'unknown'; fields: FieldError[] };

/** Reduces anything that a service throws to the codes that screens translate. */
export function classifyFailure(error: unknown): Failure {
  if (error instanceof ApiError) return { code: error.code, fields: error.fields };
  return { code: error instanceof StorageError ? 'storage' : 'unknown', fields: [] };
}
