import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SquareButton } from '@/components/SquareButton';

type Props = { pageIndex: number; pageCount: number; onChange(pageIndex: number): void };

export function PageStepper({ pageIndex, pageCount, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <SquareButton
        variant="plain"
        icon="chevron-left"
        color="heading"
        label={t('labels.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="label" align="center" tabular style={styles.text}>
        {t('labels.pageNumber', { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <SquareButton
        variant="plain"
        icon="chevron-right"
        color="heading"
        label={t('labels.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1, minWidth: 120 },
});
