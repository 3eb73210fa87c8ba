import { test as baseTest, expect } from '@playwright/test';

import { Device } from './device';

interface Fixtures {
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone, with its own storage and connection. */
  secondDevice: Device;
}

export const test = baseTest.extend<Fixtures>({
  async device({ page }, provide) {
    const device = await Device.create(page);
    await provide(device);
    expectNoUncaughtErrors(device);
  },
  async secondDevice({ browser }, provide) {
    const device = await Device.create(await browser.newPage());
    await provide(device);
    await device.page.close();
    expectNoUncaughtErrors(device);
  },
});

function expectNoUncaughtErrors({ uncaughtErrors }: Device): void {
  const stackTraces = uncaughtErrors.map((error) => error.stack || error.message);
  expect(stackTraces, 'uncaught errors in the app').toEqual([]);
}

export { expect };
