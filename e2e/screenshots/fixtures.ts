import path from 'node:path';

import { createInstance } from 'i18next';

import { en } from '../../src/i18n/en';
import { id } from '../../src/i18n/id';
import { ROOT_DIRECTORY } from '../support/build';
import { test as base } from '../support/fixtures';

const RENDER_DELAY_MS = 250;

// The last variant is the default one, in which the test goes on.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 800, textPercent: 200 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Also waits for a render that blocks the page, which a timeout would not. */
async function waitForPaint(page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
  );
}

export const test = base.extend({
  /** Translates a key such as `auth:email` into the project's language. */
  t: async ({ locale }, runTest) => {
    const options = { resources: { en, id }, lng: locale, interpolation: { escapeValue: false } };
    await runTest(await createInstance().init({ ...options, defaultNS: 'common' }));
  },

  /**
   * Writes screenshots/<language>-<theme>-<width>[-large]/<name>.png for each variant.
   * `restoreScroll` runs before each one, because a resize moves the content.
   */
  captureScreen: async ({ locale }, runTest) => {
    await runTest(async (page, name, restoreScroll = undefined) => {
      for (const { colorScheme, width, height, textPercent = 100 } of VARIANTS) {
        // The dev entry point derives the font scale from this at the resize below.
        await page.evaluate(
          (size) => (document.documentElement.style.fontSize = size),
          `${textPercent}%`,
        );
        await page.emulateMedia({ colorScheme });
        // react-native-web misses a theme change that comes in the same frame as a resize.
        await waitForPaint(page);
        await page.setViewportSize({ width, height });
        await waitForPaint(page);
        await page.waitForTimeout(RENDER_DELAY_MS);
        await restoreScroll?.();
        const suffix = textPercent > 100 ? '-large' : '';
        const variant = `${locale.slice(0, 2)}-${colorScheme}-${width}${suffix}`;
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
        });
      }
    });
  },
});
