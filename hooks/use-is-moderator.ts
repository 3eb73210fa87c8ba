import { selectProfile } from '@/store/records/profile.selectors';

import { useAppSelector } from './use-store';

export function useIsModerator(): boolean {
  return useAppSelector((state) => selectProfile(state)?.role === 'moderator');
}
