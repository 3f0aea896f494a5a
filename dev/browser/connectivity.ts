import type { Connectivity } from '@/services/device/DeviceServices';

/** In Chromium, NetInfo listens to `navigator.connection` and misses these two events. */
export const connectivity: Connectivity = {
  subscribe(listener) {
    const emitState = () => listener(navigator.onLine);
    window.addEventListener('online', emitState);
    window.addEventListener('offline', emitState);
    emitState();
    return () => {
      window.removeEventListener('online', emitState);
      window.removeEventListener('offline', emitState);
    };
  },
};
