import { PermissionStatus, type PermissionResponse } from 'expo';
import { Linking } from 'react-native';

import type { Permission, PermissionState } from './DeviceServices';

type PermissionCall = () => Promise<PermissionResponse>;

function toPermissionState({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

export function createPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  return {
    getState: async () => toPermissionState(await getPermission()),
    request: async () => toPermissionState(await requestPermission()),
    openSettings: () => Linking.openSettings(),
  };
}
