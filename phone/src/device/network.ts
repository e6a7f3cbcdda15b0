import { addNetworkStateListener, type NetworkState } from 'expo-network';
import type { Network } from './device';

export function createNetwork(serverUrl: string): Network {
  return {
    serverUrl,
    // Called as `network.fetch()`, the global function would get the wrong `this`.
    fetch: (input, init) => fetch(input, init),
    onConnected,
  };
}

function onConnected(listener: () => void): () => void {
  let previous: NetworkState = {};
  const subscription = addNetworkStateListener((state) => {
    const isNew = isNewConnection(previous, state);
    previous = state;
    if (isNew) listener();
  });
  return () => subscription.remove();
}

/**
 * A network with no internet counts, since a school's server may be on it. Android reports the
 * same connection again whenever its signal changes, and that does not count.
 */
function isNewConnection(previous: NetworkState, state: NetworkState): boolean {
  if (!state.isConnected) return false;
  const gainedInternet = state.isInternetReachable === true && !previous.isInternetReachable;
  return !previous.isConnected || previous.type !== state.type || gainedInternet;
}
