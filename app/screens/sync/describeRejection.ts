import { describeFieldError } from '@/app/forms/describeError';
import { i18n } from '@/locales/i18n';
import type { QueueItem } from '@/types/queue';

export function describeRejection({ rejection }: QueueItem): string {
  if (!rejection) return '';
  return rejection.field === undefined
    ? i18n.t(`errors.request.${rejection.code}`)
    : describeFieldError(rejection.code);
}
