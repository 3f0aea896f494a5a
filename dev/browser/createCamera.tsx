import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { useState } from 'react';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import { camera } from '@/services/device/camera';
import type { Camera, CameraPreviewProps, Permission } from '@/services/device/DeviceServices';

import { LabelPicker } from './LabelPicker';

declare global {
  interface Window {
    hasCameraFeed?: boolean;
  }
}

async function hasVideoInput(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.kind === 'videoinput');
}

/** A computer without a camera counts as granted, so that the scanner shows the label picker. */
const permission: Permission = {
  getState: async () => ((await hasVideoInput()) ? camera.permission.getState() : 'granted'),
  request: async () => ((await hasVideoInput()) ? camera.permission.request() : 'granted'),
  openSettings: async () => window.alert("Allow the camera in the browser's site settings."),
};

function PreviewWithLabelPicker(props: CameraPreviewProps) {
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  return (
    <>
      {!hasCameraFailed && <camera.Preview {...props} onError={() => setHasCameraFailed(true)} />}
      <LabelPicker onScan={props.onScan} />
    </>
  );
}

export function createCamera(): Camera {
  // Without this, expo-camera downloads its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });

  // The end-to-end tests show real QR images to the camera, and their screenshots need no picker.
  return { permission, Preview: window.hasCameraFeed ? camera.Preview : PreviewWithLabelPicker };
}
