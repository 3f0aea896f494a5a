import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import { camera } from '@/services/device/camera';
import type { Camera } from '@/services/device/DeviceServices';

export function createCamera(): Camera {
  // Without this, expo-camera downloads its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });
  return camera;
}
