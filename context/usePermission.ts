import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionState } from '@/services/device/DeviceServices';

import { useServices } from './ServicesProvider';

/** Follows a permission, including changes made in the system settings. */
export function usePermission(permission: Permission) {
  const { lifecycle } = useServices().device;
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const loadState = () => void permission.getState().then(setState);
    loadState();
    return lifecycle.subscribeToForeground(loadState);
  }, [permission, lifecycle]);

  /** Shows the system's prompt, or its settings once the prompt is no longer available. */
  const request = useCallback(async () => {
    if (state === 'blocked') await permission.openSettings();
    else setState(await permission.request());
  }, [permission, state]);

  return { state, request };
}
