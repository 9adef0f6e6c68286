import { EMAIL, expect, getVisibleText, pressButton } from '../support/fixtures';
import { test } from './fixtures';

const LONG_NAME = 'Ibu Raden Ayu Kusumawardhani Notonegoro (notaris rumah Cilandak)';

test('memory', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone({ path: '/memory' });
  await expect(getVisibleText(page, 'Rina')).toBeVisible();
  await captureScreen(page, 'memory');
  await getVisibleText(page, 'Rina').click();
  await captureScreen(page, 'memory-form-edit');
  await pressButton(page, t('actions.close'));
  await page.getByRole('searchbox').fill('paspor');
  await captureScreen(page, 'memory-no-matches');

  await page.context().setOffline(true);
  await pressButton(page, t('memory:add'));
  await pressButton(page, t('actions.save'));
  await captureScreen(page, 'memory-form-error');
  await page.getByRole('textbox', { name: t('memory:form.name') }).fill(LONG_NAME);
  await page
    .getByRole('textbox', { name: t('memory:form.facts') })
    .fill('Mengurus akta jual beli senilai Rp1.250.000.000\n'.repeat(4));
  await pressButton(page, t('actions.save'));
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'memory-long-offline');
});

test('empty memory', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/memory' });
  await expect(getVisibleText(page, t('memory:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'memory-empty');
});
