import { createDeviceServices } from '@/services/device/createDeviceServices';
import { getApiUrl } from '@/services/device/getApiUrl';

export function createEnvironment() {
  return { device: createDeviceServices(), apiUrl: getApiUrl() };
}
