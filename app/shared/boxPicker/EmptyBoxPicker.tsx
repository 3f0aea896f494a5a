import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import type { Box } from '@/types/api';

import { BoxScanner } from './BoxScanner';
import { BoxSearchList } from './BoxSearchList';
import type { Notice } from './ScanNotice';

const METHODS = ['search', 'scan'] as const;

const isEmptyBox = (box: Box) => !box.crab;

type Props = { onPick(box: Box): void };

/** Chooses an empty box by search or by scan. It fills a screen's body. */
export function EmptyBoxPicker({ onPick }: Props) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('search');

  function pickScannedBox(box: Box): Notice | void {
    if (isEmptyBox(box)) return onPick(box);
    return { tone: 'danger', message: t('box.transfer.occupied', { code: box.code }) };
  }

  return (
    <>
      <View style={[styles.methods, method === 'scan' && styles.aboveCamera]}>
        <SegmentedControl
          label={t('box.transfer.method')}
          options={METHODS.map((value) => ({ value, label: t(`box.transfer.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      </View>
      {method === 'scan' ? (
        <BoxScanner onScanBox={pickScannedBox} onTypeCode={() => setMethod('search')} />
      ) : (
        <BoxSearchList
          isIncluded={isEmptyBox}
          onSelect={onPick}
          noMatchText={t('box.transfer.noMatch')}
          emptyState={
            <EmptyState
              icon="view-grid-outline"
              title={t('box.transfer.noEmptyBoxTitle')}
              text={t('box.transfer.noEmptyBoxText')}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  methods: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
  aboveCamera: { paddingBottom: spacing.md },
});
