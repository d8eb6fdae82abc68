import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../services/network';

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a third party's server to test reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which must not block sign-in.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
