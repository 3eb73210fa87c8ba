import { addLocalDays, type LocalDate } from '@/domain/local-date';
import { findPauseReason } from '@/domain/reminder-pause';
import { extendedPauseDate } from '@/store/prayer/extended-pause-date';

import { useDeviceValue } from './use-device-value';
import { useCheckIns } from './use-synced-records';

interface ReminderPause {
  reason: ReturnType<typeof findPauseReason>;
  includesNextDate: boolean;
  /** False also ends an extension to `localDate` itself. */
  setIncludesNextDate: (isIncluded: boolean) => Promise<boolean>;
}

export function useReminderPause(localDate: LocalDate): ReminderPause {
  const checkIns = useCheckIns('recent');
  const [pauseDate, setPauseDate] = useDeviceValue(extendedPauseDate);
  const nextDate = addLocalDays(localDate, 1);
  return {
    reason: findPauseReason({ checkIns, extendedPauseDate: pauseDate }, localDate),
    includesNextDate: pauseDate === nextDate,
    setIncludesNextDate: (isIncluded) => setPauseDate(isIncluded ? nextDate : null),
  };
}
