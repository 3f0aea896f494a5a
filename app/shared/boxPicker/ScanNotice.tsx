import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { cameraColors, radius, spacing } from '@/components/theme';
import { toneIcons } from '@/components/toneIcons';
import { useAnnouncement } from '@/components/useAnnouncement';

export type Notice = {
  message: string;
  tone: 'success' | 'warning' | 'danger';
  /** Reverts the scan, and returns the notice that reports the result. */
  undo?(): Promise<Notice>;
};

type Props = { notice: Notice; onUndo(): void };

export function ScanNotice({ notice: { message, tone, undo }, onUndo }: Props) {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: cameraColors[tone] }]}>
      <AppIcon name={toneIcons[tone]} style={styles.foreground} />
      <AppText weight="semibold" style={[styles.foreground, styles.message]}>
        {message}
      </AppText>
      {undo && (
        <PressTarget onPress={onUndo} style={styles.action}>
          <AppText weight="bold" style={styles.foreground}>
            {t('common.undo')}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  foreground: { color: cameraColors.foreground },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
});
