import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/press-button';
import { getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { RecoveryOfferCard } from './recovery-offer-card';

function renderCard(profile = {}) {
  return renderComponent(<RecoveryOfferCard />, { profile: { createdAt: getTimeDaysAgo(4), ...profile } });
}

const queryOffer = () => screen.queryByText('What if you lost this phone?');

it('leads an anonymous user to the recovery methods', async () => {
  const { onNavigate } = await renderCard();

  await pressButton('Keep it safe');

  expect(onNavigate).toHaveBeenCalledWith('AccountSafety', undefined);
});

it('disappears when dismissed', async () => {
  await renderCard();

  await pressButton('Not now');

  expect(queryOffer()).not.toBeOnTheScreen();
});

it.each([
  ['is under three days old', { createdAt: getTimeDaysAgo(2) }],
  ['has an email', { hasEmail: true }],
  ['has a recovery code', { hasRecoveryCode: true }],
])('is not shown when the account %s', async (_description, profile) => {
  await renderCard(profile);

  expect(queryOffer()).not.toBeOnTheScreen();
});
