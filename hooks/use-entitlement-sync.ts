import { useEffect } from 'react';

import { cachedEntitlement } from '@/store/billing/cached-entitlement';
import { syncEntitlement } from '@/store/billing/transactions';
import { setDeviceValue } from '@/store/device-value';
import { selectSignedInUserId } from '@/store/session/session.selectors';

import { useIsAppActive } from './use-is-app-active';
import { useServices } from './use-services';
import { useSocketEvent } from './use-socket-event';
import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps the cached entitlement current and completes interrupted purchases. Mounted once, at the root. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const userId = useAppSelector(selectSignedInUserId);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void dispatch(syncEntitlement());
  }, [dispatch, isAppActive, userId]);
  useEffect(
    () => billing.subscribeToTransactions(() => void dispatch(syncEntitlement())),
    [billing, dispatch],
  );
  useSocketEvent('connect', () => void dispatch(syncEntitlement()));
  useSocketEvent(
    'entitlement:update',
    (entitlement) => void dispatch(setDeviceValue(cachedEntitlement, entitlement)),
  );
}
