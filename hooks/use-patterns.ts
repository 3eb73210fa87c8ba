import { useMemo } from 'react';

import { analyzePatterns, type Pattern, PATTERN_WINDOW_DAYS } from '@/domain/programme/patterns';
import { getRecentHistory, type HistoryInput } from '@/domain/programme/recent-history';
import { buildWeeklyReview, type WeeklyReview } from '@/domain/programme/weekly-review';

import { useStreaks } from './use-streaks';
import { useCheckIns, useLessonCompletions, useSosSessions } from './use-synced-records';
import { useTimeZone } from './use-time-zone';
import { useToday } from './use-today';

function useHistoryInput(): HistoryInput {
  const checkIns = useCheckIns('recent');
  const sosSessions = useSosSessions('recent');
  const streaks = useStreaks();
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(
    () => ({ checkIns, sosSessions, streaks, today, timeZone }),
    [checkIns, sosSessions, streaks, today, timeZone],
  );
}

export function usePatterns(): Pattern[] {
  const input = useHistoryInput();
  return useMemo(() => analyzePatterns(getRecentHistory(input, PATTERN_WINDOW_DAYS)), [input]);
}

export function useWeeklyReview(): WeeklyReview | null {
  const input = useHistoryInput();
  const lessonCompletions = useLessonCompletions();
  return useMemo(() => buildWeeklyReview(input, lessonCompletions), [input, lessonCompletions]);
}
