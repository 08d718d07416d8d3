import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/network';

/**
 * Turns off the reachability request that NetInfo sends to Google on iOS. Call it once, before any
 * other use of NetInfo: each call resets the options that it omits.
 */
export function configureNetInfo(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function createConnectivity(): Connectivity {
  return {
    // `fetch` returns a cached state, which can predate a change made while the app was suspended.
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  };
}
