import { selectProfile } from '@/store/records/profile.selectors';
import type { Profile } from '@/store/records/record-types';

import { useAppSelector } from './use-store';

/** Null while signed out and before onboarding. */
export function useProfile(): Profile | null {
  return useAppSelector(selectProfile);
}
