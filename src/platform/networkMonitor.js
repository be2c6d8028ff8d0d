import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor = {
  /**
   * Calls the listener with the current state, then on each network change.
   * An unknown state counts as online, so that a sync is attempted.
   *
   * @param {(isOnline: boolean) => void} listener
   * @returns {() => void} Removes the listener.
   */
  subscribe(listener) {
    return NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    );
  },
};
