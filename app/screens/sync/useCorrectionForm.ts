import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { buildDateSchema } from '@/app/forms/buildDateSchema';
import { describeFieldError } from '@/app/forms/describeError';
import {
  buildNumberSchema,
  FEED_RULES,
  getReadingRules,
  WEIGHT_RULES,
  type NumberRules,
} from '@/app/forms/fieldSchemas';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { useFarm } from '@/context/FarmProvider';
import { useSession } from '@/context/SessionProvider';
import { useFormatter } from '@/context/useFormatter';
import { findById } from '@/domain/farmState';
import { toOptionalNumber } from '@/domain/parseDecimal';
import { applyCorrection, readCorrection } from '@/domain/queue/itemCorrection';
import { i18n } from '@/locales/i18n';
import type { FarmState } from '@/types/farm';
import type { QueueItem } from '@/types/queue';

export function useCorrectionForm(item: QueueItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const state = useFarm();
  const { getToday, formatNumber } = useFormatter();
  const { showSuccess } = useFeedback();
  const original = readCorrection(item);
  const valueField = getValueField(item, state);

  const form = useForm({
    initialValues: {
      at: original.at,
      targetBoxId: original.targetBoxId ?? '',
      statusId: original.statusId ?? '',
      value: original.value === undefined ? '' : formatNumber(original.value),
      date: original.date ?? '',
    },
    schema: object({
      targetBoxId: string()
        .test({
          message: () => t('box.deletedTitle'),
          test: (boxId) => !boxId || state.boxesById.has(boxId),
        })
        .test({
          message: () => describeFieldError('box_occupied'),
          test: (boxId) => !state.boxesById.get(boxId ?? '')?.crab,
        }),
      value: valueField ? buildNumberSchema(valueField.rules) : string(),
      date: buildDateSchema(getToday),
    }),
    confirmsDiscard: true,
    async onSubmit(values) {
      const correction = {
        ...values,
        value: toOptionalNumber(values.value),
        date: values.date || undefined,
      };
      await session.correctItem(item, applyCorrection(item, correction));
      showSuccess(t('sync.queuedAgain'));
      navigation.goBack();
    },
  });

  return { ...form, original, valueField };
}

function getValueField(
  item: QueueItem,
  state: FarmState,
): { label: string; rules: NumberRules } | undefined {
  if (item.kind === 'reading') {
    const parameter = findById(state.parameters, item.payload.parameterId);
    return (
      parameter && {
        label: parameter.name,
        rules: { ...getReadingRules(parameter), isRequired: true },
      }
    );
  }
  if (item.kind === 'stocking') return { label: i18n.t('sync.weight'), rules: WEIGHT_RULES };
  if (item.kind !== 'activity') return undefined;
  if (item.payload.type === 'weighing') {
    return { label: i18n.t('sync.weight'), rules: { ...WEIGHT_RULES, isRequired: true } };
  }
  return item.payload.type === 'feeding'
    ? { label: i18n.t('sync.feedAmount'), rules: FEED_RULES }
    : undefined;
}
