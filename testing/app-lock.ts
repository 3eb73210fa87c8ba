import { fireEventAsync, screen } from '@testing-library/react-native';

import { enableAppLock } from '@/store/app-lock/configure-lock';

import { createTestStore, type TestStoreOptions } from './create-test-store';

export const PIN = '481516';
export const WRONG_PIN = '000000';
export const RECOVERY_CODE = 'ABCD1234EFGH5678JKMN';

/** Leaves storage as it is after the user has turned the lock on. The store itself is unlocked. */
export async function createStoreWithLock(options?: TestStoreOptions) {
  const context = await createTestStore(options);
  await context.store.dispatch(enableAppLock(PIN, RECOVERY_CODE));
  return context;
}

export async function enterPin(pin: string) {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of pin) await fireEventAsync.press(screen.getByLabelText(digit));
}
