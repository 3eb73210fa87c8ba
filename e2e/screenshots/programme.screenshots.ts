import { LESSONS } from '@/data/lessons';
import { test } from '@/e2e/support/fixtures';
import { pressButton } from '@/e2e/support/press-button';
import { uploadPatternHistory } from '@/e2e/support/programme';
import { openSosStep } from '@/e2e/support/sos';
import { createUser } from '@/e2e/support/users';

test('lessons', async ({ page, device }) => {
  const user = await createUser({ streakDays: 20 });
  await uploadPatternHistory(user, 14);
  for (const { id } of LESSONS.slice(0, 2)) {
    await user.callApi(`PUT /lesson-completions/${id}`, { completedAt: new Date() });
  }
  await device.openApp({ user });

  await device.captureScreen('programme-home', page.getByText('Your week in review'));
  await pressButton(page, 'See all: Your path');
  await device.captureScreen('programme-path');
  await pressButton(page, /^3\. /);
  await device.captureScreen('programme-lesson-1-article');
  await device.captureScreen('programme-lesson-2-key-idea', page.getByText('Take this with you'));
  await pressButton(page, 'Continue');
  await device.captureScreen('programme-lesson-3-reflection');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox').first().click();
  await device.captureScreen('programme-lesson-4-exercise');
  await pressButton(page, 'Complete lesson');
  await device.captureScreen('programme-lesson-5-summary');
});

test('patterns and plans', async ({ page, device }) => {
  const user = await createUser({ streakDays: 60 });
  await device.openApp({ user, screen: 'Patterns' });
  await device.captureScreen('programme-patterns-empty');
  await uploadPatternHistory(user, 50);
  await page.getByText('Urges have been easing').waitFor();
  await device.captureScreen('programme-patterns');
  await device.captureScreen('programme-patterns-trend', page.getByText('Urges have been easing'));

  await pressButton(page, /^Your plan/);
  await device.captureScreen('programme-plans-empty');
  await pressButton(page, 'Add to my plan');
  await pressButton(page, 'Add a plan');
  await page.getByRole('radio', { name: 'My own words' }).first().click();
  await page.getByLabel('The situation').fill('I get home from a late shift and everyone is already asleep');
  await page.getByRole('radio', { name: 'Make wudu' }).click();
  await device.captureScreen('programme-plan-editor');
  await pressButton(page, 'Save');
  await device.captureScreen('programme-plans');
  await pressButton(page, /^Trusted person/);
  await page.getByLabel('Name', { exact: true }).fill('Bilal');
  await pressButton(page, 'Save');
  await device.captureScreen('programme-trusted-person');
  await page.getByLabel('Phone number').fill('07700 900123');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Trusted person, Bilal' }).waitFor();

  await device.navigate('Journey');
  await device.captureScreen('programme-journey', page.getByRole('button', { name: /^Lesson 1/ }));
  await openSosStep(page, 'Redirect');
  await page.getByRole('radio').first().click();
  await device.captureScreen('programme-sos-redirect');
  await pressButton(page, 'Next');
  await device.captureScreen('programme-sos-reconnect');
  await pressButton(page, 'Finish');
  await device.captureScreen('programme-sos-question');
  await pressButton(page, 'Not yet');
  await device.captureScreen('programme-sos-not-eased');
});

test('relapse review', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 9, sex: 'woman' }) });
  await pressButton(page, 'I slipped');
  await pressButton(page, 'Start a new streak');
  await device.captureScreen('programme-review-0-offer');
  await pressButton(page, /^Learn from it/);
  await page.getByRole('radio', { name: 'Loneliness' }).click();
  await device.captureScreen('programme-review-1-trigger');
  await pressButton(page, 'Next');
  await device.captureScreen('programme-review-2-plan');
  await pressButton(page, 'Save to my plan');
  await device.captureScreen('programme-review-3-prayer');
});
