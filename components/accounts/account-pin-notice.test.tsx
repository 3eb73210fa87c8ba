import { screen, waitFor } from '@testing-library/react-native';

import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { createStoreWithLock } from '@/testing/app-lock';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { AccountPinNotice } from './account-pin-notice';

const profile = { hasEmail: true, hasPin: true };

it('deletes a PIN that this phone does not use', async () => {
  const { store } = await renderComponent(<AccountPinNotice />, { profile });

  await pressButton('Stop asking for it');

  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
  expect(selectUnconfirmedWrites(store.getState())).toEqual([{ type: 'deletePin' }]);
});

it('offers no deletion while this phone has the lock on', async () => {
  const { services } = await createStoreWithLock({ profile });

  await renderComponent(<AccountPinNotice />, { services, profile: null });

  expect(screen.queryByRole('button')).toBeNull();
});
