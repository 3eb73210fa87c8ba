import { test as baseTest, expect } from '@playwright/test';

import { Device } from './device';

export interface DeviceOptions {
  /** When set, the app sizes text as a phone with this text size setting does. */
  fontScale: number | undefined;
}

interface Fixtures extends DeviceOptions {
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone, with its own storage and connection. */
  secondDevice: Device;
}

export const test = baseTest.extend<Fixtures>({
  fontScale: [undefined, { option: true }],
  async device({ page, fontScale }, provide) {
    const device = await Device.create(page, fontScale);
    await provide(device);
    expectNoUncaughtErrors(device);
  },
  async secondDevice({ browser, fontScale }, provide) {
    const device = await Device.create(await browser.newPage(), fontScale);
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
