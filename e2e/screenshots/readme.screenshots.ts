import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import { themes } from '@/constants/theme';
import { expectMessagesLeft, sendChatMessage } from '@/e2e/support/companion';
import { test } from '@/e2e/support/fixtures';
import { createCheckIn } from '@/e2e/support/journal';
import { openSosStep } from '@/e2e/support/sos';
import { createUser } from '@/e2e/support/users';

const URGES = [2, 1, 3, 2, 4, 3, 3, 5, 7, 5, 4, 6, 8, 7];
const ANIMATION_DURATION_MS = 1500;
const STRIP_CSS = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 30px; background: ${themes.light.colors.border} }
  img { width: 292px; border-radius: 24px }`;

test.use({ locale: 'en-GB', viewport: { width: 390, height: 790 } });

async function createUserWithHistory() {
  const user = await createUser({ streakDays: 87 });
  for (const ageDays of [64, 23]) {
    const occurredAt = subHours(new Date(), ageDays * 24 + 9);
    await user.callApi(`PUT /relapses/${randomUUID()}`, { occurredAt, note: null });
  }
  for (const [index, urge] of URGES.entries()) {
    await createCheckIn(user, index + 1, { urge, mood: 5 - Math.round(urge / 3) });
  }
  return user;
}

test('readme strip', async ({ page, device, secondDevice }) => {
  const images: string[] = [];
  async function captureImage() {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const image = await page.screenshot({ path: `screenshots/readme-${images.length + 1}.png` });
    images.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  }
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 16, bottom: 8 } });

  await device.openApp({ user: await createUserWithHistory() });
  await captureImage();
  await openSosStep(page, 'Breathe');
  await captureImage();
  await device.navigate('Journey');
  await captureImage();
  await device.navigate('Companion');
  await sendChatMessage(page, 'Is there any point in repenting when I keep going back?');
  await expectMessagesLeft(page, 9);
  await captureImage();
  await device.navigate('Library');
  await page.getByRole('radio', { name: 'Hope' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureImage();

  await secondDevice.page.setContent(`<!doctype html><style>${STRIP_CSS}</style>${images.join('')}`);
  await secondDevice.page.locator('body').screenshot({ path: 'screenshots/readme-strip.png' });
});
