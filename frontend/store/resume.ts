import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the foreground or the network comes back. */
export function watchResume(onResume: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && onResume()),
    addNetworkStateListener(({ isConnected }) => isConnected && onResume()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
