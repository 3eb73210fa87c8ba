import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ToastHost } from '@/components/ui/toast-host';
import type { AppLock } from '@/domain/app-lock';
import { useToast } from '@/hooks/use-toast';
import { appLocked } from '@/store/app-lock/app-lock.slice';
import { updateAppLock } from '@/store/app-lock/configure-lock';
import { startLockTimeout } from '@/store/app-lock/start-lock-timeout';
import { verifyPin } from '@/store/app-lock/verify-user';
import type { BiometricResult } from '@/services/biometrics.service';
import { createStoreWithLock, enterPin, PIN, RECOVERY_CODE, WRONG_PIN } from '@/testing/app-lock';
import { emitAppState } from '@/testing/emit-app-state';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { renderWithProviders } from '@/testing/render-with-providers';
import { skipSeconds } from '@/testing/skip-seconds';

import { AppLockGate } from './app-lock-gate';

const PRIVATE_TEXT = 'Day 12';

function PrivateContent({ onMount }: { onMount: jest.Mock }) {
  const showToast = useToast();
  useEffect(() => void onMount(showToast), [onMount, showToast]);
  return <AppText>{PRIVATE_TEXT}</AppText>;
}

async function renderLockedGate(
  changes: Partial<AppLock> = {},
  biometricResult: BiometricResult = 'refused',
) {
  const { store, services } = await createStoreWithLock();
  await store.dispatch(updateAppLock(changes));
  services.biometrics.result = biometricResult;
  const onMount = jest.fn();
  const context = await renderWithProviders(
    <AppLockGate>
      <ToastHost>
        <PrivateContent onMount={onMount} />
      </ToastHost>
    </AppLockGate>,
    { services, profile: null },
  );
  return { ...context, onMount };
}

async function renderUnlockedGate() {
  const context = await renderLockedGate();
  await enterPin(PIN);
  await screen.findByText(PRIVATE_TEXT);
  return context;
}

async function submitRecoveryCode(text: string) {
  await pressButton('Forgot PIN');
  await fireEventAsync.changeText(screen.getByLabelText('Recovery code'), text);
  await pressButton('Continue');
}

it('mounts no content before the right PIN', async () => {
  const { onMount } = await renderLockedGate();

  await enterPin(WRONG_PIN);

  expect(await screen.findByRole('alert')).toHaveTextContent(/That isn’t the PIN/);
  expect(onMount).not.toHaveBeenCalled();
});

it('names every control', async () => {
  await renderLockedGate({ usesBiometrics: true });

  await screen.findByRole('button', { name: 'Unlock with a fingerprint' });

  expectAccessibleControls();
});

it('disables the keypad until a delay has run out', async () => {
  await renderLockedGate({ remainingDelayMs: 2000 });

  expect(screen.getByLabelText('1')).toBeDisabled();
  expect(await screen.findByRole('button', { name: '1', disabled: false })).toBeOnTheScreen();
});

it.each([
  [30, true],
  [61, false],
])('after %d seconds in the background, content is visible: %s', async (seconds, isVisible) => {
  const { store } = await renderUnlockedGate();
  store.dispatch(startLockTimeout());

  await emitAppState('background');
  skipSeconds(seconds);
  await emitAppState('active');

  expect(screen.queryByText(PRIVATE_TEXT) !== null).toBe(isVisible);
});

it('keeps the content mounted through a second lock', async () => {
  const { store, onMount } = await renderUnlockedGate();

  await act(async () => store.dispatch(appLocked()));
  await enterPin(PIN);

  await screen.findByText(PRIVATE_TEXT);
  expect(onMount).toHaveBeenCalledTimes(1);
});

it('neither shows nor speaks a toast while locked', async () => {
  const { store, onMount } = await renderUnlockedGate();
  const [showToast] = onMount.mock.calls[0];
  await act(async () => store.dispatch(appLocked()));

  await act(async () => showToast('A new streak has begun'));

  expect(screen.getByText('A new streak has begun', { includeHiddenElements: true })).not.toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('A new streak has begun');
});

it('closes the keyboard when it locks', async () => {
  const { store } = await renderUnlockedGate();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () => store.dispatch(appLocked()));

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('keeps Android’s back button from the screens beneath', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  await renderLockedGate();
  platform.restore();

  const isHandled: unknown = Reflect.apply(addListener.mock.lastCall![1], null, []);

  expect([isHandled, exitApp.mock.calls.length]).toEqual([true, 1]);
});

it('offers breathing without unlocking', async () => {
  const { onMount } = await renderLockedGate();

  await pressButton('Take a breath');
  await screen.findByRole('heading', { name: 'Breathe' });
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Enter your PIN' })).toBeOnTheScreen();
  expect(onMount).not.toHaveBeenCalled();
});

it('unlocks with accepted biometrics', async () => {
  await renderLockedGate({ usesBiometrics: true }, 'accepted');

  expect(await screen.findByText(PRIVATE_TEXT)).toBeOnTheScreen();
});

it('turns biometrics off after a face or finger was enrolled', async () => {
  await renderLockedGate({ usesBiometrics: true }, 'enrollmentChanged');

  await screen.findByText(/faces or fingerprints changed/);

  expect(screen.queryByRole('button', { name: 'Unlock with a fingerprint' })).toBeNull();
});

it('resets the PIN with the recovery code, offline and during a delay', async () => {
  const { store } = await renderLockedGate({ remainingDelayMs: 900_000 });

  await submitRecoveryCode(' abcd-l234-efgh-5678-jkmn ');
  await enterPin('222333');
  await enterPin('222333');

  await screen.findByText(PRIVATE_TEXT);
  expect(await act(() => store.dispatch(verifyPin('222333')))).toBe(true);
});

it('refuses a wrong recovery code', async () => {
  await renderLockedGate();

  await submitRecoveryCode('ZZZZ');

  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t know that code/);
});

it('asks for the recovery code again when the app is left during a reset', async () => {
  await renderLockedGate();
  await submitRecoveryCode(RECOVERY_CODE);
  await screen.findByRole('heading', { name: 'Choose a PIN' });

  await emitAppState('background');

  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('');
});
