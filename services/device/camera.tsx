import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { createPermission } from './createPermission';
import type { Camera, CameraPreviewProps } from './DeviceServices';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function CameraPreview({ isTorchOn, zoom, onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={zoom}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const camera: Camera = {
  permission: createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview: CameraPreview,
};
