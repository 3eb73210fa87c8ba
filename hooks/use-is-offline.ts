import { selectIsOffline } from '@/store/connection.slice';

import { useAppSelector } from './use-store';

/** True without a network, and from a failed or timed-out request until the API answers again. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
