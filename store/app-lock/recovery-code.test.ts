import { createStoreWithLock, RECOVERY_CODE } from '@/testing/app-lock';
import { restartTestStore } from '@/testing/create-test-store';
import { FakeErrorResponse } from '@/testing/fake-api';
import { TEST_USER_ID } from '@/testing/record-builders';

import { createRecoveryCode } from '../session/recovery-methods';
import { signInWithRecoveryCode } from '../session/sign-in';
import { verifyRecoveryCode } from './verify-user';

const NEW_CODE = 'ZZZZ9999';
const CHECK_ROUTE = 'POST /me/recovery-code/check';

it.each([
  ['created on this phone', () => createRecoveryCode()],
  ['used to sign in on this phone', () => signInWithRecoveryCode(NEW_CODE)],
])('accepts offline only the code that was last %s', async (_name, createThunk) => {
  const { store, api } = await createStoreWithLock();
  api.on('POST /auth/recovery', () => ({ userId: TEST_USER_ID, sessionToken: 'token', deviceToken: null }));
  api.on('POST /me/recovery-code', () => ({ recoveryCode: 'ZZZZ-9999' }));

  await store.dispatch<Promise<unknown>>(createThunk());

  expect(await store.dispatch(verifyRecoveryCode(NEW_CODE))).toBe('accepted');
  expect(await store.dispatch(verifyRecoveryCode(RECOVERY_CODE))).toBe('unverified');
});

it.each([
  ['accepted', null],
  ['refused', new FakeErrorResponse(422, 'invalid_recovery_code')],
  ['unverified', new FakeErrorResponse(429, 'rate_limited')],
  ['unverified', '<html>A captive portal</html>'],
])('reports an unknown code as %s when the server answers %s', async (expectedStatus, response) => {
  const { store } = await createStoreWithLock({ handlers: { [CHECK_ROUTE]: () => response } });

  expect(await store.dispatch(verifyRecoveryCode(NEW_CODE))).toBe(expectedStatus);
});

it('accepts offline a code that the server has accepted before', async () => {
  const { store, services } = await createStoreWithLock({ handlers: { [CHECK_ROUTE]: () => null } });
  await store.dispatch(verifyRecoveryCode(NEW_CODE));

  const offline = await restartTestStore(services);

  expect(await offline.store.dispatch(verifyRecoveryCode(NEW_CODE))).toBe('accepted');
});
