import { companionApi } from '@/api/companion.api';

import { setDeviceValue } from '../device-value';
import type { AppThunk } from '../store-types';
import { unconfirmedMessages } from './chat-storage';

export function clearChatHistory(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(companionApi.endpoints.deleteChatMessages.initiate(undefined, { track: false })).unwrap();
    dispatch(
      companionApi.util.updateQueryData('getChatHistory', undefined, () => ({
        pages: [{ items: [], nextCursor: null }],
        pageParams: [null],
      })),
    );
    await dispatch(setDeviceValue(unconfirmedMessages, []));
  };
}
