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
import type { ChatMessagePage } from '@/api/endpoints.generated';

const CRISIS_MESSAGE = 'I relapsed and I dont want to be alive anymore';

test.use({ locale: 'en-GB' });

test('a question about repentance gets a citation chip that opens the stored source', async ({
  page,
  device,
}) => {
  const user = await createUser();
  await device.openApp({ user, screen: 'Companion' });

  await sendChatMessage(page, 'Is there any point in repenting when I keep going back?');
  await expectMessagesLeft(page, 9);
  const history = await user.callApi<ChatMessagePage>('GET /chat/messages');
  const source = await user.callApi<{ shortRef: string; arabic: string }>(
    `GET /sources/${history.items[0]?.citations[0]?.sourceId}`,
  );
  await page.getByRole('button', { name: source.shortRef }).click();

  await expect(page.getByText(source.arabic).filter({ visible: true })).toBeVisible();
});

test('the eleventh free message opens the paywall and stays in the draft', async ({ page, device }) => {
  const user = await createUser();
  await exhaustFreeMessages(user);
  await device.openApp({ user, screen: 'Companion' });

  await sendChatMessage(page, 'One more question');

  await expect(page.getByRole('heading', { name: 'Awwab Premium' })).toBeVisible();
  await expect(
    page.getByRole('link', { name: /crisis/i }).or(page.getByRole('button', { name: /crisis/i })),
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(getChatInput(page)).toHaveValue('One more question');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect
    .poll(async () => (await user.callApi<ChatMessagePage>('GET /chat/messages?limit=50')).items.length)
    .toBe(22);
});

test('an eleventh message in crisis shows guidance and no paywall', async ({ page, device }) => {
  const user = await createUser();
  await exhaustFreeMessages(user);
  await device.openApp({ user, screen: 'Companion' });

  await sendChatMessage(page, CRISIS_MESSAGE);

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeInViewport();
  await expect(page.getByRole('progressbar', { name: 'Rafiq is typing' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Awwab Premium' })).toBeHidden();
});

test('on a small phone the reply does not push the call button off the screen', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await device.openApp({ user: await createUser(), screen: 'Companion' });

  await sendChatMessage(page, CRISIS_MESSAGE);
  await expectMessagesLeft(page, 9);

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeInViewport({ ratio: 1 });
});

test('reopening the chat after crisis guidance shows the call button', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await device.openApp({ user: await createUser(), screen: 'Companion' });
  await sendChatMessage(page, CRISIS_MESSAGE);
  await expectMessagesLeft(page, 9);

  await device.openApp({ screen: 'Companion' });
  await expectMessagesLeft(page, 9);

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeInViewport({ ratio: 1 });
});

test('crisis help and SOS open from the chat in airplane mode', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Companion' });
  await device.setAirplaneMode(true);

  await expect(page.getByRole('button', { name: 'Start SOS' })).toBeVisible();
  await page.getByRole('link', { name: 'Crisis help' }).click();

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
});

test('a message that never reached the server survives a restart and is sent once', async ({
  page,
  device,
}) => {
  const user = await createUser();
  const interception = await interceptChatSocket(page);
  await device.openApp({ user, screen: 'Companion' });
  await sendChatMessage(page, 'Are you there?');
  await interception.closeSocket();
  await expect(page.getByText('No reply came.')).toBeVisible();

  interception.isDiscarding = false;
  await device.restartApp();
  await device.navigate('Companion');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expectMessagesLeft(page, 9);
  await expect(page.getByText('Are you there?')).toHaveCount(1);
  await expect(page.getByText('No reply came.')).toBeHidden();
});

test('the chat opens at its end, and scrolling back reaches the first message', async ({ page, device }) => {
  const user = await createUser({ entitlement: 'active' });
  await seedChat(user, ['The very first message', ...Array<string>(15).fill('Salam'), 'I feel alone']);
  await device.openApp({ user, screen: 'Companion' });
  const lastLine = page.getByText('Who could you send a simple salam to today?');
  await expect(lastLine).toBeInViewport();

  await lastLine.hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('The very first message')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('clearing the history empties it on the server too', async ({ page, device }) => {
  const user = await createUser({ sex: 'woman' });
  await device.openApp({ user, screen: 'Companion' });
  await page.getByRole('button', { name: 'I have an urge' }).click();
  await expectMessagesLeft(page, 9);

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByRole('button', { name: 'Delete all messages' }).click();

  await expect(page.getByRole('heading', { name: 'Salam, I’m Rafiqa' })).toBeVisible();
  expect(await user.callApi('GET /chat/messages')).toEqual({ items: [], nextCursor: null });
});
