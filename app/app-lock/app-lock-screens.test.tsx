import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { selectAppLock } from '@/store/app-lock/app-lock.slice';
import { createStoreWithLock, enterPin, PIN, RECOVERY_CODE, WRONG_PIN } from '@/testing/app-lock';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse } from '@/testing/fake-api';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { AppLockOptionsScreen } from './app-lock-options.screen';
import { AppLockRemovalScreen } from './app-lock-removal.screen';
import { AppLockSetupScreen } from './app-lock-setup.screen';

async function renderWithLock(element: ReactElement) {
  return renderComponent(element, { services: (await createStoreWithLock()).services, profile: null });
}

async function completeSetup(checkResponse: FakeErrorResponse | null) {
  const context = await renderComponent(<AppLockSetupScreen />, {
    profile: { hasRecoveryCode: true },
    handlers: { 'POST /me/recovery-code/check': () => checkResponse },
  });
  await enterPin(PIN);
  await enterPin(PIN);
  await fireEventAsync.changeText(await screen.findByLabelText('Recovery code'), RECOVERY_CODE);
  await pressButton('Continue');
  return context;
}

it('turns the lock on once the recovery code is confirmed', async () => {
  const { store } = await completeSetup(null);

  await screen.findByText('App lock is on.');

  expect(selectAppLock(store.getState())).toMatchObject({ timeoutMinutes: 1, usesBiometrics: false });
});

it('leaves the lock off when the recovery code is wrong', async () => {
  const { store } = await completeSetup(new FakeErrorResponse(422, 'invalid_recovery_code'));

  await screen.findByText(/We don’t recognise that recovery code/);

  expect(selectAppLock(store.getState())).toBeNull();
});

it('starts again when the repeated PIN differs', async () => {
  await renderComponent(<AppLockSetupScreen />);

  await enterPin(PIN);
  await enterPin(WRONG_PIN);

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t match/);
});

it('changes the options only after the PIN', async () => {
  const { store } = await renderWithLock(<AppLockOptionsScreen />);
  expect(screen.queryByRole('radio')).toBeNull();
  await enterPin(PIN);

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Immediately' }));
  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Unlock with a fingerprint' }));

  expect(selectAppLock(store.getState())).toMatchObject({ timeoutMinutes: 0, usesBiometrics: true });
});

it('names every control of the options', async () => {
  await renderWithLock(<AppLockOptionsScreen />);

  await enterPin(PIN);
  await screen.findByRole('switch');

  expectAccessibleControls();
});

it.each([
  [PIN, 'App lock is off.', false],
  [WRONG_PIN, 'That isn’t the PIN. Try again.', true],
])('answers the PIN %s on the removal screen with "%s"', async (pin, message, hasLock) => {
  const { store } = await renderWithLock(<AppLockRemovalScreen />);

  await enterPin(pin);

  await screen.findByText(message);
  expect(selectAppLock(store.getState()) !== null).toBe(hasLock);
});
