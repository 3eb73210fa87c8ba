import { fireEventAsync, screen } from '@testing-library/react-native';

import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';
import { skipSeconds } from '@/testing/skip-seconds';

import { SosScreen } from './sos.screen';

it.each([0, 1, 2, 3, 4])('gives every control of step %d a role and a label', async (stepIndex) => {
  await renderComponent(<SosScreen />);
  await pressButton('Next', stepIndex);
  expectAccessibleControls();
});

it('stays on the step when its timer ends', async () => {
  await renderComponent(<SosScreen />);
  await pressButton('Next');

  skipSeconds(25);

  await screen.findByText('Move on when you’re ready');
  expect(screen.getByRole('heading', { name: 'Ground' })).toBeOnTheScreen();
});

it('shows the saved why on Remember', async () => {
  await renderComponent(<SosScreen />, { profile: { whyText: 'For a quiet heart' } });
  await pressButton('Next', 2);
  expect(screen.getByText('For a quiet heart')).toBeOnTheScreen();
});

it('keeps the chosen action after going back', async () => {
  await renderComponent(<SosScreen />);
  await pressButton('Next', 3);
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Take a walk/ }));

  await pressButton('Next');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Take a walk/ })).toBeChecked();
});

it('runs without a session and logs nothing', async () => {
  const { store } = await renderComponent(<SosScreen />, { profile: null });

  await pressButton('Next', 4);

  expect(screen.getByRole('heading', { name: 'Reconnect' })).toBeOnTheScreen();
  expect(selectUnconfirmedWrites(store.getState())).toEqual([]);
});
