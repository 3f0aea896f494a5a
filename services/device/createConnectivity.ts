import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './DeviceServices';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a third-party host, and the server may be on the LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; attempting a request is then the only way to find out.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
