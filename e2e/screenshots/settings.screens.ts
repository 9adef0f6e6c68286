import { expect, pressButton } from '../support/fixtures';
import { test } from './fixtures';

test('settings', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/settings' });
  const getRow = (key) => page.getByRole('button', { name: t(key) });
  await expect(getRow('settings:language')).toBeVisible();
  await captureScreen(page, 'settings');

  await getRow('settings:summaryTime').click();
  await captureScreen(page, 'settings-summary-time');
  await pressButton(page, t('actions.done'));

  await page.context().setOffline(true);
  await getRow('settings:export.title').click();
  await captureScreen(page, 'settings-offline', () =>
    getRow('settings:deletion.title').scrollIntoViewIfNeeded(),
  );

  await getRow('auth:signOut').click();
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, t('actions.cancel'));

  await getRow('settings:privacy.title').click();
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, t('actions.back'));

  await getRow('settings:deletion.title').click();
  await captureScreen(page, 'settings-delete-account');
});

test('a link to a missing record', async ({ app, captureScreen }) => {
  const page = await app.openPhone({ path: `/goal/${crypto.randomUUID()}` });
  await expect(page.getByRole('heading').first()).toBeVisible();
  await captureScreen(page, 'missing-record');
});
