import { useEffect, useState } from 'react';

import { subscribeToClock } from '@/services/clock';

/** Re-renders the caller once a minute. Prefer `useClockSelector` for a value that changes less often. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date())), []);
  return now;
}
