import { act } from '@testing-library/react-native';
import { Appearance, View } from 'react-native';

import { setDeviceValue } from '@/store/device-value';
import { renderWithProviders } from '@/testing/render-with-providers';

import { themePreference } from './use-theme-preference';

it("overrides the system's colour scheme only while a theme is chosen", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { store } = await renderWithProviders(<View />);

  await act(() => store.dispatch(setDeviceValue(themePreference, 'dark')));
  await act(() => store.dispatch(setDeviceValue(themePreference, 'system')));

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark'], ['unspecified']]);
});
