import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { createConnectivity } from './createConnectivity';
import { createNotifications } from './createNotifications';
import type { DeviceServices } from './DeviceServices';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { openDatabase } from './openDatabase';
import { printer } from './printer';
import { deleteExportFiles } from './shareFile';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

export function createDeviceServices(): DeviceServices {
  deleteExportFiles();
  return {
    openDatabase,
    createUuid: randomUUID,
    tokenStore,
    connectivity: createConnectivity(),
    lifecycle,
    haptics,
    camera,
    printer,
    sharing,
    notifications: createNotifications(),
    localization,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
