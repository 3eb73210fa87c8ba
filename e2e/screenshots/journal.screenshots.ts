import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import { createCheckIn, createRelapse, downloadCertificate, getJournalField } from '@/e2e/support/journal';
import { createUser } from '@/e2e/support/users';

const URGES = [2, 0, 3, null, 5, 4, 3, 7, null, null, 5, 6, 8, 7, 6, 9, 5, 7];
const JOURNAL =
  'Left the phone in the kitchen after Isha and read for a while. The urge came at about eleven, and it passed sooner than I expected. الحمد لله';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(10, 400);
  await page.mouse.wheel(0, distance);
}

test('check-in', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ sex: 'woman' }), screen: 'CheckIn' });
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await device.captureScreen('check-in-invalid');

  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'Late night' }).click();
  await page.getByRole('radio', { name: '4' }).click();
  await device.captureScreen('check-in');

  await page.getByRole('button', { name: 'Add your own trigger' }).click();
  await page.getByRole('textbox', { name: 'Trigger' }).fill('Exam week');
  await device.captureScreen('check-in-trigger');

  await page.getByRole('button', { name: 'Add trigger' }).click();
  await page.getByRole('checkbox', { name: 'Excused today' }).click();
  await getJournalField(page).fill(JOURNAL);
  await scrollDown(page, 2000);
  await device.captureScreen('check-in-excused');

  await device.restartApp();
  await device.navigate('CheckIn');
  await device.captureScreen('check-in-draft');

  await device.navigate('Settings');
  await page.getByRole('button', { name: /^Check-in reminder/ }).click();
  await page.getByRole('switch', { name: 'Remind me daily' }).click();
  await device.captureScreen('check-in-reminder');
});

test('journey on the first day', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Journey' });
  await device.captureScreen('journey-empty');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await device.captureScreen('journal-empty');
});

test('journey with a history', async ({ page, device }) => {
  const user = await createUser({ streakDays: 95 });
  await createRelapse(user, 90);
  await createRelapse(user, 49, 'Stayed up scrolling after a long shift.');
  await createRelapse(user, 7, JOURNAL);
  for (const [ageDays, urge] of URGES.entries()) {
    if (urge === null) continue;
    const details = ageDays % 2 === 0 && { journal: JOURNAL, triggers: ['late_night', 'Exam week'] };
    await createCheckIn(user, ageDays, { urge, mood: 5 - Math.floor(urge / 2), ...details });
  }
  await device.openApp({ user });
  await device.captureScreen('milestones-celebration');

  await device.navigate('Journey');
  await device.captureScreen('journey');
  await scrollDown(page, 500);
  await device.captureScreen('journey-calendar');
  await device.navigate('PastStreaks');
  await device.captureScreen('journey-past-streaks');
  await page.getByRole('button', { name: /long shift/ }).click();
  await device.captureScreen('journey-relapse');

  await device.restartApp();
  await device.navigate('Journey', { section: 'milestones' });
  await device.captureScreen('milestones');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await device.captureScreen('journal');
  await page.getByRole('tab', { name: '90 days' }).click();
  await device.captureScreen('journal-quarter');
  await page.getByRole('searchbox').fill('expected');
  await device.captureScreen('journal-search');
  await page.getByRole('button', { name: /^Today, / }).click();
  await device.captureScreen('journal-entry');
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await device.captureScreen('journal-deletion');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await device.navigate('Certificate', { days: 30 });
  await device.captureScreen('certificate-free');
});

test('certificate exports', async ({ page, device, secondDevice }) => {
  const user = await createUser({ alias: 'WanderingMountainOak', streakDays: 365, entitlement: 'active' });
  await device.openApp({ user, screen: 'Certificate', params: { days: 365 } });
  await expect(page.getByText('part of Premium')).toBeHidden();
  await device.captureScreen('certificate');

  await writeFile('screenshots/certificate-export.png', await downloadCertificate(page, 'Save image'));
  await secondDevice.page.setContent((await downloadCertificate(page, 'Save PDF')).toString());
  await secondDevice.page.pdf({ format: 'A4', path: 'screenshots/certificate-export.pdf' });
});

test('journey details without a record', async ({ device }) => {
  await device.openApp({ user: await createUser(), screen: 'PastStreaks' });
  await device.captureScreen('journey-past-streaks-empty');
  await device.navigate('EditRelapse', { relapseId: 'unknown' });
  await device.captureScreen('journey-relapse-missing');
  await device.navigate('JournalEntry', { localDate: '2020-01-01' });
  await device.captureScreen('journal-entry-missing');
  await device.navigate('Certificate', { days: 90 });
  await device.captureScreen('certificate-locked');
});
