import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { attachEmailThroughApi, enterEmailAndCode } from './accounts';
import type { Device } from './device';
import { pressButton } from './press-button';
import { createUser } from './users';

export const PIN = '481516';

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  for (const digit of pin) await pressButton(page, digit);
}

/** Starts at "Choose a PIN", and returns the new recovery code. */
export async function completeLockSetup(page: Page): Promise<string> {
  await enterPin(page);
  await enterPin(page);
  await pressButton(page, 'Create a recovery code');
  const recoveryCode = await page.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  await pressButton(page, 'I’ve saved it');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Confirm code');
  await expect(page.getByText('App lock is on.')).toBeVisible();
  return recoveryCode;
}

/** Signs a new user with an email in on `device`, and turns the lock on. */
export async function createLockedAccount(device: Device) {
  const user = await createUser({ alias: 'StillRiver' });
  const email = await attachEmailThroughApi(user);
  await device.openApp({ user, screen: 'AppLockSetup' });
  const recoveryCode = await completeLockSetup(device.page);
  await expect.poll(() => user.callApi('GET /me')).toMatchObject({ hasPin: true });
  return { email, recoveryCode };
}

/** Locks an account, reinstalls the app and signs in by email as far as the PIN. Returns the recovery code. */
export async function openPinStepAfterReinstallation(device: Device): Promise<string> {
  const { email, recoveryCode } = await createLockedAccount(device);
  await device.reinstallApp();
  await device.navigate('EmailSignIn');
  await enterEmailAndCode(device.page, email);
  await pressButton(device.page, 'Sign in');
  await expect(device.page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  return recoveryCode;
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

export async function importFile(page: Page, content: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose file')]);
  await chooser.setFiles({
    name: 'my-data.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
