import NetInfo from "@react-native-community/netinfo";

export interface NetworkAdapter {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetwork: NetworkAdapter = {
  subscribe(listener) {
    // NetInfo's reachability probe would call a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
