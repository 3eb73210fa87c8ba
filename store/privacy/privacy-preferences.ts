import { z } from 'zod';

import { defineDeviceValue } from '../device-value';

export const isSwitcherCoverEnabled = defineDeviceValue({
  key: 'isSwitcherCoverEnabled',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: true,
});

export const isCrashReportingEnabled = defineDeviceValue({
  key: 'isCrashReportingEnabled',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

export const isLockOfferPending = defineDeviceValue({
  key: 'isLockOfferPending',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});
