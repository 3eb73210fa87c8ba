import { addLocalDays } from '@/domain/local-date';

import { useCheckIn } from './use-synced-records';
import { useToday } from './use-today';

/** Yesterday's answer applies until today's check-in exists, which is rare just after midnight. */
export function useIsExcusedFromPrayer(): boolean {
  const today = useToday();
  const todayCheckIn = useCheckIn(today);
  const yesterdayCheckIn = useCheckIn(addLocalDays(today, -1));
  return (todayCheckIn ?? yesterdayCheckIn)?.prayersExcused ?? false;
}
