import type { Route } from '@playwright/test';

import {
  exhaustFreeMessages,
  expectMessagesLeft,
  getChatInput,
  interceptChatSocket,
  seedChat,
  sendChatMessage,
} from '@/e2e/support/companion';
import { expect, test } from '@/e2e/support/fixtures';
import { createUser } from '@/e2e/support/users';

test.use({ locale: 'en-GB' });

test('companion: conversation', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Companion' });
  await expectMessagesLeft(page, 10);
  await device.captureScreen('companion-empty');

  await sendChatMessage(page, 'I slipped again. Is there any point in repenting when I keep going back?');
  await expectMessagesLeft(page, 9);
  await device.captureScreen('companion-reply');

  await getChatInput(page).fill('It has been a long week and I need to write it all down. '.repeat(36));
  await device.captureScreen('companion-too-long');
  await getChatInput(page).clear();

  await device.setAirplaneMode(true);
  await device.captureScreen('companion-offline');
  await device.setAirplaneMode(false);

  await page.getByRole('button', { name: 'Clear history' }).click();
  await device.captureScreen('companion-clear');
});

test('companion: crisis', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ sex: 'woman' }), screen: 'Companion' });
  await sendChatMessage(page, 'I don’t want to be here anymore');
  await expectMessagesLeft(page, 9);
  await device.captureScreen('companion-crisis');

  await page.getByRole('link', { name: 'Crisis help' }).click();
  await device.captureScreen('companion-crisis-help');
});

test('companion: typing and failure', async ({ page, device }) => {
  const user = await createUser();
  await seedChat(user, ['I can’t sleep']);
  const interception = await interceptChatSocket(page);
  await device.openApp({ user, screen: 'Companion' });
  await sendChatMessage(page, 'Mostly the exam on Monday');
  await device.captureScreen('companion-typing');

  await interception.closeSocket();
  await expect(page.getByText('No reply came.')).toBeVisible();
  await device.captureScreen('companion-failed');
});

test('companion: loading and error', async ({ page, device }) => {
  const historyRequest = new Promise<Route>((resolve) => void page.route('**/chat/messages*', resolve));
  await device.openApp({ user: await createUser(), screen: 'Companion' });
  await device.captureScreen('companion-loading');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await (await historyRequest).fulfill({ status: 500, headers, json: { code: 'internal_error' } });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await device.captureScreen('companion-error');

  await device.setAirplaneMode(true);
  await device.captureScreen('companion-offline-empty');
});

test('companion: daily limit', async ({ page, device }) => {
  const user = await createUser();
  await exhaustFreeMessages(user);
  await device.openApp({ user, screen: 'Companion' });
  await expect(page.getByText('No free messages left today')).toBeVisible();
  await device.captureScreen('companion-limit');
});
