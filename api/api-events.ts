import { createAction } from '@reduxjs/toolkit';

export const apiReachabilityChanged = createAction<boolean>('apiEvents/reachabilityChanged');

/** Carries the refused token, so that a late response cannot end a newer session. */
export const sessionRefused = createAction<{ sessionToken: string; code: string }>(
  'apiEvents/sessionRefused',
);
