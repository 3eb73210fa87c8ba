import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivePartnership, buildPartnership, FORMER_PARTNERSHIP } from '@/testing/community-builders';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { createNetworkError } from '@/testing/fake-api';
import { grantPremium } from '@/testing/grant-premium';
import { renderComponent } from '@/testing/render-component';

import { PartnerPanel } from './partner-panel';

async function renderPanel(partnership = buildPartnership()) {
  const result = await renderComponent(<PartnerPanel isBanned={false} />, {
    profile: { sex: 'woman' },
    handlers: {
      'GET /partnership': () => partnership,
      'GET /community/settings': () => ({ isFeedSameSex: false, sharesPrayerCounts: true }),
    },
  });
  await screen.findByRole('switch', { name: 'Share prayer counts', disabled: false });
  return result;
}

it('gives every control a role and a label', async () => {
  await renderPanel(buildActivePartnership({ formerPartnerships: [FORMER_PARTNERSHIP] }));

  expectAccessibleControls();
});

it('tells a woman before matching that prayers are shared and excused days show as blank', async () => {
  await renderPanel();

  expect(screen.getByRole('switch', { name: 'Share prayer counts' })).toBeChecked();
  expect(screen.getByText(/excused days show as blank/)).toBeOnTheScreen();
});

it('restores the prayer switch when the server did not store the change', async () => {
  await renderPanel();

  fireEvent.press(screen.getByRole('switch'));

  await screen.findByText(/can’t reach/);
  expect(screen.getByRole('switch')).toBeChecked();
});

it('says nothing about prayers on a day without a count', async () => {
  await renderPanel(buildActivePartnership());

  expect(screen.getByRole('img', { name: /mood 2 of 5, urge 7 of 10$/ })).toBeOnTheScreen();
});

it('keeps the partnership of a free member who asks for a rematch', async () => {
  const { api, onNavigate } = await renderPanel(buildActivePartnership({ isRematchOffered: true }));

  fireEvent.press(screen.getByRole('button', { name: 'Find a new partner' }));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'partnerMatching' });
  expect(api.requests.map(({ route }) => route)).not.toContain('DELETE /partnership');
});

it('ends the partnership before it requests a rematch', async () => {
  const { api, store } = await renderPanel(buildActivePartnership({ isRematchOffered: true }));
  await grantPremium(store);
  const routes: string[] = [];
  for (const method of ['DELETE', 'POST'])
    api.on(`${method} /partnership`, ({ route }) => routes.push(route));

  fireEvent.press(screen.getByRole('button', { name: 'Find a new partner' }));
  fireEvent.press(await screen.findByRole('button', { name: 'End and look again' }));

  await waitFor(() => expect(routes).toEqual(['DELETE /partnership', 'POST /partnership']));
});

it('retries a failed support request with the same id', async () => {
  const { api } = await renderPanel(buildActivePartnership());
  const handleRequest = jest.fn().mockReturnValueOnce(createNetworkError());
  api.on('POST /partnership/encouragements', ({ body }) => handleRequest(body));

  fireEvent.press(screen.getByRole('button', { name: /^Message your partner/ }));
  fireEvent.press(await screen.findByRole('button', { name: /Tap to try again/ }));

  await screen.findByText('Sent to your partner');
  expect(handleRequest.mock.calls[1]).toEqual(handleRequest.mock.calls[0]);
});
