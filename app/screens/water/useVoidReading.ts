import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { useFormatter } from '@/context/useFormatter';
import { formatReading } from '@/locales/formatReading';
import type { Reading, WaterParameter } from '@/types/api';

/** Returns a function that asks for confirmation and then voids a reading. */
export function useVoidReading() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { runConfirmedAction } = useConfirmedAction();
  const saveItems = useSaveItems();

  return (reading: Reading, parameter: WaterParameter) =>
    runConfirmedAction({
      title: t('water.list.voidTitle'),
      message: t('water.list.voidMessage', {
        value: formatReading(reading.value, parameter),
        time: formatDateTime(reading.at),
      }),
      confirmLabel: t('water.list.voidConfirm'),
      action: () =>
        saveItems(
          [{ kind: 'readingVoid', payload: { readingId: reading.id } }],
          t('water.list.voided'),
        ),
    });
}
