import { expect, test } from './support/fixtures';
import { createUser, fetchRecords } from './support/users';

test('an exercise completed in airplane mode syncs once online', async ({ page, device }) => {
  const user = await createUser({ entitlement: 'active' });
  await device.openApp({ user });
  await page.getByRole('button', { name: 'Distance', exact: true }).click();
  await device.setAirplaneMode(true);

  await page.getByRole('button', { name: 'Just once won’t matter' }).click();
  await page.getByRole('button', { name: 'Begin' }).click();
  await expect(page.getByText('I notice I’m having the thought that just once won’t matter.')).toBeVisible();
  await page.getByRole('button', { name: 'Let it drift' }).click();
  await page.getByRole('button', { name: 'Finish now' }).click();
  await device.setAirplaneMode(false);

  await expect.poll(() => fetchRecords(user)).toMatchObject({ toolSessions: [{ tool: 'distance' }] });
});

test('starting a trial from a locked exercise returns to it unlocked', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });

  await page.getByRole('button', { name: 'Surf, Premium' }).click();
  await page.getByRole('button', { name: 'See Premium' }).click();
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Begin' })).toBeVisible();
});
