import { createServices, type Services } from '@/services/createServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { getApiUrl } from '@/services/device/getApiUrl';

export function createPlatformServices(): Services {
  return createServices({ device: createDeviceServices(), apiUrl: getApiUrl() });
}
