import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNumberSchema, validateNumber } from '@/app/forms/fieldSchemas';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import {
  buildStockingDraft,
  INITIAL_STOCKING_VALUES,
  stockingSchema,
} from '@/app/shared/crabForms/stockingForm';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { listRowBoxes } from '@/domain/farmState';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Box } from '@/types/api';

export const STOCKING_MODES = ['shared', 'perCrab'] as const;

/** Without it, the second tap of a double tap would stock the next box. */
const DOUBLE_TAP_WINDOW_MS = 700;

/** In `perCrab` mode each crab is saved as it is entered, so an interruption loses none. */
export function useBulkStocking(rowId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const saveItems = useSaveItems();
  const [mode, setMode] = useState<(typeof STOCKING_MODES)[number]>('shared');
  const [startPosition, setStartPosition] = useState(0);
  const [stockedCount, setStockedCount] = useState(0);
  const lastSaveMs = useRef(-Infinity);

  const emptyBoxes = listRowBoxes(useFarm(), rowId).filter(({ crab }) => !crab);
  const laterBoxes = emptyBoxes.filter(({ position }) => position >= startPosition);
  const availableBoxes = laterBoxes.length > 0 ? laterBoxes : emptyBoxes;
  const countRules = { min: 1, max: availableBoxes.length, decimalCount: 0, isRequired: true };

  function listTargetBoxes(countText: string): Box[] {
    if (mode === 'perCrab') return availableBoxes.slice(0, 1);
    if (validateNumber(countText, countRules)) return [];
    return availableBoxes.slice(0, toOptionalNumber(countText));
  }

  const form = useForm({
    initialValues: { ...INITIAL_STOCKING_VALUES, crabCount: '' },
    schema:
      mode === 'shared'
        ? stockingSchema.shape({ crabCount: buildNumberSchema(countRules) })
        : stockingSchema,
    confirmsDiscard: emptyBoxes.length > 0,
    async onSubmit(values, { resetForm }) {
      const boxes = listTargetBoxes(values.crabCount);
      const [firstBox] = boxes;
      const isDoubleTap =
        !values.weightG && clock.getNow().getTime() - lastSaveMs.current < DOUBLE_TAP_WINDOW_MS;
      if (!firstBox || isDoubleTap) return;

      const drafts = boxes.map(({ id }) => buildStockingDraft(id, values));
      const message =
        boxes.length === 1
          ? t('box.stocking.saved', { code: firstBox.code })
          : t('rounds.stocking.saved', { count: boxes.length });
      if (!(await saveItems(drafts, message))) return;
      lastSaveMs.current = clock.getNow().getTime();

      if (mode === 'shared') return navigation.goBack();
      setStockedCount(stockedCount + 1);
      resetForm({ values: { ...values, weightG: '' } });
    },
  });

  return {
    form,
    mode,
    setMode,
    emptyBoxes,
    availableBoxes,
    targetBoxes: listTargetBoxes(form.formik.values.crabCount),
    stockedCount,
    startAtBox: (boxId: string) =>
      setStartPosition(emptyBoxes.find(({ id }) => id === boxId)?.position ?? 0),
  };
}
