import { fireEventAsync, screen } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { renderComponent } from '@/testing/render-component';

import { ToolsScreen } from './tools.screen';

it('gives every control a role and a label', async () => {
  await renderComponent(<ToolsScreen />);
  expectAccessibleControls();
});

it('marks three tools as premium on the free tier', async () => {
  await renderComponent(<ToolsScreen />);
  expect(screen.getAllByRole('button', { name: /Premium$/ })).toHaveLength(3);
});

it('marks no tool as premium for a subscriber', async () => {
  const { store } = await renderComponent(<ToolsScreen />);
  await grantPremium(store);
  expect(screen.queryAllByRole('button', { name: /Premium$/ })).toEqual([]);
});

it('opens the chosen player', async () => {
  const { onNavigate } = await renderComponent(<ToolsScreen />);
  await fireEventAsync.press(screen.getByRole('button', { name: /^Box breathing/ }));
  expect(onNavigate).toHaveBeenCalledWith('ToolPlayer', { tool: 'box' });
});
