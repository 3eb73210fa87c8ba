import type { Madhhab } from '@/domain/source';

import { useProfile } from './use-profile';

/** Selects sources. It has a default, because SOS also runs without a profile. */
export function useMadhhab(): Madhhab {
  return useProfile()?.madhhab ?? 'sunni';
}
