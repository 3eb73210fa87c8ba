import { listRelapses } from '@/domain/streak-history';

import { enqueueWrites } from '../outbox/enqueue-write';
import type { Write } from '../outbox/operation';
import { readRemainingHistory } from '../records/load-history';
import { selectAccount, selectProfile } from '../records/profile.selectors';
import { writeRecords } from '../records/records-storage';
import {
  selectBookmarks,
  selectCheckIns,
  selectLessonCompletions,
  selectPlans,
  selectReminderSettings,
  selectSosSessions,
  selectToolSessions,
} from '../records/records.selectors';
import { changesPulled } from '../records/records.slice';
import { selectStreaks } from '../records/streaks.selectors';
import { runUserStorageTask } from '../session/run-user-storage-task';
import type { AppThunk, RootState } from '../store-types';

function listWritesForAllRecords(state: RootState): Write[] {
  const profile = selectProfile(state);
  const streaks = selectStreaks(state);
  if (profile === null) return [];
  return [
    { type: 'updateProfile', changes: profile },
    ...streaks.slice(0, 1).map(({ startAt }): Write => ({ type: 'correctStreakStart', startAt })),
    ...listRelapses(streaks).map((relapse): Write => ({ type: 'putRelapse', relapse })),
    ...selectCheckIns(state).map((checkIn): Write => ({
      type: 'putCheckIn',
      checkIn,
      previousJournal: checkIn.journal,
    })),
    ...selectSosSessions(state).map((session): Write => ({ type: 'putSosSession', session })),
    ...selectToolSessions(state).map((session): Write => ({ type: 'putToolSession', session })),
    ...selectReminderSettings(state).map((setting): Write => ({ type: 'putReminderSetting', setting })),
    ...selectBookmarks(state).map(({ sourceId }): Write => ({ type: 'putBookmark', sourceId })),
    ...selectPlans(state).map((plan): Write => ({ type: 'putPlan', plan })),
    ...selectLessonCompletions(state).map((completion): Write => ({
      type: 'putLessonCompletion',
      completion,
    })),
  ];
}

/** After a backup restore, the device may hold the only copy of a record: queue them all and reset the revision. */
export function reuploadRecords(syncEpoch: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await dispatch(readRemainingHistory());
    await dispatch(enqueueWrites(listWritesForAllRecords(getState())));
    await dispatch(
      runUserStorageTask(async (userId) => {
        const checkpoint = { account: selectAccount(getState()), revision: 0, syncEpoch };
        await writeRecords(storage, userId, { checkpoint, partitions: {} });
        dispatch(changesPulled({ checkpoint, partitions: {}, confirmedOperationIds: [] }));
      }),
    );
  };
}
