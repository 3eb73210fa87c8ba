import { generatedApi } from '@/api/endpoints.generated';
import { type OnboardingAnswers, onboardingDraftSchema } from '@/domain/onboarding';
import { toPrayerProfileFields } from '@/domain/prayer-setup';

import { callEndpoint } from '../call-endpoint';
import { defineDeviceValue, setDeviceValue } from '../device-value';
import { isLockOfferPending } from '../privacy/privacy-preferences';
import type { AppThunk } from '../store-types';
import { synchronize } from '../sync/synchronize';

export const storedOnboardingDraft = defineDeviceValue({
  key: 'onboardingDraft',
  scope: 'user',
  schema: onboardingDraftSchema.nullable(),
  defaultValue: null,
});

export function completeOnboarding(answers: OnboardingAnswers): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { prayerSetup, whyText, ...profileFields } = answers;
    const prayerFields = toPrayerProfileFields(prayerSetup, answers.madhhab);
    if (prayerFields === null) throw new Error('answers.prayerSetup has no location');
    // With the server's default, a device whose clock is behind would have no valid relapse time.
    const streakStartAt = answers.streakStartAt ?? new Date().toISOString();
    const onboardingRequest = { ...profileFields, ...prayerFields, streakStartAt, whyText: whyText || null };
    await dispatch(callEndpoint(generatedApi.endpoints.completeOnboarding, { onboardingRequest }));
    await dispatch(setDeviceValue(isLockOfferPending, true));
    await dispatch(synchronize());
    await dispatch(setDeviceValue(storedOnboardingDraft, null));
  };
}
