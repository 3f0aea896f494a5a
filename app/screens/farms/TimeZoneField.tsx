import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { FieldFrame, useFieldBoxStyles } from '@/components/FieldFrame';
import { PressTarget } from '@/components/PressTarget';
import { spacing } from '@/components/theme';
import { describeTimeZone } from '@/domain/timeZones';

import { TimeZoneSheet } from './TimeZoneSheet';

/** Bound to the field `timezone` of the enclosing Formik form. */
export function TimeZoneField() {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const [{ value }, meta, { setValue }] = useField<string>('timezone');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('farms.timeZone');
  const text = value ? describeTimeZone(value) : t('common.choose');
  const error = meta.touched ? meta.error : undefined;

  function chooseZone(name: string) {
    void setValue(name);
    setIsOpen(false);
  }

  return (
    <>
      <FieldFrame label={label} helperText={t('farms.timeZoneHelp')} error={error}>
        <PressTarget
          aria-label={`${label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={[boxStyles.box, boxStyles.row, !!error && boxStyles.invalid]}
        >
          <AppIcon name="earth" size={20} />
          <AppText variant="bodyLarge" color={value ? 'text' : 'textSecondary'} style={styles.text}>
            {text}
          </AppText>
          <AppIcon name="chevron-down" />
        </PressTarget>
      </FieldFrame>
      {isOpen && (
        <TimeZoneSheet value={value} onChoose={chooseZone} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
