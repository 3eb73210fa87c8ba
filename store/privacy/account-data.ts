import { AppState } from 'react-native';

import { getErrorCode } from '@/api/api-error';
import type { ImportSummary } from '@/api/endpoints.generated';
import { privacyApi } from '@/api/privacy.api';
import { getLocalDate } from '@/domain/local-date';
import { getDeviceTimeZone } from '@/services/device-calendar';
import type { PickedFile } from '@/services/files.service';

import { selectIsLocked } from '../app-lock/app-lock.slice';
import { writeAppLock } from '../app-lock/lock-storage';
import { callEndpoint } from '../call-endpoint';
import { ACCOUNT_DELETED_CODE, eraseDeviceData } from '../session/end-session';
import { selectUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { syncRequested } from '../sync/start-sync-scheduler';
import { synchronize } from '../sync/synchronize';

const { endpoints } = privacyApi;

/** Sends the outbox first, so that the file includes the latest writes. */
export function exportAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    await dispatch(synchronize());
    const accountExport = await dispatch(callEndpoint(endpoints.downloadExport, undefined));
    if (selectIsLocked(getState()) || AppState.currentState === 'background') {
      throw new Error('The app was left during the download; the share sheet would open above the app lock');
    }
    await files.shareJson({
      fileName: `my-data-${getLocalDate(new Date(), getDeviceTimeZone())}.json`,
      json: JSON.stringify(accountExport, null, 2),
    });
  };
}

export function importAccount(file: PickedFile): AppThunk<Promise<ImportSummary>> {
  return async (dispatch) => {
    const formData = new FormData();
    file.appendTo(formData, 'file');
    const summary = await dispatch(callEndpoint(endpoints.uploadExport, formData));
    dispatch(syncRequested());
    return summary;
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    const userId = selectUserId(getState());
    try {
      await dispatch(callEndpoint(endpoints.deleteAccount, undefined));
    } catch (error) {
      // An earlier request deleted the account, and its response was lost.
      if (getErrorCode(error) !== ACCOUNT_DELETED_CODE) throw error;
    }
    await dispatch(eraseDeviceData());
    if (userId !== null) await writeAppLock(secureStorage, userId, null);
  };
}
