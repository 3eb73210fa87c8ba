import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls a Google host; the app contacts only its own API.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that requests are still attempted.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
