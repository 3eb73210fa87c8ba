import { AppState } from 'react-native';

/** Calls `listener` at each transition to or from the foreground. Returns the unsubscribe function. */
export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
