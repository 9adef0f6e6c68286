import { readFile } from 'node:fs/promises';

import { EMAIL, expect, getVisibleText, openTab, pressButton, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/onboarding';
import { buildItem } from './support/records';

const TITLE = 'Perpanjang paspor';

function openSettings(app) {
  return app.openPhone({ path: '/settings', records: { item: [buildItem('task', TITLE)] } });
}

async function deleteAccount(page) {
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await pressButton(page, 'Delete my account');
}

async function countCacheEntries(page) {
  const state = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(state).split('/cache/').length - 1;
}

test('acceptance 12: deleting the account signs out, and the same email starts empty', async ({
  app,
  server,
}) => {
  const page = await openSettings(app);

  await deleteAccount(page);
  await expect(getVisibleText(page, 'Your account was deleted.')).toBeVisible();
  await signIn(page, server);
  await completeOnboarding(page);

  await openTab(page, 'Lists');
  await expect(page.getByRole('heading', { name: /^No tasks/ })).toBeVisible();
});

test('deleting the account signs out another device and erases its cache', async ({ app }) => {
  const page = await openSettings(app);
  const tablet = await app.openPhone({ path: '/lists' });
  await expect.poll(() => countCacheEntries(tablet)).toBeGreaterThan(0);

  await deleteAccount(page);

  await expect(getVisibleText(tablet, 'Your account was deleted.')).toBeVisible();
  await expect.poll(() => countCacheEntries(tablet)).toBe(0);
});

test('Export data shares the records as a JSON file', async ({ app }) => {
  const page = await openSettings(app);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export data' }).click();

  const { records } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(records).toMatchObject({ profile: [{ email: EMAIL }], item: [{ title: TITLE }] });
});
