import { createQuickActions } from './quick-actions.service';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'pause', title: 'Take a moment' },
  addListener: () => ({ remove: jest.fn() }),
}));

it('delivers the selection that launched the app only once', () => {
  const quickActions = createQuickActions();
  const listener = jest.fn();

  const unsubscribe = quickActions.subscribe(listener);
  unsubscribe();
  quickActions.subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
