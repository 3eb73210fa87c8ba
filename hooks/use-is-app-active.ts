import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsConcealed } from './use-is-concealed';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Also false beneath the lock screen, where timers and refreshes must pause. */
export function useIsAppActive(): boolean {
  const isConcealed = useIsConcealed();
  return useSyncExternalStore(subscribeToAppState, isAppActive) && !isConcealed;
}
