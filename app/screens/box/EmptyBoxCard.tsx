import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { OutlinedCard } from '@/components/OutlinedCard';
import { useColors } from '@/components/theme';

export function EmptyBoxCard() {
  const { t } = useTranslation();
  const { emptyBox } = useColors();
  return (
    <OutlinedCard style={{ backgroundColor: emptyBox, borderColor: emptyBox, gap: 2 }}>
      <AppText variant="title" color="text">
        {t('box.emptyTitle')}
      </AppText>
      <AppText color="textSecondary">{t('box.emptyText')}</AppText>
    </OutlinedCard>
  );
}
