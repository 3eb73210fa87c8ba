import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { getErrorCode, getErrorStatus, toApiError, type ApiError } from './api-error';
import { apiReachabilityChanged, sessionRefused } from './api-events';

export const REQUEST_TIMEOUT_MS = 15_000;

// These routes take a credential in the body; their 401 says nothing about the current session.
const SIGN_IN_URL = /^\/auth\/(anonymous|device|email|email-codes|recovery)$/;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'params' | 'headers' | 'timeout'> {
  url: string;
  body?: unknown;
}

interface StateWithSession {
  session: { credentials: { sessionToken: string | null } | null };
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...request },
  { dispatch, extra, getState, signal },
) => {
  const { credentials } = (getState() as StateWithSession).session;
  const sessionToken = SIGN_IN_URL.test(request.url) ? null : (credentials?.sessionToken ?? null);
  try {
    const response = await axios.request<unknown>({
      baseURL: (extra as { apiUrl: string }).apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      ...request,
      data: body,
      headers: { ...(sessionToken !== null && { Authorization: `Bearer ${sessionToken}` }), ...headers },
      // Sign-out aborts every request, but a write, such as its own revocation, must still reach the server.
      signal: (request.method ?? 'GET') === 'GET' ? signal : undefined,
    });
    // The API answers with JSON or nothing. A captive portal's page must not pass for an accepted write.
    const isApiResponse = typeof response.data !== 'string' || response.data === '';
    dispatch(apiReachabilityChanged(isApiResponse));
    return isApiResponse ? { data: response.data ?? null } : { error: { kind: 'network' } };
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    const error = toApiError(cause);
    const status = getErrorStatus(error);
    if (!signal.aborted) dispatch(apiReachabilityChanged(status !== null));
    if (status === 401 && sessionToken !== null) {
      dispatch(sessionRefused({ sessionToken, code: getErrorCode(error) }));
    }
    return { error };
  }
};
