import { locateCard, publishPost, reportFromNewUsers, submitPost } from '@/e2e/support/community';
import { expect, test } from '@/e2e/support/fixtures';
import { pressButton } from '@/e2e/support/press-button';
import { completeSos } from '@/e2e/support/sos';
import { createTestLoginSession, createUser } from '@/e2e/support/users';

// The tests share one server, so each uses its own range of streak days.
function createAuthor(streakDays: number) {
  return createUser({ streakDays, alias: `Author${streakDays}`, entitlement: 'active' });
}

test('a member on day 20 sees only posts from days 17 to 23', async ({ page, device }) => {
  for (const day of [16, 17, 23, 24]) await publishPost(await createAuthor(day), `Written on day ${day}`);

  await device.openApp({ user: await createUser({ streakDays: 20 }), screen: 'Community' });

  await expect(page.getByText('Days 17 to 23')).toBeVisible();
  await expect(page.getByText(/^Written on day/)).toHaveText(['Written on day 23', 'Written on day 17']);
});

test('a post reaches an open feed live, where a free member can react', async ({
  page,
  device,
  secondDevice,
}) => {
  await secondDevice.openApp({ user: await createUser({ streakDays: 200 }), screen: 'Community' });
  await expect(secondDevice.page.getByText('It’s quiet around your day')).toBeVisible();
  await device.openApp({ user: await createAuthor(200), screen: 'Community' });

  await pressButton(page, 'Share something from today');
  await submitPost(page, 'Bukhari 6306 steadied me');
  const reaction = secondDevice.page.waitForResponse((response) => response.request().method() === 'PUT');
  await secondDevice.page.getByRole('checkbox', { name: 'Dua' }).click();
  await reaction;

  await device.openApp({ screen: 'Community' });
  await expect(locateCard(page, 'Bukhari 6306').getByRole('checkbox', { name: 'Dua 1' })).toBeVisible();
});

test('a free member can post only after starting a trial', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 210 }), screen: 'Community' });

  await pressButton(page, /^Share something/);
  await pressButton(page, 'Start 14 days free');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Share something from today');
  await submitPost(page, 'My first post');

  await expect(locateCard(page, 'My first post')).toBeVisible();
});

test('a rejected post says why, and its draft survives a restart', async ({ page, device }) => {
  await device.openApp({ user: await createAuthor(220), screen: 'ComposePost' });

  await submitPost(page, 'Read example dot org');
  await expect(page.getByRole('alert')).toContainText('can’t include a link');

  await device.openApp({ screen: 'ComposePost' });
  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue('Read example dot org');
});

test('self-harm risk shows crisis guidance before the rejection', async ({ page, device }) => {
  await device.openApp({ user: await createAuthor(230), screen: 'ComposePost' });

  await submitPost(page, 'I want to end my life. Call me on 07700 900789');
  await expect(page.getByRole('heading', { name: 'Before anything else', exact: true })).toBeVisible();
  await pressButton(page, 'Back to my post');

  await expect(page.getByRole('alert')).toContainText('can’t include a phone number');
});

test('a block hides the author until it is undone in Settings', async ({ page, device }) => {
  await publishPost(await createAuthor(240), 'An unwelcome post');
  await device.openApp({ user: await createUser({ streakDays: 240 }), screen: 'Community' });

  await pressButton(page, /^Options for the post/);
  await pressButton(page, /^Block Author240/);
  await pressButton(page, 'Block');
  await expect(page.getByText('It’s quiet around your day')).toBeVisible();

  await device.navigate('Settings');
  await pressButton(page, /^Community,/);
  await pressButton(page, 'Unblock Author240');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await device.navigate('Community');
  await expect(locateCard(page, 'An unwelcome post')).toBeVisible();
});

test('the third report hides a post for everyone and queues it until it is dismissed', async ({
  page,
  device,
  secondDevice,
}) => {
  const author = await createAuthor(250);
  await reportFromNewUsers(await publishPost(author, 'A disputed post'), 2);
  await device.openApp({ user: await createUser({ streakDays: 250 }), screen: 'Community' });

  await pressButton(page, /^Options for the post/);
  await pressButton(page, /^Report post/);
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await pressButton(page, 'Send report');

  await expect(page.getByText('It’s quiet around your day')).toBeVisible();
  expect(await author.callApi('GET /feed')).toMatchObject({ items: [] });

  await secondDevice.openApp({ user: await createTestLoginSession('moderator'), screen: 'Moderation' });
  await pressButton(locateCard(secondDevice.page, 'A disputed post'), 'Dismiss');
  await pressButton(secondDevice.page, 'Dismiss reports');
  await expect
    .poll(() => author.callApi('GET /feed'))
    .toMatchObject({ items: [{ text: 'A disputed post' }] });
});

test('a ban closes an open feed, leaves SOS working and can be lifted', async ({
  page,
  device,
  secondDevice,
}) => {
  const author = await createAuthor(260);
  await reportFromNewUsers(await publishPost(author, 'An abusive post'), 3);
  await device.openApp({ user: author, screen: 'Community' });
  await secondDevice.openApp({ user: await createTestLoginSession('moderator'), screen: 'Moderation' });

  await pressButton(locateCard(secondDevice.page, 'An abusive post'), 'Ban');
  await pressButton(secondDevice.page, 'Ban member');
  await expect(page.getByText('Community access is paused')).toBeVisible();
  await completeSos(page);

  await secondDevice.page.getByRole('tab', { name: 'Bans' }).click();
  await pressButton(secondDevice.page, 'Lift the ban on Author260');
  await pressButton(secondDevice.page, 'Lift ban');
  await expect(page.getByRole('button', { name: 'Share something from today' })).toBeVisible();
});

test('the feed stays readable offline and catches up on reconnection', async ({ page, device }) => {
  const author = await createAuthor(270);
  await publishPost(author, 'Before the tunnel');
  await device.openApp({ user: await createUser({ streakDays: 270 }), screen: 'Community' });
  await expect(locateCard(page, 'Before the tunnel')).toBeVisible();

  await device.setAirplaneMode(true);
  await publishPost(author, 'During the tunnel');
  await expect(page.getByText('You’re offline').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);

  await device.setAirplaneMode(false);
  await expect(locateCard(page, 'During the tunnel')).toBeVisible();
});

test('self-harm risk never opens the paywall, even without Premium', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'ComposePost' });

  await submitPost(page, 'I want to end my life');

  await expect(page.getByRole('button', { name: 'Back to my post' })).toBeVisible();
  await expect(page.getByText('Premium').filter({ visible: true })).toHaveCount(0);
});
