import { expect, type Page } from '@playwright/test';

const STEP_TITLES = ['Breathe', 'Ground', 'Remember', 'Redirect', 'Reconnect'] as const;

/** Opens SOS from the current tab and presses Next until the step named `title` shows. */
export async function openSosStep(page: Page, title: (typeof STEP_TITLES)[number]): Promise<void> {
  await page.getByRole('button', { name: 'SOS', exact: true }).click();
  for (const stepTitle of STEP_TITLES) {
    await expect(page.getByRole('heading', { name: stepTitle, exact: true })).toBeVisible();
    if (stepTitle === title) return;
    await page.getByRole('button', { name: 'Next', exact: true }).click();
  }
}

export async function completeSos(page: Page): Promise<void> {
  await openSosStep(page, 'Reconnect');
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Yes, it eased' }).click();
}
