import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { z } from 'zod';

import { defineDeviceValue } from '@/store/device-value';

import { useDeviceValue } from './use-device-value';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const themePreference = defineDeviceValue({
  key: 'themePreference',
  scope: 'device',
  schema: z.enum(THEME_PREFERENCES),
  defaultValue: 'system',
});

/** Also applies the preference to what the system draws: dialogs, share sheets and scroll indicators. */
export function usePreferredThemeName(): 'light' | 'dark' {
  const [preference] = useDeviceValue(themePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return preference === 'system' ? systemThemeName : preference;
}
