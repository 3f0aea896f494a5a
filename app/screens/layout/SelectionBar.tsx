import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { ActivitySheet } from '@/app/shared/crabForms/ActivitySheet';
import { StatusSheet } from '@/app/shared/crabForms/StatusSheet';
import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import {
  centeredContentStyle,
  MAX_HEADER_FONT_SCALE,
  radius,
  SCREEN_PADDING,
  spacing,
} from '@/components/theme';
import { useFooterMeasurement } from '@/components/ToastClearanceProvider';
import { useIsOwner } from '@/context/FarmProvider';
import type { ActivityType, Box } from '@/types/api';

/** One weight for several crabs would be false, so weighing is not offered. */
const SHARED_ACTIVITY_TYPES = ['feeding', 'moult_check', 'note'] as const;

type Props = { boxes: Box[]; onFinish(): void };

/** The footer that applies one status or activity to the selected boxes. */
export function SelectionBar({ boxes, onFinish }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const measureFooter = useFooterMeasurement();
  const [openSheet, setOpenSheet] = useState<'status' | ActivityType>();
  const sheetProps = { boxes, onClose: () => setOpenSheet(undefined), onSaved: onFinish };

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onFinish();
        return true;
      });
      return () => subscription.remove();
    }, [onFinish]),
  );

  function renderAction(label: string, icon: IconName, onPress: () => void) {
    return (
      <PressTarget key={icon} disabled={boxes.length === 0} onPress={onPress} style={styles.action}>
        <AppIcon name={icon} color="primary" />
        <AppText
          variant="small"
          weight="semibold"
          color="heading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {label}
        </AppText>
      </PressTarget>
    );
  }

  return (
    <View onLayout={measureFooter} style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="heading" aria-live="polite" style={styles.count}>
            {boxes.length === 0
              ? t('layout.selection.prompt')
              : t('layout.selection.count', { count: boxes.length })}
          </AppText>
          <ActionButton variant="link" label={t('common.cancel')} onPress={onFinish} />
        </View>
        <View style={styles.actions}>
          {renderAction(t('layout.selection.status'), 'swap-horizontal', () =>
            setOpenSheet('status'),
          )}
          {SHARED_ACTIVITY_TYPES.map((type) =>
            renderAction(t(`box.actions.${type}`), ACTIVITY_ICONS[type], () => setOpenSheet(type)),
          )}
          {isOwner &&
            renderAction(t('layout.selection.labels'), 'qrcode', () =>
              navigation.navigate('Labels', { boxIds: boxes.map((box) => box.id) }),
            )}
        </View>
      </View>
      <StatusSheet {...sheetProps} isOpen={openSheet === 'status'} />
      <ActivitySheet {...sheetProps} type={openSheet === 'status' ? undefined : openSheet} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  content: {
    ...centeredContentStyle,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
}));
