import { companionApi } from '@/api/companion.api';

import { callEndpoint } from '../call-endpoint';
import { setDeviceValue } from '../device-value';
import type { AppThunk } from '../store-types';
import { unconfirmedMessages } from './chat-storage';

export function clearChatHistory(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callEndpoint(companionApi.endpoints.deleteChatMessages, undefined));
    dispatch(
      companionApi.util.updateQueryData('getChatHistory', undefined, () => ({
        pages: [{ items: [], nextCursor: null }],
        pageParams: [null],
      })),
    );
    await dispatch(setDeviceValue(unconfirmedMessages, []));
  };
}
