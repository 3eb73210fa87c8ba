import { addDays } from 'date-fns/addDays';

import {
  locateCard,
  PARTNER_SCREEN,
  publishPost,
  reportFromNewUsers,
  submitPost,
} from '@/e2e/support/community';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { pressButton } from '@/e2e/support/press-button';
import { createTestLoginSession, createUser } from '@/e2e/support/users';
import {
  buildActivePartnership,
  buildPartnership,
  buildSupportRequest,
  FORMER_PARTNERSHIP,
} from '@/testing/community-builders';

async function captureState(device: Device, name: string, expectedText: string) {
  const element = device.page.getByText(expectedText).filter({ visible: true }).last();
  await expect(element).toBeVisible();
  await device.captureScreen(`community-${name}`);
}

test('feed and its sheets', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 21 }), screen: 'Community' });
  await captureState(device, 'feed', 'MorningPalm');
  await pressButton(page, 'Options for the post by MorningPalm');
  await captureState(device, 'post-options', 'Post options');
  await pressButton(page, /^Block MorningPalm/);
  await pressButton(page, 'Block');
  await pressButton(page, 'Options for the post by StillRiver');
  await pressButton(page, /^Report post/);
  await captureState(device, 'report', 'Send report');
  await device.openApp({ screen: 'CommunitySettings' });
  await captureState(device, 'settings', 'Unblock');
  await device.captureScreen('community-blocked-members', page.getByText('Unblock'));
});

test('feed: empty, error, offline and loading', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 400 }), screen: 'Community' });
  await captureState(device, 'feed-empty', 'It’s quiet');
  await device.setAirplaneMode(true);
  await device.openApp({ screen: 'Community' });
  await captureState(device, 'feed-offline', 'Waiting for a connection');
  await page.route('**/feed*', (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await device.setAirplaneMode(false);
  await captureState(device, 'feed-error', 'That didn’t load');
  await page.route('**/feed*', () => undefined);
  await device.openApp({ screen: 'Community' });
  await captureState(device, 'feed-loading', 'Share something');
});

test('composer', async ({ page, device }) => {
  const user = await createUser({ streakDays: 410, entitlement: 'active' });
  await device.openApp({ user, screen: 'ComposePost' });
  await submitPost(page, 'This helped me so much: example dot org');
  await captureState(device, 'composer-rejected', 'can’t include a link');
  await submitPost(page, 'I can’t do this any more. I want to end my life.');
  await captureState(device, 'composer-crisis', 'Your post was shared');
});

test('long content, moderation and a ban', async ({ page, device, secondDevice }) => {
  const author = await createUser({ streakDays: 420, alias: 'WanderingWillowWoods', entitlement: 'active' });
  await reportFromNewUsers(await publishPost(author, 'None of you will ever manage it.'), 3);
  await publishPost(author, 'A long evening, and I kept returning to the same dua. '.repeat(9));
  await publishPost(author, 'الحمد لله، يوم آخر. ادعوا لي بالثبات.');
  await secondDevice.openApp({ user: author, screen: 'Community' });
  await captureState(secondDevice, 'feed-long', 'A long evening');

  await device.openApp({ user: await createTestLoginSession('moderator'), screen: 'Moderation' });
  await captureState(device, 'moderation-queue', 'None of you');
  await pressButton(locateCard(page, 'None of you'), 'Ban');
  await captureState(device, 'moderation-confirmation', 'Ban member');
  await pressButton(page, 'Ban member');
  await captureState(secondDevice, 'banned', 'Community access is paused');
  await page.getByRole('tab', { name: 'Bans' }).click();
  await captureState(device, 'moderation-bans', 'Lift');
});

test('partner: active', async ({ page, device }) => {
  await device.openApp({ user: await createTestLoginSession('premium'), ...PARTNER_SCREEN });
  await captureState(device, 'partner-active', 'Your sister’s streak');
  await device.captureScreen('community-partner-check-ins', page.getByText('Recent check-ins'));
});

// Stubbed, so that no request enters the matching pool that the flows use.
const PARTNER_STATES = [
  ['invitation', buildPartnership(), 'Walk with a sister'],
  [
    'pending',
    buildPartnership({ status: 'pending', expiresAt: addDays(new Date(), 6).toISOString() }),
    'Looking for',
  ],
  ['ended', buildPartnership({ status: 'ended', formerPartnerships: [FORMER_PARTNERSHIP] }), 'has ended'],
  ['inactive', buildActivePartnership({ isRematchOffered: true }), 'has been away'],
  ['support', buildActivePartnership({ encouragements: [buildSupportRequest()] }), 'asked for support'],
] as const;

for (const [name, partnership, expectedText] of PARTNER_STATES) {
  test(`partner: ${name}`, async ({ page, device }) => {
    await page.route('**/partnership', (route) => route.fulfill({ json: partnership }));
    await device.openApp({ user: await createUser({ sex: 'woman' }), ...PARTNER_SCREEN });
    await captureState(device, `partner-${name}`, expectedText);
  });
}

test('partner: offline', async ({ device }) => {
  await device.openApp({ user: await createUser() });
  await device.setAirplaneMode(true);
  await device.openApp(PARTNER_SCREEN);
  await captureState(device, 'partner-offline', 'You’re offline');
});

test('moderation: empty and offline', async ({ page, device }) => {
  await page.route('**/moderation/reports*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await device.openApp({ user: await createTestLoginSession('moderator'), screen: 'Moderation' });
  await captureState(device, 'moderation-empty', 'Nothing to review');
  await device.setAirplaneMode(true);
  await page.getByRole('tab', { name: 'History' }).click();
  await captureState(device, 'moderation-offline', 'Waiting for a connection');
});
