import type { Sex } from '@/api/endpoints.generated';

import { useProfile } from './use-profile';

/** Selects gendered wording. The profile is null only while a screen unmounts after sign-out. */
export function useUserSex(): Sex {
  return useProfile()?.sex ?? 'man';
}
