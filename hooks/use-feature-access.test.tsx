import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Button } from '@/components/ui/button';
import { grantPremium } from '@/testing/grant-premium';
import { renderComponent } from '@/testing/render-component';

import { useFeatureAccess } from './use-feature-access';

function GatedFeature() {
  const { hasAccess, openPaywall } = useFeatureAccess('allTools');
  return hasAccess ? <Text>Unlocked</Text> : <Button label="See Premium" onPress={openPaywall} />;
}

afterEach(() => jest.useRealTimers());

it('sends a free user to the paywall with the feature', async () => {
  const { onNavigate } = await renderComponent(<GatedFeature />);

  await userEvent.press(screen.getByRole('button', { name: 'See Premium' }));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'allTools' });
});

it('grants access without the server until the period ends', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  const { store } = await renderComponent(<GatedFeature />);
  await grantPremium(store, { periodEnd: '2027-01-08T12:01:00Z' });
  expect(screen.getByText('Unlocked')).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.queryByText('Unlocked')).toBeNull();
});
