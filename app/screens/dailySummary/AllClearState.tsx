import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function AllClearState({ text }: { text: string }) {
  const { t } = useTranslation();
  return <EmptyState icon="check-bold" tone="success" title={t('today.allClear')} text={text} />;
}
