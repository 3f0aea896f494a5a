import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { spacing } from '@/components/theme';

type Props = { label: string; error?: string; onPress: () => void };

/** The footer of a long form. It reports a refused save, as the field may be scrolled away. */
export function SaveBar({ label, error, onPress }: Props) {
  const { t } = useTranslation();
  const { submitCount, isValid, isSubmitting } = useFormikContext();
  const message = submitCount > 0 && !isValid ? t('water.checkFields') : error;

  return (
    <ActionBar>
      <View style={styles.column}>
        {!!message && <InlineNotice tone="danger" message={message} />}
        <ActionButton label={label} isLoading={isSubmitting} onPress={onPress} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
