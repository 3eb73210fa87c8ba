import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { subHours } from 'date-fns/subHours';

import {
  answerAboutStep,
  chooseCity,
  createEmailAddress,
  enterEmailAndCode,
  signUpAnonymously,
  submitBirthYear,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { completeSos } from './support/sos';

test('a 16-year-old cannot sign up', async ({ page, device }) => {
  await device.openApp();
  await pressButton(page, 'Begin');

  await submitBirthYear(page, 16);

  await expect(page.getByRole('heading', { name: 'Awwab is for ages 18 and over' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Continue/ })).toHaveCount(0);
});

test('SOS runs in airplane mode on a fresh install', async ({ page, device }) => {
  await device.openApp();
  await device.setAirplaneMode(true);

  await completeSos(page);

  await expect(page.getByRole('button', { name: 'Begin' })).toBeVisible();
});

test('the terms open before an account exists', async ({ page, device }) => {
  await device.openApp();
  await pressButton(page, 'Begin');
  await submitBirthYear(page, 30);

  await page.getByRole('link', { name: 'Terms' }).click();

  await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
});

test('a new streak counts from the device’s clock when that is behind', async ({ page, device }) => {
  await device.setClock(subHours(new Date(), 5));
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);
  await chooseCity(page);
  for (const name of ['Continue', /^Your why/, 'Begin my journey', 'No thanks'])
    await pressButton(page, name);

  await device.advanceClock(hoursToMilliseconds(2.5));

  await expect(page.getByRole('img', { name: 'Current streak: 0 days, 2 hours' })).toBeVisible();
});

test('a new member signs up anonymously and reaches a streak that survives a restart', async ({
  page,
  device,
}) => {
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);
  await chooseCity(page);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Your why/);
  await page.getByRole('textbox', { name: 'Your why' }).fill('For my family');
  await pressButton(page, 'Begin my journey');
  const streakRing = page.getByRole('img', { name: 'Current streak: 0 days, 0 hours' });
  await expect(streakRing).toBeVisible();

  device.setServerDown(true);
  await device.restartApp();

  await expect(streakRing).toBeVisible();
});

test('onboarding keeps typed answers when the app is killed', async ({ page, device }) => {
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);
  await chooseCity(page);

  await device.restartApp();

  await expect(page.getByRole('textbox', { name: 'Alias' })).toHaveValue('QuietCedar');
});

test('signing in with an unknown email passes the age gate before it creates an account', async ({
  page,
  device,
}) => {
  await device.openApp();
  await pressButton(page, 'I already have an account');
  await pressButton(page, 'Continue with email');
  await enterEmailAndCode(page, createEmailAddress());
  await pressButton(page, 'Sign in');

  await submitBirthYear(page, 30);

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
});

test('scrolls the opened onboarding step into view on a small phone', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);
  await chooseCity(page);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Earlier' }).waitFor();

  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Your why' })).toBeInViewport({ ratio: 1 });
});
