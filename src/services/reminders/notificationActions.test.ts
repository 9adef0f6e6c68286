import { buildBill } from '@/testing/moneyRecords';

import {
  buildCall,
  buildDailyTask,
  fireNotificationsAt,
  listScheduled,
  startReconciledPhone,
  toIso,
} from './testing/scheduling';

test('N1: Done twice, across a relaunch, completes one occurrence and opens one more', async () => {
  const phone = await startReconciledPhone({ item: [buildDailyTask()] });
  const notification = await fireNotificationsAt(phone, '01-12T08:00');

  await phone.device.notifications.sendResponse(notification, 'done');
  await phone.launch();
  await phone.device.notifications.sendResponse(notification, 'done');

  expect(phone.server.listRecords(phone.userId, 'item')).toMatchObject([
    { status: 'done', dueAt: toIso('01-12T08:00') },
    { status: 'open', dueAt: toIso('01-13T08:00') },
  ]);
});

test('Done on the early reminder of a later repeat completes that repeat', async () => {
  const task = { ...buildDailyTask(), reminder: { leadMinutes: 30 } };
  const phone = await startReconciledPhone({ item: [task] });
  const notification = await fireNotificationsAt(phone, '01-14T07:30');

  await phone.device.notifications.sendResponse(notification, 'done');

  expect(listScheduled(phone, 'task')[0].fireAt).toBe(toIso('01-15T07:30'));
});

test('Snooze that is reported twice while offline reminds once, an hour later', async () => {
  const phone = await startReconciledPhone({ item: [buildCall()] });
  const { notifications } = phone.device;
  phone.network.setOnline(false);
  const notification = await fireNotificationsAt(phone, '01-11T15:05');

  await Promise.all([
    notifications.sendResponse(notification, 'snooze'),
    notifications.sendResponse(notification, 'snooze'),
  ]);

  expect(listScheduled(phone, 'task')).toMatchObject([{ fireAt: toIso('01-11T16:05') }]);
  expect(notifications.presented.size).toBe(0);
});

test('Done does not restore a deleted task', async () => {
  const task = buildCall();
  const phone = await startReconciledPhone({ item: [task] });
  const notification = await fireNotificationsAt(phone, '01-11T15:00');
  phone.account.writer.deleteRecords('item', [task.id]);

  await phone.device.notifications.sendResponse(notification, 'done');

  expect(phone.listRecords('item')).toEqual([]);
});

test('"Mark as paid" pays the month of the notification', async () => {
  const bill = buildBill({ dueDay: 12 });
  const phone = await startReconciledPhone({ bill: [bill] });
  const notification = await fireNotificationsAt(phone, '02-01T10:00', 'bill');

  await phone.device.notifications.sendResponse(notification, 'done');

  expect(phone.listRecords('billPayment')).toMatchObject([{ billId: bill.id, month: '2027-01' }]);
});
