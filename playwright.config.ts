import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** Undefined selects Playwright's own Chromium. */
function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.map((directory) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/build.ts'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
