import { i18n } from '@/locales/i18n';
import type { CrabStatus } from '@/types/api';

export function formatStatusName(status: CrabStatus | undefined): string {
  if (!status) return i18n.t('box.noValue');
  return status.archived ? i18n.t('box.archivedStatus', { name: status.name }) : status.name;
}
