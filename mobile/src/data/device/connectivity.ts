import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@core/deviceServices';

export function createConnectivity(apiBaseUrl: string): Connectivity {
  // The default reachabilityUrl belongs to Google, and Android ignores the option unless
  // useNativeReachability is false. Only a 204 counts, so a Wi-Fi login page is offline.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Each flag is null while it is unknown. For an unknown isConnected, NetInfo sets
        // isInternetReachable to false without probing.
        listener(isConnected === null || (isConnected && isInternetReachable !== false));
      }),
  };
}
