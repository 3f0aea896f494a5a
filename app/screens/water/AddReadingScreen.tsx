import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LongFormSubmitBar } from '@/app/forms/LongFormSubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionButton } from '@/components/ActionButton';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldRow } from '@/components/FieldRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SelectField } from '@/components/SelectField';
import { spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useFormatter } from '@/context/useFormatter';
import { useNow } from '@/context/useNow';
import { findById, listActive } from '@/domain/farmState';
import type { ScreenProps } from '@/types/navigation';

import { NoParametersState } from './NoParametersState';
import { ReadingField } from './ReadingField';
import {
  buildReadingDrafts,
  buildReadingSchema,
  getLatestAllowedTime,
  type ReadingFormValues,
} from './readingForm';

export function AddReadingScreen({ route, navigation }: ScreenProps<'AddReading'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useFormatter();
  const state = useFarm();
  const now = useNow();
  const saveItems = useSaveItems();
  const parameters = listActive(state.parameters);
  const systems = listActive(state.systems);

  const { formik, formError, submit } = useForm<ReadingFormValues>({
    initialValues: {
      systemId: (findById(systems, route.params?.systemId) ?? systems[0])?.id ?? '',
      at: '',
      textByParameterId: Object.fromEntries(parameters.map(({ id }) => [id, ''])),
    },
    schema: buildReadingSchema(parameters, systems, clock.getNow),
    confirmsDiscard: true,
    async onSubmit(values) {
      const drafts = buildReadingDrafts(values, parameters);
      if (drafts.length === 0) return;
      const isSaved = await saveItems(drafts, t('water.form.saved', { count: drafts.length }));
      if (isSaved) navigation.goBack();
    },
  });

  const { values, errors, setFieldValue } = formik;
  const time = values.at ? new Date(values.at) : now;
  const lacksValue = formik.submitCount > 0 && buildReadingDrafts(values, parameters).length === 0;
  const findLastValue = (parameterId: string) =>
    state.latestReadings.find(
      (reading) => reading.parameterId === parameterId && reading.systemId === values.systemId,
    )?.value;

  return (
    <FormikProvider value={formik}>
      <StackScreenFrame
        title={t('water.addReading')}
        subtitle={t('water.form.subtitle')}
        footer={
          parameters.length > 0 && (
            <LongFormSubmitBar
              label={t('water.form.save')}
              form={{ formik, submit, formError: lacksValue ? t('water.form.noValue') : formError }}
            />
          )
        }
      >
        <ScrollBody contentStyle={styles.content}>
          <FieldRow minFieldWidth={170}>
            <SelectField
              label={t('water.system')}
              options={systems.map(({ id, name }) => ({ value: id, label: name }))}
              value={values.systemId}
              onChange={(systemId) => void setFieldValue('systemId', systemId)}
              error={errors.systemId}
            />
            <DateTimeField
              label={t('water.form.time')}
              mode="datetime"
              value={time}
              text={formatDateTime(time)}
              timeZone={state.farm.timezone}
              maximumDate={getLatestAllowedTime(now)}
              onChange={(picked) => void setFieldValue('at', picked.toISOString())}
              error={errors.at}
            />
          </FieldRow>
          {!!values.at && (
            <ActionButton
              variant="link"
              isCompact
              label={t('water.form.useCurrentTime')}
              onPress={() => void setFieldValue('at', '')}
              style={styles.timeReset}
            />
          )}
          {parameters.map((parameter) => (
            <ReadingField
              key={parameter.id}
              parameter={parameter}
              lastValue={findLastValue(parameter.id)}
            />
          ))}
          {parameters.length === 0 && <NoParametersState />}
        </ScrollBody>
      </StackScreenFrame>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  timeReset: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
