import { z } from 'zod';

import { defineDeviceValue } from '../device-value';

/** Kept on the device, because the server forgets a partnership when the partner's account is purged. */
export const hasHadPartner = defineDeviceValue({
  key: 'hasHadPartner',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});
