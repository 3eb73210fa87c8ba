import { act, screen } from '@testing-library/react-native';

import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { pressButton } from '@/testing/press-button';
import { buildPlan } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { SignOutRow } from './sign-out-row';

it('first offers an anonymous member a way to keep the account', async () => {
  const { onNavigate } = await renderComponent(<SignOutRow />);

  await pressButton('Sign out');
  await pressButton('Keep my journey safe first');

  expect(onNavigate).toHaveBeenCalledWith('AccountSafety', undefined);
});

it('warns about changes that could not be sent', async () => {
  const { store } = await renderComponent(<SignOutRow />, { profile: { hasEmail: true } });
  await act(() => store.dispatch(enqueueWrite({ type: 'putPlan', plan: buildPlan() })));

  await pressButton('Sign out');

  expect(await screen.findByText('1 change hasn’t reached your account and will be lost.')).toBeOnTheScreen();
});
