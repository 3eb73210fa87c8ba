import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { expect, test } from './support/fixtures';
import { createRelapse, downloadCertificate } from './support/journal';
import { createUser } from './support/users';

test('a streak of 7 days and 1 hour shows 7 days and has the 7-day certificate', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 7, streakHours: 1 }) });
  await expect(page.getByRole('img', { name: 'Current streak: 7 days, 1 hour' })).toBeVisible();

  await page.getByRole('tab', { name: 'Journey' }).click();
  await page.getByRole('tab', { name: 'Milestones' }).click();
  await page.getByRole('button', { name: /^7 days, earned/ }).click();

  await expect(page.getByRole('heading', { name: 'Seven steady days' })).toBeVisible();
});

test('a milestone reached offline is celebrated once', async ({ page, device }) => {
  const celebration = page.getByRole('button', { name: /^Thirty steady days/ });
  await device.setClock(new Date());
  await device.openApp({ user: await createUser({ streakDays: 29, streakHours: 23 }) });
  await device.setAirplaneMode(true);

  await device.advanceClock(hoursToMilliseconds(2));
  await celebration.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await device.restartApp();

  await expect(page.getByRole('img', { name: /^Current streak: 30 days/ })).toBeVisible();
  await expect(celebration).toBeHidden();
});

test('removing a past relapse restores the streak', async ({ page, device }) => {
  const user = await createUser({ streakDays: 40 });
  await createRelapse(user, 10, 'Logged by mistake');
  await device.openApp({ user, screen: 'Journey' });

  await page.getByRole('button', { name: /Logged by mistake$/ }).click();
  await page.getByRole('button', { name: 'Remove this slip' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('img', { name: 'Current streak: 40 days, 1 hour' })).toBeVisible();
});

test('the certificate prints on one page with its fonts, and markup in the alias stays text', async ({
  page,
  device,
  secondDevice,
}) => {
  const alias = '<b>&"x';
  const user = await createUser({ alias, streakDays: 365, entitlement: 'active' });
  await device.openApp({ user, screen: 'Certificate', params: { days: 365 } });
  await expect(page.getByText('part of Premium')).toBeHidden();

  const printPage = secondDevice.page;
  await printPage.setContent((await downloadCertificate(page, 'Save PDF')).toString());
  const pdf = (await printPage.pdf({ format: 'A4' })).toString('latin1');

  await expect(printPage.getByRole('heading', { level: 2 })).toHaveText(alias);
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  expect(pdf.match(/(?<=\/FontName \/\w+\+)[\w-]+/g)?.sort()).toEqual([
    'AmiriQuran-Regular',
    'PlusJakartaSans-ExtraBold',
    'PlusJakartaSans-Regular',
  ]);
});

test('a free user saves the certificate image after starting the trial', async ({ page, device }) => {
  await device.openApp({
    user: await createUser({ streakDays: 7 }),
    screen: 'Certificate',
    params: { days: 7 },
  });

  await page.getByRole('button', { name: 'Save image' }).click();
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  expect((await downloadCertificate(page, 'Save image')).toString('latin1', 1, 4)).toBe('PNG');
});
