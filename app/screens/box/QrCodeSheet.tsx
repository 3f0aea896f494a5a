import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { qrColors, radius } from '@/components/theme';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { buildBoxPayload } from '@/domain/layout/boxPayload';
import type { Box } from '@/types/api';

const CODE_SIZE = 208;
/** More than the four modules that a scanner needs: a box's code is at least 33 modules wide. */
const QUIET_ZONE_SIZE = 28;

type Props = { box: Box; isOpen: boolean; onPrintLabel(): void; onClose(): void };

export function QrCodeSheet({ box, isOpen, onPrintLabel, onClose }: Props) {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const isOwner = useIsOwner();

  return (
    <ActionSheet isOpen={isOpen} onClose={onClose} title={box.code} subtitle={t('box.qrCode.hint')}>
      <View
        accessible
        role="img"
        aria-label={t('box.qrCode.imageLabel', { code: box.code })}
        style={styles.quietZone}
      >
        <QRCode
          value={buildBoxPayload(farm.id, box.qrToken)}
          size={CODE_SIZE}
          color={qrColors.foreground}
          backgroundColor={qrColors.background}
        />
      </View>
      {isOwner && (
        <ActionButton
          variant="tinted"
          icon="printer-outline"
          label={t('box.qrCode.printLabel')}
          onPress={onPrintLabel}
        />
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: QUIET_ZONE_SIZE,
    borderRadius: radius.card,
    backgroundColor: qrColors.background,
  },
});
