import { checkInDraftSchema } from '@/domain/journal/check-in-draft';
import type { LocalDate } from '@/domain/local-date';
import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '@/store/device-value';
import type { AppThunk, RootState } from '@/store/store-types';

export const checkInDraft = defineDeviceValue({
  key: 'checkInDraft',
  scope: 'user',
  schema: checkInDraftSchema.nullable(),
  defaultValue: null,
});

export function selectHasCheckInDraft(state: RootState, localDate: LocalDate): boolean {
  return selectDeviceValue(state, checkInDraft)?.localDate === localDate;
}

/** The draft of a deleted check-in holds a copy of its text. A draft of another date is kept. */
export function discardCheckInDraft(localDate: LocalDate): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectHasCheckInDraft(getState(), localDate)) void dispatch(setDeviceValue(checkInDraft, null));
  };
}
