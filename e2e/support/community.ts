import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { pressButton } from './press-button';
import { createUser, type Session } from './users';

export const PARTNER_SCREEN = { screen: 'Community', params: { section: 'partner' } };

export async function publishPost(author: Session, text: string): Promise<string> {
  const id = randomUUID();
  await author.callApi('POST /posts', { id, text });
  return id;
}

export async function reportFromNewUsers(postId: string, userCount: number): Promise<void> {
  for (let index = 0; index < userCount; index += 1) {
    await (await createUser()).callApi(`POST /posts/${postId}/reports`, { reason: 'spam' });
  }
}

export function locateCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function submitPost(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await pressButton(page, 'Post');
}
