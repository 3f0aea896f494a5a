import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoxScanner } from '@/app/shared/boxPicker/BoxScanner';
import { FeedAmountRow } from '@/app/shared/crabForms/FeedAmountRow';
import { INITIAL_STOCKING_VALUES } from '@/app/shared/crabForms/stockingForm';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/components/theme';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { StockingOptionsRow } from './StockingOptionsRow';
import { useScanRecorder } from './useScanRecorder';

const MODES = ['open', 'feeding', 'moult_check', 'stocking'] as const;

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('open');
  const [stockingValues, setStockingValues] = useState(INITIAL_STOCKING_VALUES);
  const { recordBox, countRecords } = useScanRecorder(stockingValues);
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const sheetProps = { isOpen: isEditingOptions, onOpenChange: setIsEditingOptions };
  const opensBox = mode === 'open';

  function openBox(box: Box, hasSwitchedFarm: boolean) {
    const params = { boxId: box.id, opensStatusSheet: true };
    if (!hasSwitchedFarm) return navigation.navigate('BoxDetail', params);
    // The screens below the scanner belong to the previous farm.
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'BoxDetail', params }] });
  }

  const footer = (
    <ActionBar>
      <View style={styles.footer}>
        {mode === 'feeding' && <FeedAmountRow {...sheetProps} />}
        {mode === 'stocking' && (
          <StockingOptionsRow
            {...sheetProps}
            values={stockingValues}
            onChange={setStockingValues}
          />
        )}
        <View style={styles.captions}>
          <AppText variant="caption">{t('scanner.mode')}</AppText>
          {!opensBox && (
            <AppText variant="label" color="heading" tabular>
              {t(`scanner.counts.${mode}`, { count: countRecords(mode) })}
            </AppText>
          )}
        </View>
        <SegmentedControl
          label={t('scanner.mode')}
          options={MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
    </ActionBar>
  );

  return (
    <StackScreenFrame title={t('scanner.title')} isFullWidth footer={footer}>
      <BoxScanner
        isPaused={isEditingOptions}
        canSwitchFarm={opensBox}
        onScanBox={opensBox ? openBox : (box) => recordBox(mode, box)}
        onTypeCode={
          opensBox ? () => navigation.navigate('BoxSearch', { opensStatusSheet: true }) : undefined
        }
      />
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
