import { EMAIL, expect, pressButton } from '../support/fixtures';
import { test } from './fixtures';

test('sign-in', async ({ app, t, captureScreen }) => {
  const page = await app.openSignedOutPhone();
  const emailField = page.getByRole('textbox', { name: t('auth:email') });
  await expect(emailField).toBeVisible();
  await captureScreen(page, 'auth-email');

  await emailField.fill(EMAIL);
  await page.context().setOffline(true);
  await pressButton(page, t('auth:sendCode'));
  await expect(page.getByText(t('sync:failures.offline'))).toBeVisible();
  await captureScreen(page, 'auth-offline');

  await page.context().setOffline(false);
  await pressButton(page, t('auth:sendCode'));
  await page.getByRole('textbox', { name: t('auth:code') }).fill('407');
  await captureScreen(page, 'auth-code');

  await page.getByRole('textbox', { name: t('auth:code') }).fill('407912');
  await expect(page.getByText(t('auth:failures.code_invalid'))).toBeVisible();
  await captureScreen(page, 'auth-code-refused');
});

test('sync status', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone();
  await expect(page.getByRole('tab', { name: t('tabs.chat') })).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, t('sync:offline.badge'));
  await captureScreen(page, 'sync-offline');
});

test('first sync', async ({ app, server, t, captureScreen }) => {
  const page = await app.openSignedOutPhone();
  await page.route(/\/sync(\?|$)/, () => undefined);
  await page.getByRole('textbox', { name: t('auth:email') }).fill(EMAIL);
  await pressButton(page, t('auth:sendCode'));
  const codeField = page.getByRole('textbox', { name: t('auth:code') });
  await expect(codeField).toBeVisible();
  await codeField.fill(await server.getSignInCode(EMAIL));
  await expect(page.getByText(t('sync:firstSync'))).toBeVisible();
  await captureScreen(page, 'sync-first');

  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('sync:firstSyncFailed'))).toBeVisible();
  await captureScreen(page, 'sync-first-failed');
});
