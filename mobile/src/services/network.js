import { addEventListener, configure } from '@react-native-community/netinfo';

/** @returns {import('./types').Network} */
export function createNetwork() {
  // The default reachability probe calls a Google host. Without it `isInternetReachable` is
  // always false on iOS, so only `isConnected` is read.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline;
      return addEventListener(({ isConnected }) => {
        // `isConnected` is null while unknown. Requests are attempted in that state.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
