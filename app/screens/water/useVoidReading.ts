import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { useFormatter } from '@/context/useFormatter';
import { formatReading } from '@/locales/formatReading';
import type { Reading, WaterParameter } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

/** Returns a function that asks for confirmation and then voids a reading. */
export function useVoidReading() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { runConfirmedAction } = useConfirmedAction();
  const saveItems = useSaveItems();

  return (reading: Reading, parameter: WaterParameter) => {
    const { id: readingId, systemId, parameterId, at, value } = reading;
    const draft: ItemDraft = {
      kind: 'readingVoid',
      payload: { readingId },
      voidedReading: { systemId, parameterId, at, value },
    };
    runConfirmedAction({
      title: t('water.list.voidTitle'),
      message: t('water.list.voidMessage', {
        value: formatReading(value, parameter),
        time: formatDateTime(at),
      }),
      confirmLabel: t('water.list.voidConfirm'),
      action: () => saveItems([draft], t('water.list.voided')),
    });
  };
}
