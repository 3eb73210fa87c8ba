import { screen } from '@testing-library/react-native';

import { buildPage, buildPartnership, buildPost } from '@/testing/community-builders';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { CommunitySettingsScreen } from './community-settings.screen';
import { CommunityScreen } from './community.screen';

const POST = buildPost();
const handlers = {
  'GET /feed': () => buildPage([POST]),
  'GET /partnership': () => buildPartnership(),
  'GET /community/settings': () => ({ isFeedSameSex: false, sharesPrayerCounts: true }),
  'GET /blocks': () => buildPage([{ id: 'block-1', alias: 'LoudCrow', createdAt: POST.createdAt }]),
};

function renderCommunity(section: 'feed' | 'partner') {
  return renderComponent(<CommunityScreen route={{ params: { section } }} />, { handlers });
}

it.each([
  ['feed', POST.text],
  ['partner', 'Walk with a brother'],
] as const)('gives every control in %s a role and a label', async (section, loadedText) => {
  await renderCommunity(section);
  await screen.findByText(loadedText);

  expectAccessibleControls();
});

it('gives every control of the settings a role and a label', async () => {
  await renderComponent(<CommunitySettingsScreen />, { handlers });
  await screen.findByText('LoudCrow');

  expectAccessibleControls();
});

it('opens the paywall instead of the composer for a free user', async () => {
  const { onNavigate } = await renderCommunity('feed');
  await screen.findByText(POST.text);

  await pressButton(/^Share something/);

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'communityPosting' });
});

it('opens the composer for a premium user', async () => {
  const { onNavigate, store } = await renderCommunity('feed');
  await screen.findByText(POST.text);
  await grantPremium(store);

  await pressButton(/^Share something/);

  expect(onNavigate).toHaveBeenCalledWith('ComposePost', undefined);
});
