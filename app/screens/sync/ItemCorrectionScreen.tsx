import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/app/forms/FormDateField';
import { getNumberKeyboard } from '@/app/forms/getNumberKeyboard';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { EmptyBoxPicker } from '@/app/shared/boxPicker/EmptyBoxPicker';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldFrame } from '@/components/FieldFrame';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SelectField } from '@/components/SelectField';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { useNow } from '@/context/useNow';
import { listActive } from '@/domain/farmState';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { describeRejection } from './describeRejection';
import { RejectedItemCard } from './RejectedItemCard';
import { useCorrectionForm } from './useCorrectionForm';

export function ItemCorrectionScreen({ route }: ScreenProps<'ItemCorrection'>) {
  const { t } = useTranslation();
  const { item } = route.params;
  const { farm, statuses, boxesById } = useFarm();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const { formik, formError, submit, original, valueField } = useCorrectionForm(item);
  const { values, errors, setFieldValue } = formik;
  const [isPickingBox, setIsPickingBox] = useState(false);

  function pickBox(box: Box) {
    void setFieldValue('targetBoxId', box.id);
    setIsPickingBox(false);
  }

  if (isPickingBox) {
    return (
      <StackScreenFrame
        title={t('sync.chooseBox')}
        banner={null}
        onBack={() => setIsPickingBox(false)}
      >
        <EmptyBoxPicker onPick={pickBox} />
      </StackScreenFrame>
    );
  }

  const footer = (
    <SubmitBar label={t('sync.saveCorrection')} form={{ formik, formError, submit }} />
  );
  return (
    <StackScreenFrame title={t('sync.correctionTitle')} banner={null} footer={footer}>
      <ScrollBody>
        <RejectedItemCard item={item} reason={describeRejection(item)} />
        <FormikProvider value={formik}>
          {!!original.targetBoxId && (
            <FieldFrame label={t('sync.box')} error={errors.targetBoxId}>
              <ListRow
                variant="card"
                title={boxesById.get(values.targetBoxId)?.code ?? t('common.choose')}
                subtitle={t('sync.chooseBox')}
                onPress={() => setIsPickingBox(true)}
              />
            </FieldFrame>
          )}
          {!!original.statusId && (
            <SelectField
              label={t('sync.status')}
              options={listActive(statuses).map(({ id, name }) => ({ value: id, label: name }))}
              value={values.statusId}
              onChange={(statusId) => setFieldValue('statusId', statusId)}
            />
          )}
          {valueField && (
            <FormTextField
              name="value"
              label={valueField.label}
              unit={valueField.rules.unit}
              keyboardType={getNumberKeyboard(valueField.rules.min < 0)}
            />
          )}
          {!!original.date && <FormDateField name="date" label={t('sync.date')} />}
          <DateTimeField
            label={t('sync.time')}
            mode="datetime"
            timeZone={farm.timezone}
            value={new Date(values.at)}
            maximumDate={now}
            text={formatDateTime(values.at)}
            onChange={(at) => setFieldValue('at', at.toISOString())}
          />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
