import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormDateField } from '@/app/forms/FormDateField';
import { FormSegmentField } from '@/app/forms/FormSegmentField';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { SymptomChips } from '@/app/shared/crabForms/SymptomChips';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { UnavailableScreen } from '@/app/shell/UnavailableScreen';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useFormatter } from '@/context/useFormatter';
import { SEVERITIES } from '@/domain/history/issues';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { buildIssueDrafts, buildIssueSchema, INITIAL_ISSUE_VALUES } from './issueForms';
import { TreatmentFields } from './TreatmentFields';

export function IssueFormScreen({ route }: ScreenProps<'IssueForm'>) {
  const { t } = useTranslation();
  // The issue stays with the crab that the form was opened for, even if it leaves the box.
  const [box] = useState(useFarm().boxesById.get(route.params.boxId));

  if (box?.crab) return <IssueForm box={box} crabId={box.crab.id} />;
  return (
    <UnavailableScreen
      screenTitle={t('issues.form.title')}
      title={t('issues.form.noCrabTitle')}
      text={t('issues.form.noCrabText')}
    />
  );
}

type IssueFormProps = { box: Box; crabId: string };

function IssueForm({ box: { id: boxId, code }, crabId }: IssueFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatter();
  const saveItems = useSaveItems();
  const [issueId] = useState(useServices().device.createUuid);
  const hasCrabLeft = useFarm().boxesById.get(boxId)?.crab?.id !== crabId;

  const { formik, formError, submit } = useForm({
    initialValues: INITIAL_ISSUE_VALUES,
    schema: buildIssueSchema(getToday),
    confirmsDiscard: true,
    async onSubmit(values) {
      const drafts = buildIssueDrafts(values, { issueId, boxId, crabId, today: getToday() });
      if (await saveItems(drafts, t('issues.form.saved', { code }))) navigation.goBack();
    },
  });

  return (
    <StackScreenFrame
      title={t('issues.form.title')}
      subtitle={t('box.record.subtitle', { code })}
      footer={<SubmitBar label={t('issues.form.submit')} form={{ formik, formError, submit }} />}
    >
      <ScrollBody>
        <FormikProvider value={formik}>
          {hasCrabLeft && (
            <InlineNotice tone="warning" message={t('issues.form.crabLeft', { code })} />
          )}
          <FormTextField
            name="symptom"
            label={t('issues.fields.symptom')}
            placeholder={t('issues.fields.symptomPlaceholder')}
          />
          <SymptomChips name="symptom" isWrapped />
          <FormTextField
            name="title"
            label={t('issues.fields.title')}
            placeholder={formik.values.symptom.trim() || t('issues.fields.titlePlaceholder')}
          />
          <FormSegmentField
            name="severity"
            label={t('issues.fields.severity')}
            options={SEVERITIES.map((value) => ({ value, label: t(`issues.severities.${value}`) }))}
          />
          <FormDateField name="startedAt" label={t('issues.fields.startedAt')} />
          <SectionHeader
            title={t('issues.form.firstTreatment')}
            trailingText={t('common.optional')}
            style={styles.section}
          />
          <TreatmentFields />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
