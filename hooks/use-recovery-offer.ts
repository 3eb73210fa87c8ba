import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineDeviceValue } from '@/store/device-value';
import { isLockOfferPending } from '@/store/privacy/privacy-preferences';
import { selectRecoveryMethods } from '@/store/records/profile.selectors';

import { useClockSelector } from './use-clock-selector';
import { useDeviceValue } from './use-device-value';
import { useProfile } from './use-profile';
import { useAppSelector } from './use-store';

const MIN_ACCOUNT_AGE_MS = 3 * millisecondsInDay;

const isRecoveryOfferDismissed = defineDeviceValue({
  key: 'isRecoveryOfferDismissed',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

/** Due once an account that only this device can open has data to lose. */
export function useRecoveryOffer(): { isDue: boolean; dismissOffer: () => void } {
  const createdAt = useProfile()?.createdAt;
  const isRecoverable = useAppSelector(selectRecoveryMethods) !== 'none';
  const [isDismissed, setIsDismissed] = useDeviceValue(isRecoveryOfferDismissed);
  // Accepting the lock offer also creates a recovery code.
  const [isLockOffered] = useDeviceValue(isLockOfferPending);
  const isOldEnough = useClockSelector(
    (now) => createdAt !== undefined && now.getTime() - Date.parse(createdAt) >= MIN_ACCOUNT_AGE_MS,
  );
  return {
    isDue: isOldEnough && !isRecoverable && !isDismissed && !isLockOffered,
    dismissOffer: () => void setIsDismissed(true),
  };
}
