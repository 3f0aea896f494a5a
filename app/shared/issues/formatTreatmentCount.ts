import { i18n } from '@/locales/i18n';

export function formatTreatmentCount(count: number): string {
  return count > 0 ? i18n.t('issues.treatmentCount', { count }) : i18n.t('issues.noTreatment');
}
