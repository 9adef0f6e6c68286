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
  await getRow('settings:deletion.title').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');

  await getRow('settings:privacy.title').click();
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, t('actions.back'));

  await getRow('settings:deletion.title').click();
  await captureScreen(page, 'settings-delete-account');
});
