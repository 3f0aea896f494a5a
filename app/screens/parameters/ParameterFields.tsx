import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSegmentField } from '@/app/forms/FormSegmentField';
import { getNumberKeyboard } from '@/app/forms/getNumberKeyboard';
import { AppText } from '@/components/AppText';
import { FieldRow } from '@/components/FieldRow';
import { FormTextField } from '@/components/FormTextField';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectField } from '@/components/SelectField';
import { spacing } from '@/components/theme';
import { toOptionalNumber } from '@/domain/parseDecimal';

import { BandPreview } from './BandPreview';
import { MAX_DECIMAL_COUNT, parseTargets, type ParameterFormValues } from './parameterForm';

const PARAMETER_TYPES: ParameterFormValues['parameterType'][] = [
  'other',
  'salinity',
  'ph',
  'temperature',
  'dissolved_oxygen',
  'total_ammonia',
  'nitrite',
  'nitrate',
  'alkalinity',
  'calcium',
  'magnesium',
];

const DECIMAL_OPTIONS = Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_, count) => ({
  value: String(count),
  label: String(count),
}));

export function ParameterFields({ isUnitFixed }: { isUnitFixed: boolean }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<ParameterFormValues>();
  const allowsNegative = (toOptionalNumber(values.validMin) ?? 0) < 0;

  function renderLimitField(name: 'targetLow' | 'targetHigh' | 'validMin' | 'validMax') {
    return (
      <FormTextField
        name={name}
        label={t(`parameters.fields.${name}`)}
        keyboardType={getNumberKeyboard(name === 'validMin' || allowsNegative)}
      />
    );
  }

  return (
    <>
      <FormTextField name="name" label={t('parameters.fields.name')} />
      <FormTextField
        name="unit"
        label={t('parameters.fields.unit')}
        helperText={t(isUnitFixed ? 'parameters.help.unitFixed' : 'parameters.help.unit')}
        icon={isUnitFixed ? 'lock-outline' : undefined}
        readOnly={isUnitFixed}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField
        label={t('parameters.fields.parameterType')}
        helperText={t('parameters.help.parameterType')}
        options={PARAMETER_TYPES.map((type) => ({
          value: type,
          label: t(`parameters.types.${type}`),
        }))}
        value={values.parameterType}
        onChange={(type) => void setFieldValue('parameterType', type)}
      />

      <SectionHeader
        style={styles.sectionHeader}
        title={t('parameters.sections.target')}
        trailingText={t('common.optional')}
      />
      <FieldRow>
        {renderLimitField('targetLow')}
        {renderLimitField('targetHigh')}
      </FieldRow>
      <FormTextField
        name="warningMargin"
        label={t('parameters.fields.warningMargin')}
        placeholder={t('parameters.automaticMargin')}
        helperText={t('parameters.help.warningMargin')}
        keyboardType="decimal-pad"
      />
      <BandPreview targets={parseTargets(values)} />

      <SectionHeader style={styles.sectionHeader} title={t('parameters.sections.input')} />
      <FieldRow>
        {renderLimitField('validMin')}
        {renderLimitField('validMax')}
      </FieldRow>
      <AppText variant="caption">{t('parameters.help.validRange')}</AppText>
      <FormSegmentField
        name="decimals"
        label={t('parameters.fields.decimals')}
        options={DECIMAL_OPTIONS}
      />

      <SectionHeader
        style={styles.sectionHeader}
        title={t('parameters.sections.advice')}
        trailingText={t('common.optional')}
      />
      <FormTextField name="adviceLow" label={t('parameters.fields.adviceLow')} multiline />
      <FormTextField
        name="adviceHigh"
        label={t('parameters.fields.adviceHigh')}
        helperText={t('parameters.help.advice')}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.md },
});
