import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { BOX_DURATION_SECONDS, type Tool } from '@/domain/exercises';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { dragSlider } from '@/testing/drag-slider';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';
import { skipSeconds } from '@/testing/skip-seconds';

import { ToolPlayerScreen } from './tool-player.screen';

const renderPlayer = (tool: Tool) => renderComponent(<ToolPlayerScreen route={{ params: { tool } }} />);

async function renderPremiumPlayer(tool: Tool) {
  const { store } = await renderPlayer(tool);
  await grantPremium(store);
  return store;
}

async function completeDistanceExercise(thought: string) {
  await fireEventAsync.changeText(screen.getByLabelText('What is your mind saying?'), thought);
  await pressButton('Begin');
  await pressButton('Let it drift');
  await pressButton('Finish now');
}

it.each(['box', 'surf', 'grounding', 'distance'] as const)(
  'gives every control of %s a role and a label',
  async (tool) => {
    await renderPremiumPlayer(tool);
    await pressButton('Begin');
    expectAccessibleControls();
  },
);

it.each(['surf', 'grounding', 'distance'] as const)(
  'offers SOS instead of %s on the free tier',
  async (tool) => {
    await renderPlayer(tool);
    expect(screen.queryByRole('button', { name: 'Begin' })).toBeNull();
    expect(screen.getByRole('button', { name: /^SOS/ })).toBeOnTheScreen();
  },
);

it('logs box breathing on the free tier when its timer ends', async () => {
  const { store } = await renderPlayer('box');
  await pressButton('Begin');

  skipSeconds(BOX_DURATION_SECONDS);

  await waitFor(() =>
    expect(selectUnconfirmedWrites(store.getState())).toMatchObject([{ session: { tool: 'box' } }]),
  );
});

it('treats an urge that stays high as a success', async () => {
  await renderPremiumPlayer('surf');
  await pressButton('Begin');
  await pressButton('Finish now');

  await dragSlider(9);
  await pressButton('Continue');

  expect(screen.getByText(/you didn’t act on it/)).toBeOnTheScreen();
});

it('completes grounding after fifteen taps', async () => {
  await renderPremiumPlayer('grounding');
  await pressButton('Begin');
  await pressButton(/^I noticed one/, 15);
  expect(screen.getByRole('heading', { name: 'You stayed with it' })).toBeOnTheScreen();
});

it('never stores the thought', async () => {
  const store = await renderPremiumPlayer('distance');

  await completeDistanceExercise('sentinel thought');

  await waitFor(() => expect(selectUnconfirmedWrites(store.getState())).toHaveLength(1));
  expect(JSON.stringify(store.getState())).not.toContain('sentinel');
});
