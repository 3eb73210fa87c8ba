import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestServices } from '@/testing/create-test-services';
import { createTestStore } from '@/testing/create-test-store';
import { buildCheckIn, buildPlan, buildStreak, TEST_USER_ID } from '@/testing/record-builders';

import { enableAppLock } from '../app-lock/configure-lock';
import { postDraft } from '../community/post-draft';
import { chatDraft, unconfirmedMessages } from '../companion/chat-storage';
import { setDeviceValue } from '../device-value';
import { checkInDraft } from '../journal/check-in-draft';
import { enqueueWrite } from '../outbox/enqueue-write';
import { trustedPerson } from '../programme/trusted-person';
import { storedOnboardingDraft } from '../session/complete-onboarding';
import { signInWithEmail } from '../session/sign-in';

const SENTINEL = 'sentinel';
const PRIVATE_DEVICE_VALUES = [
  chatDraft,
  checkInDraft,
  postDraft,
  storedOnboardingDraft,
  trustedPerson,
  unconfirmedMessages,
];

async function writeSentinels(services = createTestServices()) {
  const checkIn = buildCheckIn('2027-01-05', { journal: SENTINEL, triggers: [SENTINEL] });
  const plan = buildPlan({ trigger: SENTINEL, action: SENTINEL });
  const profile = { alias: SENTINEL, whyText: SENTINEL, city: SENTINEL };
  const { store } = await createTestStore({
    services,
    profile,
    records: { checkIns: [checkIn], plans: [plan], streaks: [buildStreak({ endNote: SENTINEL })] },
    handlers: {
      'POST /auth/email': () => ({ userId: TEST_USER_ID, sessionToken: 'token', deviceToken: null }),
    },
  });
  await store.dispatch(signInWithEmail({ email: `${SENTINEL}@example.com`, code: '123456' }));
  await store.dispatch(enqueueWrite({ type: 'updateProfile', changes: profile }));
  await store.dispatch(enqueueWrite({ type: 'putCheckIn', checkIn, previousJournal: SENTINEL }));
  await store.dispatch(enqueueWrite({ type: 'putPlan', plan }));
  await store.dispatch(enableAppLock(SENTINEL, SENTINEL));
  for (const definition of PRIVATE_DEVICE_VALUES) {
    expect(await store.dispatch(setDeviceValue<unknown>(definition, SENTINEL))).toBe(true);
  }
}

it('leaves no private field, draft or email address readable in AsyncStorage', async () => {
  await writeSentinels();

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(pairs.map(([key, value]) => `${key} ${value} ${atob(value ?? '')}`).join()).not.toContain(SENTINEL);
});

it('stores no PIN, recovery code or email address in the secure store', async () => {
  const services = createTestServices();
  const setItem = jest.spyOn(services.secureStorage, 'setItem');

  await writeSentinels(services);

  expect(JSON.stringify(setItem.mock.calls)).not.toContain(SENTINEL);
});
