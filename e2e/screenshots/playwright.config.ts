import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'id', use: { locale: 'id-ID' } },
  ],
});
