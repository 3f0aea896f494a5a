import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { spacing } from '@/components/theme';

type Props = Pick<
  ComponentProps<typeof ActionButton>,
  'label' | 'icon' | 'variant' | 'disabled'
> & {
  /** The result of `useForm`. */
  form: { formik: { isSubmitting: boolean }; formError?: string; submit(): void };
};

/** A form's button, below the error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: Props) {
  return (
    <View style={styles.column}>
      {!!form.formError && <InlineNotice tone="danger" message={form.formError} />}
      <ActionButton {...buttonProps} isLoading={form.formik.isSubmitting} onPress={form.submit} />
    </View>
  );
}

/** A `SubmitButton` as the screen's footer, where its error cannot be scrolled out of view. */
export function SubmitBar(props: Props) {
  return (
    <ActionBar>
      <SubmitButton {...props} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
