import { expect, test } from './support/fixtures';
import { completeSos, openSosStep } from './support/sos';
import { createUser, fetchRecords, type Session } from './support/users';

async function listSosSessions(user: Session) {
  return (await fetchRecords(user)).sosSessions;
}

test('SOS runs all five steps in airplane mode and syncs its session once online', async ({
  page,
  device,
}) => {
  const user = await createUser();
  await device.openApp({ user });
  await device.setAirplaneMode(true);

  await completeSos(page);
  expect(await listSosSessions(user)).toEqual([]);
  await device.setAirplaneMode(false);

  await expect.poll(() => listSosSessions(user)).toMatchObject([{ stepsCompleted: 5, outcome: 'completed' }]);
});

test('a cold start with the server down renders Home and opens SOS', async ({ page, device }) => {
  await device.openApp({
    user: await createUser({ streakDays: 12, whyText: 'To be present for my family.' }),
  });
  device.setServerDown(true);

  await device.restartApp();

  await expect(page.getByRole('img', { name: 'Current streak: 12 days, 1 hour' })).toBeVisible();
  await openSosStep(page, 'Remember');
  await expect(page.getByText('To be present for my family.')).toBeVisible();
});

test('an SOS interrupted by a killed app is logged as abandoned', async ({ page, device }) => {
  const user = await createUser();
  await device.openApp({ user });
  await device.setAirplaneMode(true);
  await openSosStep(page, 'Remember');
  await expect(page.getByRole('timer')).not.toContainText('20');

  await device.restartApp();
  await device.setAirplaneMode(false);

  await expect.poll(() => listSosSessions(user)).toMatchObject([{ stepsCompleted: 2, outcome: 'abandoned' }]);
});

test('SOS opens with one tap from every tab', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });

  for (const name of ['Home', 'Journey', 'Companion', 'Community', 'Library']) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('button', { name: 'SOS', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Breathe' })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('SOS stays on screen at the end of Home', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 20 }) });
  await page.getByRole('heading', { name: /^Today’s (ayah|hadith|dua)/ }).scrollIntoViewIfNeeded();

  const pinnedButton = page.getByText('SOS', { exact: true }).last();
  await expect(pinnedButton).toBeInViewport();
  await pinnedButton.click();

  await expect(page.getByRole('heading', { name: 'Breathe' })).toBeVisible();
});
