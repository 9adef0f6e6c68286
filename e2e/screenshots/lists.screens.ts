import { EMAIL, expect, getVisibleText, openTab, pressButton } from '../support/fixtures';
import { buildItem } from '../support/records';
import { test } from './fixtures';

const TYPES = ['task', 'grocery', 'appointment'];
const LONG_TITLE =
  'Urus perpanjangan sertifikat rumah senilai Rp1.250.000.000 di kantor pertanahan Jakarta Selatan';

test('lists', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const cancelled = { ...buildItem('task', 'Book hotel in Bandung'), status: 'cancelled' };
  const page = await app.openPhone({ path: '/lists', records: { item: [cancelled] } });
  for (const type of TYPES) {
    await openTab(page, t(`lists:${type}.segment`));
    await captureScreen(page, `lists-${type}`);
  }

  await getVisibleText(page, 'Weekly sync tim produk').click();
  await captureScreen(page, 'lists-form-edit');
  await pressButton(page, `${t('lists:form.date')}, ${t('dates.today')}`);
  await page.getByRole('radio', { name: t('dates.tomorrow') }).click();
  await pressButton(page, t('actions.save'));
  await captureScreen(page, 'lists-form-scope');
  await pressButton(page, t('lists:scope.occurrence'));

  await openTab(page, t('lists:task.segment'));
  await pressButton(page, t('lists:search.open'));
  await page.getByRole('searchbox').fill('book');
  await captureScreen(page, 'lists-search');
  for (const [title, status] of [
    ['Book the test', 'done'],
    [cancelled.title, 'cancelled'],
  ]) {
    await getVisibleText(page, title).click();
    await captureScreen(page, `lists-form-${status}`);
    await pressButton(page, t('actions.close'));
  }
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'lists-search-empty');
});

test('empty lists', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/lists' });
  for (const type of TYPES.toReversed()) {
    await openTab(page, t(`lists:${type}.segment`));
    await captureScreen(page, `lists-empty-${type}`);
  }

  await pressButton(page, t('lists:task.add'));
  await captureScreen(page, 'lists-form-new');
  await pressButton(page, t('dates.today'));
  await pressButton(page, t('actions.save'));
  await captureScreen(page, 'lists-form-error');

  await page.getByRole('textbox', { name: t('lists:form.title') }).fill('Bayar kos');
  await pressButton(page, t('actions.close'));
  await captureScreen(page, 'lists-form-discard');
  await pressButton(page, t('form.keepEditing'));
  await pressButton(page, t('actions.save'));
  await page.getByRole('checkbox', { name: 'Bayar kos' }).click();
  await expect(page.getByText(t('lists:task.finishedTitle'))).toBeVisible();
  await captureScreen(page, 'lists-finished');
});

test('lists with long text, offline', async ({ app, t, captureScreen }) => {
  const schedule = { date: '2027-01-06', time: '09:00', endTime: '11:30', repeat: 'weekly' };
  const item = TYPES.map((type) => buildItem(type, LONG_TITLE, { schedule, notes: LONG_TITLE }));
  item.push(
    buildItem('task', 'Minum obat', {
      schedule: { date: '2027-01-07', time: '08:00', repeat: 'daily' },
    }),
  );
  const page = await app.openPhone({ path: '/lists', records: { item } });
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.context().setOffline(true);
  for (const type of TYPES) {
    await openTab(page, t(`lists:${type}.segment`));
    await captureScreen(page, `lists-offline-${type}`);
  }

  await getVisibleText(page, LONG_TITLE).first().click();
  await captureScreen(page, 'lists-form-long');
});
