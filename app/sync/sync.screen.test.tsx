import { act, screen } from '@testing-library/react-native';

import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { synchronize } from '@/store/sync/synchronize';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse } from '@/testing/fake-api';
import { createFakeSyncServer } from '@/testing/fake-sync-server';
import { pressButton } from '@/testing/press-button';
import { buildCheckIn } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { SyncScreen } from './sync.screen';

async function renderRejectedCheckIn() {
  const { store, api } = await renderComponent(<SyncScreen />, { handlers: createFakeSyncServer().handlers });
  const checkIn = buildCheckIn('2027-01-05', { journal: 'A hard evening' });
  api.on('PUT *', () => new FakeErrorResponse(409, 'check_in_deleted'));
  await act(() => store.dispatch(enqueueWrite({ type: 'putCheckIn', checkIn, previousJournal: null })));
  await act(() => store.dispatch(synchronize()));
}

it('shows the text of a rejected write with the reason', async () => {
  await renderRejectedCheckIn();

  expect(screen.getByText('A hard evening')).toBeOnTheScreen();
  expect(screen.getByText('That check-in was deleted on another device.')).toBeOnTheScreen();
});

it('discards a rejected write after a confirmation', async () => {
  await renderRejectedCheckIn();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('gives every control a role and a label', async () => {
  await renderRejectedCheckIn();

  expectAccessibleControls();
});
