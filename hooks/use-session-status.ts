import { selectSessionStatus, type SessionStatus } from '@/store/session/session.selectors';

import { useAppSelector } from './use-store';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}
