import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { companionApi } from '@/api/companion.api';
import type { ChatUsage } from '@/api/endpoints.generated';

import { useClockSelector } from './use-clock-selector';
import { useFeatureAccess } from './use-feature-access';
import { useSocketEvent } from './use-socket-event';

/** Returns undefined for premium users, and until the usage has loaded. */
export function useChatUsage(): ChatUsage | undefined {
  const { hasAccess } = useFeatureAccess('unlimitedChat');
  const [fetchUsage, { data: usage }] = companionApi.endpoints.getChatUsage.useLazyQuery();
  const isNeeded = useIsFocused() && !hasAccess;
  const hasReset = useClockSelector((now) => usage !== undefined && new Date(usage.resetsAt) <= now);

  function refreshUsage(): void {
    if (isNeeded) void fetchUsage();
  }

  useSocketEvent('chat:done', refreshUsage);
  useSocketEvent('chat:error', refreshUsage);
  useSocketEvent('chat:limit', refreshUsage);
  useEffect(refreshUsage, [fetchUsage, hasReset, isNeeded]);

  return hasAccess ? undefined : usage;
}
