import { TestAssistant } from '../support/assistant';
import { EMAIL, expect, getVisibleText, pressButton } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { buildItem } from '../support/records';
import { buildRoutine } from '../support/routines';
import { test } from './fixtures';

test('proposals', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const routine = buildRoutine(t('routines:examples.groceries'));
  const page = await app.openPhone({ path: '/proposals', records: { routine: [routine] } });
  await setNotificationPermission(page, { status: 'blocked' });
  await expect(getVisibleText(page, t('proposals:approve'))).toBeVisible();
  await captureScreen(page, 'proposals');
  await pressButton(page, t('proposals:approve'));
  await expect(getVisibleText(page, t('proposals:statuses.approved'))).toBeVisible();
  await captureScreen(page, 'proposals-approved');

  await app.setTime('2027-01-15T08:01:00+07:00');
  await expect(getVisibleText(page, t('proposals:approve'))).toBeVisible();
  await captureScreen(page, 'proposals-routine');
  await page.context().setOffline(true);
  await pressButton(page, t('proposals:approve'));
  await expect(getVisibleText(page, t('proposals:offline'))).toBeVisible();
  await captureScreen(page, 'proposals-offline');

  await app.setTime('2027-01-17T09:00:00+07:00');
  await getVisibleText(page, t('proposals:showChanges', { count: 2 })).click();
  await captureScreen(page, 'proposals-history');
});

test('a long proposal that becomes out of date', async ({ app, server, t, captureScreen }) => {
  const task = buildItem('task', 'Bayar DP rumah', { schedule: { date: '2027-01-12' } });
  const page = await app.openPhone({ path: '/proposals', records: { item: [task] } });
  await setNotificationPermission(page, { status: 'blocked' });
  await expect(getVisibleText(page, t('proposals:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'proposals-empty');

  const assistant = new TestAssistant(app, server, 'Desktop assistant with a long name (laptop)');
  const secondPage = await app.openPhone({ path: '/connect' });
  await secondPage.getByRole('textbox').fill(await assistant.startLinking());
  await pressButton(secondPage, t('connections:approval.approve'));
  const client = await assistant.finishLinking();
  await client.callTool({
    name: 'create_proposal',
    arguments: {
      summary: 'Pindahkan pembayaran DP ke Jumat siang, lalu mulai tabungan untuk pelunasan rumah.',
      changes: [
        { action: 'update_item', id: task.id, date: '2027-01-15', time: '13:00' },
        { action: 'add_savings_goal', title: 'Pelunasan rumah', amountRupiah: 1_250_000_000 },
      ],
    },
  });
  await expect(getVisibleText(page, t('proposals:approve'))).toBeVisible();
  await captureScreen(page, 'proposals-long');

  const session = await server.startSession(EMAIL);
  await server.pushRecords(session, { item: [{ ...task, dueDate: '2027-01-13' }] }, ['dueDate']);
  await getVisibleText(page, t('proposals:outdated.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'proposals-outdated');
});
