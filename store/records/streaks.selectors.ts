import { createSelector } from '@reduxjs/toolkit';

import { grantDueAwards } from '@/domain/milestones';
import {
  applyRelapse,
  applyRelapseDeletion,
  applyStreakStart,
  sortStreaks,
  type StreakHistory,
} from '@/domain/streak-history';
import { findOpenStreak, type Streak } from '@/domain/streaks';

import { createListSelector } from '../create-list-selector';
import type { Operation, Write } from '../outbox/operation';
import { selectUnconfirmedOperations } from '../outbox/outbox.selectors';
import type { RootState } from '../store-types';
import { createStoredRecordsSelector } from './stored-records.selectors';

const STREAK_WRITE_TYPES: readonly Write['type'][] = ['putRelapse', 'deleteRelapse', 'correctStreakStart'];

function applyOperation(history: StreakHistory, { write, createdAt }: Operation): StreakHistory {
  switch (write.type) {
    case 'putRelapse': {
      // Awards that were on screen when the relapse was logged stay, even when it is backdated.
      const awards = grantDueAwards(history.streaks, history.awards, new Date(createdAt));
      return applyRelapse({ ...history, awards }, write.relapse);
    }
    case 'deleteRelapse':
      return applyRelapseDeletion(history, write.id);
    case 'correctStreakStart':
      return applyStreakStart(history, write.startAt);
    default:
      return history;
  }
}

const selectStreakOperations = createListSelector([selectUnconfirmedOperations], (operations) =>
  operations.filter(({ write }) => STREAK_WRITE_TYPES.includes(write.type)),
);

export const selectStreakHistory = createSelector(
  [createStoredRecordsSelector('streaks'), createStoredRecordsSelector('awards'), selectStreakOperations],
  (streaks, awards, operations): StreakHistory =>
    operations.reduce(applyOperation, { streaks: sortStreaks(streaks), awards }),
);

export function selectStreaks(state: RootState): Streak[] {
  return selectStreakHistory(state).streaks;
}

export function selectCurrentStreak(state: RootState): Streak | null {
  return findOpenStreak(selectStreaks(state)) ?? null;
}
