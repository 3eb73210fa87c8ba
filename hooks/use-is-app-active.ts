import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/services/app-state';

import { useIsConcealed } from './use-is-concealed';

function isAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Also false beneath the lock screen, where timers and refreshes must pause. */
export function useIsAppActive(): boolean {
  const isConcealed = useIsConcealed();
  return useSyncExternalStore(subscribeToAppState, isAppActive) && !isConcealed;
}
