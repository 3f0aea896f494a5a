import type { Permission, PermissionState } from '@/services/device/DeviceServices';

export type StubPermission = Permission & {
  state: PermissionState;
  /** The user's answer to the system prompt, which `granted` and `blocked` never show. */
  stateAfterRequest: PermissionState;
  requestCount: number;
  openSettingsCount: number;
};

export function createStubPermission(state: PermissionState): StubPermission {
  const permission: StubPermission = {
    state,
    stateAfterRequest: 'granted',
    requestCount: 0,
    openSettingsCount: 0,
    getState: async () => permission.state,
    async request() {
      permission.requestCount += 1;
      if (permission.state === 'undetermined' || permission.state === 'denied') {
        permission.state = permission.stateAfterRequest;
      }
      return permission.state;
    },
    async openSettings() {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}
