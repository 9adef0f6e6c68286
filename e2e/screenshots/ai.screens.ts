import { expect, getVisibleText, pressButton } from '../support/fixtures';
import { geminiFixtures, VALID_KEY } from '../support/gemini';
import { test as base } from './fixtures';

const test = base.extend(geminiFixtures);

test('AI choice', async ({ app, gemini, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/ai' });

  async function captureFailure(code, name) {
    await pressButton(page, t('ai:key.submit'));
    const title = t(`ai:failures.${code}.title`, { providerName: 'Gemini' });
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, name);
  }

  await expect(getVisibleText(page, t('ai:modes.builtin.label'))).toBeVisible();
  await captureScreen(page, 'ai');
  await getVisibleText(page, t('ai:modes.ownKey.label')).click();
  await captureScreen(page, 'ai-key');

  await page.getByLabel(t('ai:key.label')).fill('AIzaInvalid');
  await captureFailure('key_rejected', 'ai-key-rejected');
  await page.getByLabel(t('ai:key.label')).fill(VALID_KEY);
  gemini.error = { code: 402, status: 'RESOURCE_EXHAUSTED', message: 'No credit.' };
  await captureFailure('no_credit', 'ai-key-no-credit');
  gemini.error = { code: 503, status: 'UNAVAILABLE', message: 'The model is overloaded.' };
  await captureFailure('provider_unavailable', 'ai-key-outage');
  gemini.error = undefined;
  await page.context().setOffline(true);
  await captureFailure('offline', 'ai-key-offline');
  await page.context().setOffline(false);

  await page.route('**/ai/key/test', async (route) => {
    await captureScreen(page, 'ai-key-testing');
    await route.continue();
  });
  await pressButton(page, t('ai:key.submit'));
  await expect(getVisibleText(page, t('ai:key.saved'))).toBeVisible();
  await expect(getVisibleText(page, t('ai:key.saved'))).toBeHidden();
  await captureScreen(page, 'ai-key-saved');
  await pressButton(page, t('ai:savedKey.remove'));
  await captureScreen(page, 'ai-key-remove');
});
