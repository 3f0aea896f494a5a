import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/app/forms/SubmitBar';
import { StockingFields } from '@/app/shared/crabForms/StockingFields';
import { MissingRowScreen } from '@/app/shell/MissingRowScreen';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { EmptyState } from '@/components/EmptyState';
import { FieldFrame } from '@/components/FieldFrame';
import { FormTextField } from '@/components/FormTextField';
import { ScrollBody } from '@/components/ScrollBody';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { ScreenProps } from '@/types/navigation';

import { STOCKING_MODES, useBulkStocking } from './useBulkStocking';

export function BulkStockingScreen({ navigation, route }: ScreenProps<'BulkStocking'>) {
  const { t } = useTranslation();
  const row = findById(useFarm().rows, route.params.rowId);
  const stocking = useBulkStocking(route.params.rowId);
  const { form, mode, emptyBoxes, availableBoxes, targetBoxes, stockedCount } = stocking;
  if (!row) return <MissingRowScreen />;

  const title = t('rounds.stocking.title', { name: row.name });
  const stockedText = stockedCount > 0 ? t('rounds.stocking.saved', { count: stockedCount }) : '';
  const [firstBox] = availableBoxes;
  if (!firstBox) {
    return (
      <StackScreenFrame title={title}>
        <ScrollBody>
          <EmptyState
            icon="check-bold"
            tone="success"
            title={t('rounds.stocking.fullTitle')}
            text={stockedText}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        </ScrollBody>
      </StackScreenFrame>
    );
  }

  const firstCode = firstBox.code;
  const count = targetBoxes.length;
  const emptyText = t('rounds.stocking.emptyCount', { count: emptyBoxes.length });

  function formatSubmitLabel(): string {
    if (count === 0) return t('rounds.stocking.submitBlank');
    if (count === 1) return t('box.stocking.title', { code: firstCode });
    return t('rounds.stocking.submit', { count });
  }

  return (
    <StackScreenFrame
      title={title}
      subtitle={stockedText ? `${stockedText} · ${emptyText}` : emptyText}
      footer={<SubmitBar form={form} label={formatSubmitLabel()} />}
    >
      <ScrollBody>
        <FormikProvider value={form.formik}>
          <FieldFrame
            label={t('rounds.stocking.mode')}
            helperText={t(`rounds.stocking.${mode}.help`)}
          >
            <SegmentedControl
              label={t('rounds.stocking.mode')}
              options={STOCKING_MODES.map((value) => ({
                value,
                label: t(`rounds.stocking.${value}.option`),
              }))}
              value={mode}
              onChange={stocking.setMode}
            />
          </FieldFrame>
          {mode === 'shared' && (
            <FormTextField
              name="crabCount"
              label={t('rounds.stocking.crabCount')}
              hint={t('rounds.stocking.crabCountHint', { max: availableBoxes.length })}
              helperText={
                count > 1
                  ? t('rounds.stocking.range', { firstCode, lastCode: targetBoxes.at(-1)?.code })
                  : undefined
              }
              keyboardType="number-pad"
            />
          )}
          <SelectField
            isSearchable
            label={t(`rounds.stocking.${mode}.box`)}
            options={emptyBoxes.map(({ id, code }) => ({ value: id, label: code }))}
            value={firstBox.id}
            onChange={stocking.startAtBox}
          />
          <StockingFields />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
