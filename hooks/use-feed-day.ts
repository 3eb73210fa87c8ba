import { computeStreakDays, findOpenStreak } from '@/domain/streaks';
import { createStoredRecordsSelector } from '@/store/records/stored-records.selectors';

import { useClockSelector } from './use-clock-selector';
import { useAppSelector } from './use-store';

const selectStoredStreaks = createStoredRecordsSelector('streaks');

/** The streak day that the server centres the feed on. A relapse that is still in the outbox does not count. */
export function useFeedDay(): number {
  const startAt = useAppSelector((state) => findOpenStreak(selectStoredStreaks(state))?.startAt);
  return useClockSelector((now) => (startAt === undefined ? 0 : computeStreakDays(new Date(startAt), now)));
}
