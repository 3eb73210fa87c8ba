import { test } from '@/e2e/support/fixtures';
import { createUser } from '@/e2e/support/users';

test('tools on the free tier', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Tools' });
  await device.captureScreen('tools');
  await page.getByRole('button', { name: /^Urge surfing/ }).click();
  await device.captureScreen('tools-locked');
});

const BUTTON_SEQUENCES = {
  box: ['Begin'],
  surf: ['Begin', 'Finish now', 'Continue'],
  grounding: ['Begin', 'I noticed one'],
  distance: ['Just once won’t matter', 'Begin', 'Let it drift'],
};

for (const [tool, buttonNames] of Object.entries(BUTTON_SEQUENCES)) {
  test(`${tool} player`, async ({ page, device }) => {
    const user = await createUser({ entitlement: 'active' });
    await device.openApp({ user, screen: 'ToolPlayer', params: { tool } });
    await page.getByRole('button', { name: 'Begin' }).waitFor();
    await device.captureScreen(`tools-${tool}-0`);
    for (const [index, name] of buttonNames.entries()) {
      await page.getByRole('button', { name }).click();
      await device.captureScreen(`tools-${tool}-${index + 1}`);
    }
  });
}
