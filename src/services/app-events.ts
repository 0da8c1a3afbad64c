import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `listener` when the app or the network returns, which is when a retry can succeed. */
export function addResumeListener(listener: () => void): () => void {
  const removeForegroundListener = addForegroundListener(listener);
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => {
    removeForegroundListener();
    subscription.remove();
  };
}
