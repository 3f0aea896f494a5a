import Slider from '@react-native-community/slider';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { PressTarget } from '@/components/PressTarget';
import {
  cameraColors,
  centeredContentStyle,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_PADDING,
  spacing,
} from '@/components/theme';
import { useServices } from '@/context/ServicesProvider';

/** The upper half of the camera's zoom range is too narrow to aim by hand. */
const MAX_ZOOM = 0.5;

type Props = {
  onScan(payload: string): void;
  onError(): void;
  onTypeCode(): void;
  /** Shown above the controls. */
  children: ReactNode;
};

/** The camera image with its frame, torch and zoom. The camera stops while the screen is covered. */
export function CameraPanel({ onScan, onError, onTypeCode, children }: Props) {
  const { t } = useTranslation();
  const { Preview } = useServices().device.camera;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);

  // A camera may keep the handler that it started with, which would record in an earlier mode.
  const latestOnScan = useRef(onScan);
  useLayoutEffect(() => {
    latestOnScan.current = onScan;
  });

  return (
    <View style={styles.panel}>
      {isFocused && (
        <Preview
          isTorchOn={isTorchOn}
          zoom={zoom}
          onScan={(payload) => latestOnScan.current(payload)}
          onError={onError}
        />
      )}
      <View style={styles.frameArea}>
        <View style={styles.frame} />
      </View>
      <View style={[styles.overlay, centeredContentStyle]}>
        {children}
        <View style={styles.controls}>
          <CameraButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <Slider
            // The slider is a native view, which ignores `aria-label`.
            accessibilityLabel={t('scanner.zoom')}
            aria-valuenow={zoom}
            maximumValue={MAX_ZOOM}
            onValueChange={setZoom}
            minimumTrackTintColor={cameraColors.accent}
            maximumTrackTintColor={cameraColors.track}
            thumbTintColor={cameraColors.foreground}
            style={styles.slider}
          />
          <CameraButton icon="keyboard" label={t('scanner.typeCode')} onPress={onTypeCode} />
        </View>
      </View>
    </View>
  );
}

function CameraButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  return (
    <PressTarget aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} style={styles.buttonIcon} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: cameraColors.background },
  frameArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 120,
    pointerEvents: 'none',
  },
  frame: {
    width: 230,
    height: 230,
    maxHeight: '90%',
    borderRadius: 18,
    borderWidth: 3,
    borderColor: cameraColors.foreground,
  },
  overlay: { position: 'absolute', bottom: 0, gap: spacing.lg, padding: SCREEN_PADDING },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  button: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: cameraColors.control,
  },
  buttonIcon: { color: cameraColors.foreground },
});
