import type { Locator, Page } from '@playwright/test';

import { type ApiProxy, startApiProxy } from './api-proxy';
import { captureScreen } from './capture-screen';
import type { Session } from './users';

const AIRPLANE_MODE_KEY = 'e2e:airplane-mode';

interface OpenAppOptions {
  user?: Session;
  /** A route of the root stack, or a tab. */
  screen?: string;
  params?: object;
}

/** A phone: one browser context with its own storage and its own connection to the API. */
export class Device {
  readonly uncaughtErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly apiProxy: ApiProxy,
  ) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    page.on('close', () => apiProxy.close());
  }

  static async create(page: Page, fontScale?: number): Promise<Device> {
    const apiProxy = await startApiProxy();
    await page.addInitScript(
      ({ devSettings, airplaneModeKey }) => {
        Object.assign(globalThis, devSettings);
        Object.defineProperty(navigator, 'onLine', {
          get: () => localStorage.getItem(airplaneModeKey) !== 'true',
        });
      },
      {
        devSettings: { devApiUrl: apiProxy.url, devFontScale: fontScale },
        airplaneModeKey: AIRPLANE_MODE_KEY,
      },
    );
    return new Device(page, apiProxy);
  }

  /** Starts the app. With `user`, signs in and waits for the first sync. */
  async openApp({ user, screen, params }: OpenAppOptions = {}): Promise<void> {
    await this.restartApp();
    if (user) {
      const { userId, sessionToken, deviceToken } = user;
      await this.page.evaluate((session) => devApp.signIn(session), { userId, sessionToken, deviceToken });
    }
    if (screen) await this.navigate(screen, params);
  }

  /** A cold start: memory is lost, storage and the network state are kept. */
  async restartApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(
      () => (globalThis.devApp?.store.getState().session.storageStatus ?? 'loading') !== 'loading',
    );
  }

  /** Like "Clear storage" or a reinstallation on Android, it also erases the secure store. */
  async reinstallApp(): Promise<void> {
    await this.page.goto('/canvaskit.js');
    await this.page.evaluate(() => localStorage.clear());
    await this.restartApp();
  }

  async navigate(screen: string, params?: object): Promise<void> {
    await this.page.waitForFunction((name) => devApp.hasScreen(name), screen);
    await this.page.evaluate((route) => devApp.navigate(route.screen, route.params), { screen, params });
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    this.apiProxy.setBlocked(isEnabled);
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      { key: AIRPLANE_MODE_KEY, value: isEnabled },
    );
  }

  /** The API refuses this device's connections while the phone still reports a network. */
  setServerDown(isDown: boolean): void {
    this.apiProxy.setBlocked(isDown);
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Sets the phone's clock, which keeps running. The server's clock does not change. */
  async setClock(time: Date | string): Promise<void> {
    await this.page.clock.setSystemTime(time);
  }

  /** Skips ahead and fires each due timer once. Call `setClock` before `openApp` to enable it. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.page.clock.fastForward(durationMs);
  }

  captureScreen(name: string, scrollTarget?: Locator): Promise<void> {
    return captureScreen(this.page, name, scrollTarget);
  }
}
