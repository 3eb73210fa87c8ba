import { test } from '@/e2e/support/fixtures';
import { completeSos, openSosStep } from '@/e2e/support/sos';
import { createUser } from '@/e2e/support/users';

test('sos steps', async ({ page, device }) => {
  const whyText = 'I want to stand in prayer with a quiet heart, and be present for my family.';
  await device.openApp({ user: await createUser({ whyText }) });
  const nextButton = page.getByRole('button', { name: 'Next', exact: true });

  await openSosStep(page, 'Breathe');
  for (const name of ['sos-1-breathe', 'sos-2-ground', 'sos-3-remember']) {
    await device.captureScreen(name);
    await nextButton.click();
  }
  await page.getByRole('radio', { name: /^Make wudu/ }).click();
  await device.captureScreen('sos-4-redirect');
  await nextButton.click();
  await device.captureScreen('sos-5-reconnect');
});

test('sos: completion and a long why', async ({ page, device }) => {
  const whyText = 'I want my evenings back, and to wake for Fajr with nothing to hide. '.repeat(4).trim();
  await device.openApp({ user: await createUser({ whyText }) });
  await completeSos(page);
  await device.captureScreen('sos-completed');
  await openSosStep(page, 'Remember');
  await device.captureScreen('sos-3-remember-long');
});
