import { generatedApi } from '@/api/endpoints.generated';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '../device-value';
import { selectSignedInUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';

/** Holds only what the server has returned. */
export const cachedEntitlement = defineDeviceValue({
  key: 'entitlement',
  scope: 'user',
  schema: entitlementSchema,
  defaultValue: FREE_ENTITLEMENT,
});

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectSignedInUserId(getState());
    const previousEntitlement = selectDeviceValue(getState(), cachedEntitlement);
    const entitlement = await dispatch(
      generatedApi.endpoints.getEntitlement.initiate(undefined, { forceRefetch: true, subscribe: false }),
    ).unwrap();

    // A purchase or a socket event that completed during the request is newer than this response.
    const isStale = selectDeviceValue(getState(), cachedEntitlement) !== previousEntitlement;
    if (isStale || selectSignedInUserId(getState()) !== userId) return;
    await dispatch(setDeviceValue(cachedEntitlement, entitlement));
  };
}
