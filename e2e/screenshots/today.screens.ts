import { EMAIL, expect, getVisibleText, NOW, openTab, pressButton } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { buildItem } from '../support/records';
import { test } from './fixtures';

const LONG_TITLE =
  'Tanda tangan akad KPR senilai Rp1.250.000.000 di kantor notaris Jakarta Selatan';

const SCROLL_DELAY_MS = 300;

async function scrollDown(page, distance) {
  await page.mouse.move(190, 500);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_DELAY_MS);
}

test('a full day', async ({ app, server, locale, t, captureScreen }) => {
  // The account exists before 07:00, so that the server writes today's summary.
  await app.setTime('2027-01-11T06:00:00+07:00');
  await server.seedDemoAccount(EMAIL);
  const session = await server.startSession(EMAIL);
  const profile = { id: session.userId, locale: locale.slice(0, 2) };
  await server.pushRecords(session, { profile: [profile] }, ['locale']);
  await app.setTime('2027-01-11T07:00:00+07:00');
  await app.setTime(NOW);
  const page = await app.openPhone({ path: '/today' });
  await expect(getVisibleText(page, t('today:checkIn.review'))).toBeVisible();
  await captureScreen(page, 'today');

  await scrollDown(page, 560);
  await captureScreen(page, 'today-agenda');
  await captureScreen(page, 'today-end', () => scrollDown(page, 5000));

  await scrollDown(page, -5000);
  await page.getByRole('button', { expanded: false }).first().click();
  await captureScreen(page, 'today-summary');
});

test('an empty day', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/today' });
  await expect(getVisibleText(page, t('today:nothingPlanned.title'))).toBeVisible();
  await captureScreen(page, 'today-empty');

  await setNotificationPermission(page, { areAlarmsExact: false });
  await captureScreen(page, 'today-inexact-alarms');

  await setNotificationPermission(page, { status: 'blocked' });
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('sync:offline.badge') })).toBeVisible();
  await captureScreen(page, 'today-offline-reminders-off');
});

test('long text', async ({ app, captureScreen }) => {
  const date = '2027-01-11';
  const item = [
    buildItem('appointment', 'Antar anak sekolah', { schedule: { date, time: '06:30' } }),
    buildItem('appointment', LONG_TITLE, { schedule: { date, time: '09:30', endTime: '11:00' } }),
    buildItem('appointment', 'Ulang tahun Mama', { schedule: { date } }),
    buildItem('task', LONG_TITLE, { schedule: { date } }),
  ];
  const page = await app.openPhone({ path: '/today', records: { item } });
  await expect(page.getByRole('checkbox', { name: LONG_TITLE })).toBeVisible();
  await captureScreen(page, 'today-long');
});

test('a finished day', async ({ app, captureScreen }) => {
  const item = [buildItem('task', 'Bayar kos', { schedule: { date: '2027-01-11' } })];
  const page = await app.openPhone({ path: '/today', records: { item } });
  await page.getByRole('checkbox', { name: 'Bayar kos' }).click();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await captureScreen(page, 'today-done');
});

test('unsaved cards', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone();
  await pressButton(page, t('chat:empty.examples.grocery'));
  await openTab(page, t('tabs.today'));
  await expect(page.getByRole('tab', { name: t('chat:cards.unsaved') })).toBeVisible();
  await captureScreen(page, 'today-unsaved-cards');
});
