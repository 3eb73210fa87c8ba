import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsAppActive } from './use-is-app-active';
import { useSocketEvent } from './use-socket-event';

const PENDING_POLL_INTERVAL_MS = 4000;

/** Chat events reach only the socket that sent the message, so other changes must be fetched. */
export function useChatRefresh(refresh: () => Promise<void>, isReplyPending: boolean): void {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const startRefresh = useEffectEvent(() => void refresh());

  useSocketEvent('connect', () => {
    if (isVisible) void refresh();
  });

  useEffect(() => {
    if (isVisible) startRefresh();
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || !isReplyPending) return undefined;
    const timer = setInterval(() => startRefresh(), PENDING_POLL_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, [isReplyPending, isVisible]);
}
