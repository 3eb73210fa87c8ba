import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { callApi } from './call-api';
import { pressButton } from './press-button';
import type { Session } from './users';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readEmailCode(email: string): Promise<string> {
  const { items } = await callApi<{ items: { body: string }[] }>(
    `GET /dev/mail?to=${encodeURIComponent(email)}`,
  );
  const code = /code=(\d{6})/.exec(items[0]?.body ?? '')?.[1];
  if (code === undefined) throw new Error(`The latest email to ${email} has no code`);
  return code;
}

export async function attachEmailThroughApi(user: Session): Promise<string> {
  const email = createEmailAddress();
  await callApi('POST /auth/email-codes', { email });
  await user.callApi('PUT /me/email', { email, code: await readEmailCode(email) });
  return email;
}

export async function submitBirthYear(page: Page, age: number): Promise<void> {
  await page.getByRole('textbox', { name: 'Year of birth' }).fill(String(new Date().getUTCFullYear() - age));
  await pressButton(page, 'Continue');
}

/** Starts at the address step, and stops with the code typed but not submitted. */
export async function enterEmailAndCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readEmailCode(email));
}

export async function answerAboutStep(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Alias' }).fill('QuietCedar');
  await page.getByRole('radio', { name: 'Man', exact: true }).click();
  await page.getByRole('radio', { name: 'Sunni' }).click();
  await pressButton(page, 'Continue');
}

export async function chooseCity(page: Page): Promise<void> {
  await pressButton(page, /Choose your city/);
  await page.getByRole('searchbox', { name: 'Search for a city' }).fill('Birmingham');
  await pressButton(page, /^Birmingham, UK/);
}

/** Goes from Welcome to the first step of onboarding. */
export async function signUpAnonymously(page: Page): Promise<void> {
  await pressButton(page, 'Begin');
  await submitBirthYear(page, 30);
  await pressButton(page, 'Continue anonymously');
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
}
