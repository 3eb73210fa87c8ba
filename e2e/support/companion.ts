import { expect, type Locator, type Page } from '@playwright/test';
import { io } from 'socket.io-client';

import { API_URL } from './addresses';
import type { Session } from './users';

/** Sends `texts` straight to the API, and waits for each reply. */
export async function seedChat({ sessionToken }: Session, texts: string[]): Promise<void> {
  const socket = io(API_URL, { transports: ['websocket'], forceNew: true, auth: { token: sessionToken } });
  for (const text of texts) {
    await new Promise((resolve) => socket.once('chat:done', resolve).emit('chat:send', { text }));
  }
  socket.disconnect();
}

export function exhaustFreeMessages(user: Session): Promise<void> {
  return seedChat(user, Array<string>(10).fill('Salam'));
}

export function getChatInput(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Message Rafiq/ });
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await getChatInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function expectMessagesLeft(page: Page, messageCount: number): Promise<void> {
  await expect(page.getByText(`${messageCount} of 10 free messages left today`)).toBeVisible();
}

/** Discards the app's `chat:send` events while `isDiscarding`. Call it before the app opens. */
export async function interceptChatSocket(page: Page) {
  const interception = { isDiscarding: true, closeSocket: (): Promise<void> => Promise.resolve() };
  await page.routeWebSocket(/socket\.io/, (appSocket) => {
    const serverSocket = appSocket.connectToServer();
    interception.closeSocket = () => appSocket.close();
    appSocket.onMessage((message) => {
      if (!(interception.isDiscarding && message.includes('chat:send'))) serverSocket.send(message);
    });
  });
  return interception;
}
