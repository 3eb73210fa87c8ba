import { screen } from '@testing-library/react-native';

import type { QuickActions } from '@/services/quick-actions.service';
import { renderApp } from '@/testing/render-app';

it('opens SOS when the quick action launched the app', async () => {
  const quickActions: QuickActions = {
    register: jest.fn().mockResolvedValue(undefined),
    subscribe(listener) {
      listener();
      return jest.fn();
    },
  };

  await renderApp('Home', { services: { quickActions } });

  expect(await screen.findByRole('heading', { name: 'Breathe' })).toBeOnTheScreen();
});
