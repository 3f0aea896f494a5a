import { classifyFailure } from '@/context/classifyFailure';
import { i18n } from '@/locales/i18n';
import type { FieldErrorCode } from '@/types/api';

export function describeFieldError(code: FieldErrorCode): string {
  return i18n.t(`errors.field.${code}`);
}

/** Returns the user's words for anything that a service throws. */
export function describeError(error: unknown): string {
  const { code, fields } = classifyFailure(error);
  const [firstField] = fields;
  return firstField ? describeFieldError(firstField.code) : i18n.t(`errors.request.${code}`);
}
