import { getErrorCode } from '@/api/api-error';
import { communityApi } from '@/api/community.api';

import { useFeatureAccess } from './use-feature-access';
import { useNotificationPermission } from './use-notification-permission';

/** Returns a function that requests a match, then asks for permission to announce it. */
export function useMatchRequest(): () => Promise<void> {
  const { requestPermission } = useNotificationPermission();
  const { openPaywall } = useFeatureAccess('partnerMatching');
  const [requestPartnership] = communityApi.useRequestPartnershipMutation();

  return async () => {
    try {
      await requestPartnership().unwrap();
    } catch (error) {
      if (getErrorCode(error) === 'premium_required') openPaywall();
      throw error;
    }
    await requestPermission();
  };
}
