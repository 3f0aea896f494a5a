import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';

import { COUNT_FIGURES, GROWTH_FIGURES } from './productionFigures';

export function FigureExplanation() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="link"
        isCompact
        icon="information-outline"
        label={t('production.explain')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('production.explanationTitle')}
      >
        {[...COUNT_FIGURES, ...GROWTH_FIGURES].map((name) => (
          <View key={name} accessible>
            <AppText variant="label">{t(`production.figures.${name}`)}</AppText>
            <AppText variant="caption">{t(`production.definitions.${name}`)}</AppText>
          </View>
        ))}
        <InlineNotice icon="swap-horizontal" message={t('production.transferNote')} />
      </ActionSheet>
    </>
  );
}
