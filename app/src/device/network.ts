import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { Network } from '#app/services/network.ts';

export function watchNetwork(): Network {
  // Unknown counts as connected: a call that fails says more than a screen that refuses to try.
  const connected = createStore(() => true);
  const update = ({ isConnected }: NetworkState) => connected.setState(isConnected !== false);
  const check = () => void getNetworkStateAsync().then(update);

  check();
  addNetworkStateListener(update);
  AppState.addEventListener('change', check);

  return { isConnected: connected.getState, subscribe: connected.subscribe };
}
