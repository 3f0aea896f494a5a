import { randomUUID } from 'expo-crypto';
import { Dimensions } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { createServices, type Services } from '@/services/createServices';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { lifecycle } from '@/services/device/lifecycle';
import { localization } from '@/services/device/localization';
import { openDatabase } from '@/services/device/openDatabase';
import { resolveApiUrl } from '@/services/device/resolveApiUrl';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { connectivity } from './browser/connectivity';
import { createCamera } from './browser/createCamera';
import { createNotifications } from './browser/createNotifications';
import { preserveCoveredScreenLayout } from './browser/preserveCoveredScreenLayout';
import { printer } from './browser/printer';
import { sharing } from './browser/sharing';
import { tokenStore } from './browser/tokenStore';

declare global {
  interface Window {
    /** Set once the app has started, for the browser console and the end-to-end tests. */
    brackishServices?: Services;
    /** Lets the benchmark and the screenshots open any screen of the open farm. */
    brackishNavigation?: typeof navigationRef;
    /** Lets the screenshots simulate a phone's font scale. */
    brackishDimensions?: Dimensions;
  }
}

export function createPlatformServices(): Services {
  preserveCoveredScreenLayout();
  const device: DeviceServices = {
    openDatabase,
    createUuid: randomUUID,
    tokenStore,
    connectivity,
    lifecycle,
    haptics: { signalSuccess: () => undefined, signalError: () => undefined },
    camera: createCamera(),
    printer,
    sharing,
    notifications: createNotifications(),
    localization,
    DateTimePicker: BrowserDateTimePicker,
  };
  const apiUrl = resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    bundlerAddress: location.host,
    // The end-to-end tests serve the page and the API from one port.
    developmentPort: process.env.EXPO_PUBLIC_API_PORT ?? location.port,
  });
  const services = createServices({ device, apiUrl });
  return {
    ...services,
    async start() {
      await services.start();
      window.brackishServices = services;
      window.brackishNavigation = navigationRef;
      window.brackishDimensions = Dimensions;
    },
  };
}
