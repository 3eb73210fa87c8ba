import { z } from 'zod';

import { defineDeviceValue } from '../device-value';

/** An evening check-in comes after that date's prayers, so the user can also pause the next date. */
export const extendedPauseDate = defineDeviceValue({
  key: 'extendedPauseDate',
  scope: 'user',
  schema: z.string().nullable(),
  defaultValue: null,
});
