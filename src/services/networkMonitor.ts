import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Online means that our server answers; NetInfo would otherwise probe a Google address. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
