import type { FakeQuickActions } from '@/dev/services/quick-actions';

import { expect, test } from './support/fixtures';
import { getInstantDaysAgo } from './support/journal';
import { pressButton } from './support/press-button';
import { uploadPatternHistory } from './support/programme';
import { completeSos, openSosStep } from './support/sos';
import { createUser, fetchRecords } from './support/users';

test('five late-night SOS sessions lead to a pattern, a plan, and that plan in an offline SOS', async ({
  page,
  device,
}) => {
  const user = await createUser({ streakDays: 20 });
  await device.setClock(getInstantDaysAgo(7, '12:00'));
  await device.openApp({ user });
  for (const [index, localTime] of ['22:20', '23:05', '23:40', '22:50', '23:15'].entries()) {
    await device.setClock(getInstantDaysAgo(6 - index, localTime));
    await completeSos(page);
  }
  await device.setAirplaneMode(true);

  await page.getByRole('tab', { name: 'Journey' }).click();
  await pressButton(page, /^Late nights are hardest, 5 of 5 SOS starts came between 10\sPM and 12\sAM$/);
  await pressButton(page, 'Add to my plan');
  await expect(page.getByText('In your plan')).toBeVisible();
  await device.restartApp();
  await openSosStep(page, 'Redirect');

  await expect(page.getByRole('radio').first()).toHaveAccessibleName(
    'Put my phone in another room, If I’m awake late at night',
  );
});

test('a plan in the user’s words reaches SOS on a second device', async ({ page, device, secondDevice }) => {
  const user = await createUser();
  await device.openApp({ user, screen: 'Plans' });
  await secondDevice.openApp({ user });

  await pressButton(page, 'Add a plan');
  await page.getByRole('radio', { name: 'I feel lonely' }).click();
  await page.getByRole('radio', { name: 'My own words' }).click();
  await page.getByLabel('What you’ll do').fill('Ring <Nani> & make chai');
  await pressButton(page, 'Save');

  await openSosStep(secondDevice.page, 'Redirect');
  await expect(secondDevice.page.getByRole('radio').first()).toHaveAccessibleName(
    'Ring <Nani> & make chai, If I feel lonely',
  );
});

test('a lesson completed offline leads to the next one and syncs', async ({ page, device }) => {
  const user = await createUser();
  await device.openApp({ user });
  await device.setAirplaneMode(true);

  await pressButton(page, /How an urge works$/);
  for (const name of ['Continue', 'Continue', 'Complete lesson', /^Know your why/])
    await pressButton(page, name);
  await expect(page.getByRole('heading', { name: 'Know your why' })).toBeVisible();
  await device.setAirplaneMode(false);

  await expect
    .poll(() => fetchRecords(user))
    .toMatchObject({ lessonCompletions: [{ lessonId: 'how-urges-work' }] });
});

test('the reminder defaults to half an hour before the hardest hours', async ({ page, device }) => {
  const user = await createUser({ streakDays: 60 });
  await uploadPatternHistory(user, 50);
  await device.openApp({ user, screen: 'Patterns' });

  await pressButton(page, /^Hardest-hour reminder/);
  await page.getByRole('switch', { name: 'Remind me daily' }).click();

  await expect.poll(() => user.callApi('GET /me')).toMatchObject({ hardestHourReminderTime: '21:30' });
});

test('a trusted person added during SOS is offered after a restart', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await openSosStep(page, 'Reconnect');
  await pressButton(page, /^Trusted person/);
  await page.getByLabel('Name', { exact: true }).fill('Bilal');
  await page.getByLabel('Phone number').fill('07700 900123');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Text Bilal/ })).toBeVisible();

  await device.restartApp();
  await openSosStep(page, 'Reconnect');

  await expect(page.getByRole('button', { name: /^Call Bilal/ })).toBeVisible();
});

test('the quick action opens SOS without a session', async ({ page, device }) => {
  await device.openApp({ screen: 'Welcome' });

  await page.evaluate(() => (devApp.services.quickActions as FakeQuickActions).selectAction());

  await expect(page.getByRole('heading', { name: 'Breathe' })).toBeVisible();
});

test('the review after a relapse saves its trigger and one plan', async ({ page, device }) => {
  const user = await createUser({ streakDays: 9 });
  await device.openApp({ user });
  for (const name of ['I slipped', 'Start a new streak', /^Learn from it/]) await pressButton(page, name);

  await page.getByRole('radio', { name: 'Boredom' }).click();
  for (const name of ['Next', 'Save to my plan']) await pressButton(page, name);

  await expect(page.getByRole('heading', { name: 'Your next step' })).toBeVisible();
  await expect
    .poll(() => fetchRecords(user))
    .toMatchObject({
      plans: [{ trigger: 'I’m bored', action: 'Do one small chore' }],
      streaks: expect.arrayContaining([expect.objectContaining({ endNote: 'Boredom' })]),
    });
});
