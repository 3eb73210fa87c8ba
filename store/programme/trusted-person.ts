import { z } from 'zod';

import { defineDeviceValue } from '../device-value';

const trustedPersonSchema = z.object({ name: z.string(), phoneNumber: z.string() });

export type TrustedPerson = z.infer<typeof trustedPersonSchema>;

/** A third party's contact details, which are therefore never synced. */
export const trustedPerson = defineDeviceValue({
  key: 'trustedPerson',
  scope: 'user',
  schema: trustedPersonSchema.nullable(),
  defaultValue: null,
});
