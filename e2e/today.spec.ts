import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { getNotification, waitUntilScheduled } from './support/notifications';
import { buildItem } from './support/records';

const NEXT_MORNING = '2027-01-12T07:00:01+07:00';

async function openScheduledPhone(app, items, path = '/') {
  const page = await app.openPhone({ path, records: { item: items } });
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await waitUntilScheduled(page);
  return page;
}

function buildCall() {
  return buildItem('task', 'Call Budi', { schedule: { date: '2027-01-11', time: '15:00' } });
}

async function pressNotification(page, text, linkName) {
  await getNotification(page, text).getByRole('link', { name: linkName }).click();
}

test('acceptance 3: at 07:00 a notification arrives, and Today shows the summary with the task', async ({
  app,
}) => {
  const task = buildItem('task', 'Pay rent', { schedule: { date: '2027-01-12' } });
  const page = await openScheduledPhone(app, [task]);

  await app.setTime(NEXT_MORNING);
  await pressNotification(page, 'Morning summary Tasks: Pay rent', 'Open');

  await expect(page.getByRole('button', { name: 'Your 07:00 summary' })).toContainText(
    'Tasks: Pay rent',
  );
});

test('acceptance 4: with no items, the morning summary reads "Nothing due today"', async ({
  app,
}) => {
  const page = await openScheduledPhone(app, []);

  await app.setTime(NEXT_MORNING);
  await pressNotification(page, 'Morning summary Nothing due today', 'Open');

  await expect(getVisibleText(page, 'Your 07:00 summary')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing due today')).toBeVisible();
});

test('a summary tapped over another screen returns to the existing tabs', async ({ app }) => {
  const page = await openScheduledPhone(app, []);
  await pressButton(page, 'Settings');

  await app.setTime(NEXT_MORNING);
  await pressNotification(page, 'Morning summary', 'Open');

  await expect(page.getByRole('heading', { name: '12 January' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today', includeHidden: true })).toHaveCount(1);
});

test('offline, a snoozed reminder returns after an hour and Done completes it', async ({ app }) => {
  const page = await openScheduledPhone(app, [buildCall()], '/today');
  await page.context().setOffline(true);

  await app.setTime('2027-01-11T15:00:01+07:00');
  await pressNotification(page, 'Call Budi', 'Snooze 1 hour');
  await expect(getNotification(page, 'Call Budi')).toBeHidden();
  await app.setTime('2027-01-11T16:01:00+07:00');
  await pressNotification(page, 'Call Budi', 'Done');

  await expect(getVisibleText(page, '1 of 1 task done')).toBeVisible();
});

test('tapping a reminder opens its task', async ({ app }) => {
  const page = await openScheduledPhone(app, [buildCall()]);

  await app.setTime('2027-01-11T15:00:01+07:00');
  await pressNotification(page, 'Call Budi', 'Open');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call Budi');
});
