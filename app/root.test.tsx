import { act, renderAsync, screen } from '@testing-library/react-native';

import { HomeHero } from '@/components/home/home-hero';
import { setDeviceValue } from '@/store/device-value';
import { isCrashReportingEnabled, isSwitcherCoverEnabled } from '@/store/privacy/privacy-preferences';
import { createTestStore } from '@/testing/create-test-store';
import { emitAppState } from '@/testing/emit-app-state';
import { pressButton } from '@/testing/press-button';

import { Root } from './root';

jest.mock('@/components/home/home-hero', () => ({ HomeHero: jest.fn() }));
jest.mock('@/hooks/use-data-sync');

async function renderRoot() {
  const context = await createTestStore();
  await renderAsync(<Root services={context.services} store={context.store} />);
  await screen.findByRole('button', { name: 'SOS' });
  return context;
}

it('covers the app in the switcher by default', async () => {
  const { services } = await renderRoot();

  await emitAppState('inactive');

  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  expect(services.screenPrivacy.isSwitcherProtected).toBe(true);
});

it('removes the cover when its switch is off', async () => {
  const { services, store } = await renderRoot();

  await act(() => store.dispatch(setDeviceValue(isSwitcherCoverEnabled, false)));
  await emitAppState('inactive');

  expect(screen.queryByTestId('switcher-cover')).toBeNull();
  expect(services.screenPrivacy.isSwitcherProtected).toBe(false);
});

it('enables crash reports only after their switch is turned on', async () => {
  const { services, store } = await renderRoot();
  expect(services.crashReporter.isEnabled).toBe(false);

  await act(() => store.dispatch(setDeviceValue(isCrashReportingEnabled, true)));

  expect(services.crashReporter.isEnabled).toBe(true);
});

describe('when Home throws', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockReturnValue();
    jest.mocked(HomeHero).mockImplementation(() => {
      throw new TypeError('Render failure');
    });
  });

  it('still opens SOS', async () => {
    await renderRoot();
    await screen.findByRole('heading', { name: 'Something went wrong' });

    await pressButton('SOS');
    await pressButton('Next');

    expect(await screen.findByRole('heading', { name: 'Ground' })).toBeOnTheScreen();
  });

  it('returns to the app once the fault has passed', async () => {
    await renderRoot();
    jest.mocked(HomeHero).mockReset();

    await pressButton('Try again');

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });
});
