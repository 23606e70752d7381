import NetInfo from '@react-native-community/netinfo';

/** Call it once: `configure` drops NetInfo's listeners. */
export function createNetwork() {
  // On iOS the reachability probe would contact a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. Returns an unsubscribe function. */
    subscribe(listener) {
      // `isConnected` is null while unknown. `isInternetReachable` is always false without the probe.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
