import { pressButton } from './support/accounts';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

function listStoredStreaks({ page }: Device) {
  return page.evaluate(() =>
    Object.values(devApp.store.getState().records.partitions)
      .flatMap(({ streaks = [] }) => streaks)
      .sort((left, right) => left.id.localeCompare(right.id)),
  );
}

test('relapses logged offline on two devices converge when they arrive in reverse order', async ({
  device,
  secondDevice,
}) => {
  const user = await createUser({ streakDays: 12 });
  for (const phone of [device, secondDevice]) {
    await phone.openApp({ user });
    await phone.setAirplaneMode(true);
    await pressButton(phone.page, 'I slipped');
    await pressButton(phone.page, 'Start a new streak');
    await pressButton(phone.page, 'Done');
  }

  await secondDevice.setAirplaneMode(false);
  await expect.poll(() => listStoredStreaks(secondDevice)).toHaveLength(2);
  await device.setAirplaneMode(false);

  await expect.poll(() => listStoredStreaks(device)).toHaveLength(3);
  await expect.poll(() => listStoredStreaks(secondDevice)).toEqual(await listStoredStreaks(device));
});

test('a request that gets no answer for 15 seconds shows the offline banner', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await page.route('**/sync/changes*', () => undefined);

  await device.restartApp();

  await expect(page.getByText('You’re offline')).toBeVisible({ timeout: 25_000 });
});
