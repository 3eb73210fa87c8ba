import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, WEB_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/find-chromium';
import type { DeviceOptions } from './e2e/support/fixtures';

export default defineConfig<DeviceOptions>({
  // All tests share one server, where partner matching and the feed connect their users.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright already disables background networking; this also stops DNS lookups.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: {
        deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
        fontScale: Number(process.env.TEXT_SCALE ?? 1),
      },
    },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 600_000 },
  ],
  webServer: [
    {
      name: 'api',
      cwd: 'server',
      command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT} --temporary-database`,
      url: `${API_URL}/health`,
      timeout: 120_000,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    { name: 'app', command: 'npx tsx e2e/support/serve-web-app.ts', url: WEB_URL, timeout: 900_000 },
  ],
});
