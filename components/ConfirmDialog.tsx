import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { DialogLayer } from './DialogLayer';
import { spacing } from './theme';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onConfirm: () => void; onCancel: () => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DialogLayer label={title} onRequestClose={onCancel}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          {!!message && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.buttons}>
            <ButtonRow>
              <ActionButton
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              <ActionButton
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: 20,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  buttons: { marginTop: spacing.md },
}));
