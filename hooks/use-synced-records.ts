import { useEffect } from 'react';

import { loadHistory, selectHistoryStatus } from '@/store/records/load-history';
import type {
  Bookmark,
  CheckIn,
  LessonCompletion,
  Plan,
  ReminderSetting,
  SosSession,
  ToolSession,
} from '@/store/records/record-types';
import {
  selectBookmarks,
  selectCheckIn,
  selectCheckIns,
  selectLessonCompletions,
  selectPlans,
  selectReminderSettings,
  selectSosSessions,
  selectToolSessions,
} from '@/store/records/records.selectors';

import { useAppDispatch, useAppSelector } from './use-store';

/** `all` starts reading older months from storage. `recent` reads nothing and covers at least eight weeks. */
type HistoryRange = 'all' | 'recent';

function useHistoryLoading(range: HistoryRange): void {
  const dispatch = useAppDispatch();
  const shouldLoad = useAppSelector((state) => range === 'all' && selectHistoryStatus(state) === 'partial');
  useEffect(() => {
    if (shouldLoad) void dispatch(loadHistory());
  }, [dispatch, shouldLoad]);
}

/** Also true after a read error, which `SyncNotice` reports, so that screens show the months that they have. */
export function useIsHistoryLoaded(): boolean {
  useHistoryLoading('all');
  return useAppSelector((state) => ['loaded', 'error'].includes(selectHistoryStatus(state)));
}

export function useCheckIns(range: HistoryRange = 'all'): CheckIn[] {
  useHistoryLoading(range);
  return useAppSelector(selectCheckIns);
}

export function useCheckIn(localDate: string, range: HistoryRange = 'recent'): CheckIn | null {
  useHistoryLoading(range);
  return useAppSelector((state) => selectCheckIn(state, localDate));
}

export function useSosSessions(range: HistoryRange = 'all'): SosSession[] {
  useHistoryLoading(range);
  return useAppSelector(selectSosSessions);
}

export function useToolSessions(range: HistoryRange = 'all'): ToolSession[] {
  useHistoryLoading(range);
  return useAppSelector(selectToolSessions);
}

export function useReminderSettings(): ReminderSetting[] {
  return useAppSelector(selectReminderSettings);
}

export function useBookmarks(): Bookmark[] {
  return useAppSelector(selectBookmarks);
}

export function usePlans(): Plan[] {
  return useAppSelector(selectPlans);
}

export function useLessonCompletions(): LessonCompletion[] {
  return useAppSelector(selectLessonCompletions);
}
