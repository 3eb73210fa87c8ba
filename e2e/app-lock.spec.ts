import { answerAboutStep, chooseCity, signUpAnonymously } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { completeLockSetup, enterPin } from './support/privacy';
import { createUser } from './support/users';

test('the lock is offered once after onboarding, and then comes before any content', async ({
  page,
  device,
}) => {
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);
  await chooseCity(page);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Your why/);
  await pressButton(page, 'Begin my journey');
  await pressButton(page, 'Set a PIN');
  await completeLockSetup(page);

  await device.restartApp();

  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  await expect(page.getByText(/QuietCedar/)).toHaveCount(0);
  await enterPin(page);
  await expect(page.getByRole('img', { name: /^Current streak/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set a PIN' })).toHaveCount(0);
});

test('the timeout hides an open sheet, whose text is still there after unlocking', async ({
  page,
  device,
}) => {
  await device.setClock(new Date());
  await device.openApp({ user: await createUser({ streakDays: 3 }), screen: 'AppLockSetup' });
  await completeLockSetup(page);
  await pressButton(page, 'I slipped');
  const noteField = page.getByLabel(/^What led up to it/);
  await noteField.fill('Alone after midnight');

  await device.setAppState('background');
  await device.advanceClock(61_000);
  await device.setAppState('active');

  await expect(noteField).toBeHidden();
  await enterPin(page);
  await expect(noteField).toBeInViewport();
  await expect(noteField).toHaveValue('Alone after midnight');
});

test('a notification opens its screen only after the PIN', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'AppLockSetup' });
  await completeLockSetup(page);
  await device.navigate('AppLockOptions');
  await enterPin(page);
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await device.setAppState('background');

  await page.evaluate(() => fakeReminders?.simulateTap?.('prayerTimes'));
  await device.setAppState('active');

  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
  await enterPin(page);
  await expect(page.getByRole('heading', { name: 'London' })).toBeVisible();
});

test('the recovery code resets a forgotten PIN in airplane mode', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'AppLockSetup' });
  const recoveryCode = await completeLockSetup(page);
  await device.setAirplaneMode(true);
  await device.restartApp();

  await pressButton(page, 'Forgot PIN');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode.toLowerCase());
  await pressButton(page, 'Continue');
  await enterPin(page, '222333');
  await enterPin(page, '222333');

  await expect(page.getByRole('img', { name: /^Current streak/ })).toBeVisible();
});
