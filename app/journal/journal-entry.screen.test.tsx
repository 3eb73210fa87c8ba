import { act, screen, waitFor } from '@testing-library/react-native';

import { addLocalDays, getLocalDate } from '@/domain/local-date';
import { selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { checkInDraft } from '@/store/journal/check-in-draft';
import { selectCheckIns } from '@/store/records/records.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { JournalEntryScreen } from './journal-entry.screen';

async function renderEntry(ageDays = 0) {
  const localDate = addLocalDays(getLocalDate(new Date(), 'UTC'), -ageDays);
  const records = { checkIns: [buildCheckIn(localDate, { journal: 'Private' })] };
  return {
    localDate,
    ...(await renderComponent(<JournalEntryScreen route={{ params: { localDate } }} />, { records })),
  };
}

it('gives every control a role and a label', async () => {
  await renderEntry();
  expectAccessibleControls();
});

it('opens today’s entry for editing', async () => {
  const { onNavigate } = await renderEntry();
  await pressButton('Edit check-in');
  expect(onNavigate).toHaveBeenCalledWith('CheckIn', undefined);
});

it('offers no editing after midnight', async () => {
  await renderEntry(1);
  expect(screen.queryByRole('button', { name: 'Edit check-in' })).toBeNull();
});

it('keeps the entry when deletion is cancelled', async () => {
  const { store } = await renderEntry();
  await pressButton('Delete entry');
  await pressButton('Cancel');
  expect(selectCheckIns(store.getState())).toHaveLength(1);
});

it('deletes the entry together with its draft', async () => {
  const { store, localDate, onGoBack } = await renderEntry();
  const values = { mood: 3, urge: 0, triggers: [], prayers: 5, journal: 'Private' };
  const draft = { localDate, editedAt: new Date().toISOString(), previousJournal: 'Private', values };
  await act(() => store.dispatch(setDeviceValue(checkInDraft, draft)));

  await pressButton('Delete entry');
  await pressButton('Delete');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(selectCheckIns(store.getState())).toEqual([]);
  expect(selectDeviceValue(store.getState(), checkInDraft)).toBeNull();
});
