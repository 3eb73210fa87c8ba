import { createContext, useContext } from 'react';

export const ConcealmentContext = createContext(false);

/** True in content that stays mounted beneath the lock screen. */
export function useIsConcealed(): boolean {
  return useContext(ConcealmentContext);
}
