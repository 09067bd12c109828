import NetInfo from '@react-native-community/netinfo';

// Sync itself finds out whether the server is reachable, so NetInfo must not probe any URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device gains or loses a network. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
