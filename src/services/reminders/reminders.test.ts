import { completeItem } from '@/domain/items';
import { buildRecord, buildTask, NOW, startPhone, TestPhone, TIME_ZONE } from '@/testing/phone';

/** `localTime` is `MM-DDTHH:mm` of 2027, in Jakarta. */
const toIso = (localTime) => new Date(`2027-${localTime}+07:00`).toISOString();
const waitForReconciliation = () => jest.advanceTimersByTimeAsync(1000);

const buildCall = (time = '15:00') =>
  buildTask('Call Budi', { schedule: { date: '2027-01-11', time } });
const buildDailyTask = () =>
  buildTask('Vitamin', { schedule: { date: '2027-01-12', time: '08:00', repeat: 'daily' } });
const buildBill = () =>
  buildRecord({
    name: 'Listrik',
    amountMinor: 45_000_000,
    currency: 'IDR',
    dueDay: 12,
    startMonth: '2027-01',
  });
const buildProposal = (fields = {}) =>
  buildRecord({
    clientId: null,
    routineId: null,
    proposerName: 'Claude',
    summary: 'Add a run',
    idea: null,
    changes: [{ entity: 'item', operation: 'create', record: buildTask('Run'), fields: [] }],
    status: 'pending',
    expiresAt: toIso('01-13T10:00'),
    ...fields,
  });

async function startReconciledPhone(records = {}) {
  const phone = await startPhone(records);
  await waitForReconciliation();
  return phone;
}

function listScheduled(phone, kind) {
  return [...phone.device.notifications.scheduled.values()]
    .filter(({ target }) => target.kind === kind)
    .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

/** Moves the clock without running the app, and returns the last notification of `kind`. */
async function fireNotificationsAt(phone, localTime, kind = 'task') {
  jest.setSystemTime(new Date(toIso(localTime)));
  await phone.device.notifications.fireDueNotifications();
  return phone.device.notifications.history.findLast(({ target }) => target.kind === kind);
}

function listSummaryDates(phone) {
  return phone.device.notifications.history.flatMap(({ target }) =>
    target.kind === 'summary' ? target.date : [],
  );
}

async function setSummaryTime(phone, summaryTime) {
  phone.account.writer.updateRecords('profile', [phone.userId], { summaryTime });
  await waitForReconciliation();
}

async function changeTimeZone(phone, timeZone) {
  phone.device.timeZone = timeZone;
  phone.device.enterForeground();
  await waitForReconciliation();
}

describe('reconciliation', () => {
  test('a task added offline is scheduled', async () => {
    const phone = await startReconciledPhone();
    phone.network.setOnline(false);

    phone.account.writer.saveRecord('item', buildCall());
    await waitForReconciliation();

    expect(listScheduled(phone, 'task')).toMatchObject([
      { title: 'Call Budi', fireAt: toIso('01-11T15:00') },
    ]);
  });

  test('leaving the app schedules an edit without waiting for the debounce', async () => {
    const phone = await startReconciledPhone();

    phone.account.writer.saveRecord('item', buildCall());
    phone.device.backgroundWork.enterBackground();
    await jest.advanceTimersByTimeAsync(0);

    expect(listScheduled(phone, 'task')).toHaveLength(1);
  });

  test('a renamed task keeps one notification, with the new title', async () => {
    const task = buildCall();
    const phone = await startReconciledPhone({ item: [task] });

    phone.account.writer.updateRecords('item', [task.id], { title: 'Call Rina' });
    await waitForReconciliation();

    expect(listScheduled(phone, 'task')).toMatchObject([{ title: 'Call Rina' }]);
  });

  test('an edit that changes no notification schedules nothing', async () => {
    const phone = await startReconciledPhone({ item: [buildDailyTask()] });
    const schedule = jest.spyOn(phone.device.notifications, 'schedule');

    phone.account.writer.saveRecord('item', buildTask('No date'));
    await waitForReconciliation();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('N2: a background sync cancels the reminder of a task completed on another device', async () => {
    const task = buildCall();
    const phone = await startReconciledPhone({ item: [task] });
    expect(listScheduled(phone, 'task')).toHaveLength(1);
    phone.services.stop();
    const otherPhone = await new TestPhone(phone.server).signIn();
    otherPhone.account.writer.saveRecords('item', completeItem(task, NOW, TIME_ZONE));
    await otherPhone.account.sync.synchronize();

    jest.setSystemTime(new Date(toIso('01-11T14:30')));
    await phone.device.backgroundWork.runPeriodicTask();

    expect(listScheduled(phone, 'task')).toEqual([]);
  });

  test('N5: after a relaunch with 200 reminders, the nearest are scheduled once each', async () => {
    const tasks = Array.from({ length: 200 }, (_, index) => ({
      ...buildCall(),
      dueAt: new Date(Date.parse(NOW) + (index + 1) * 3_600_000).toISOString(),
    }));
    const phone = await startReconciledPhone({ item: [...tasks].reverse() });

    await phone.launch();
    await waitForReconciliation();

    const scheduledIds = listScheduled(phone, 'task').map(({ target }) => target.recordId);
    expect(scheduledIds).toEqual(tasks.slice(0, 53).map(({ id }) => id));
    expect(phone.device.notifications.scheduled.size).toBe(60);
  });

  test('a due notification that the system has delayed is not cancelled', async () => {
    const phone = await startReconciledPhone({ item: [buildCall()] });

    jest.setSystemTime(new Date(toIso('01-11T15:10')));
    phone.device.enterForeground();
    await waitForReconciliation();

    expect(listScheduled(phone, 'task')).toHaveLength(1);
  });

  test('a presented notification is dismissed when its task is completed', async () => {
    const task = buildCall();
    const phone = await startReconciledPhone({ item: [task] });
    await fireNotificationsAt(phone, '01-11T15:00');
    expect(phone.device.notifications.presented.size).toBe(1);

    await phone.receiveRecords({ item: completeItem(task, NOW, TIME_ZONE) });
    await waitForReconciliation();

    expect(phone.device.notifications.presented.size).toBe(0);
  });

  test('granting exact alarms schedules every notification again', async () => {
    const phone = await startReconciledPhone();
    phone.device.notifications.updatePermission({ areAlarmsExact: false });
    phone.device.enterForeground();
    await waitForReconciliation();
    const schedule = jest.spyOn(phone.device.notifications, 'schedule');

    await phone.services.reminders.requestPermission();
    await waitForReconciliation();

    expect(schedule).toHaveBeenCalledTimes(7);
  });

  test('a change of language rewords the notifications and their buttons', async () => {
    const phone = await startReconciledPhone();

    phone.services.preferences.setState({ language: 'id' });
    await waitForReconciliation();

    expect(listScheduled(phone, 'summary')[0].body).toBe('Tidak ada agenda hari ini');
    expect(phone.device.notifications.language).toBe('id');
  });

  test('R4: in Bali a repeat keeps its local time, a call its instant and a date its date', async () => {
    const dated = buildTask('Tax', { schedule: { date: '2027-01-12' } });
    const phone = await startReconciledPhone({
      item: [buildCall('14:00'), buildDailyTask(), dated],
    });

    await changeTimeZone(phone, 'Asia/Makassar');

    expect(listScheduled(phone, 'task').slice(0, 3)).toMatchObject([
      { title: 'Call Budi', body: 'Today, 15:00', fireAt: toIso('01-11T14:00') },
      { title: 'Vitamin', body: 'Today, 08:00', fireAt: toIso('01-12T07:00') },
      { title: 'Tax', body: 'Today', fireAt: toIso('01-12T08:00') },
    ]);
  });

  test('sign-out leaves no notification and no background task', async () => {
    const phone = await startReconciledPhone({ item: [buildCall(), buildDailyTask()] });
    await fireNotificationsAt(phone, '01-11T15:00');

    await phone.services.session.signOut(phone.account);
    await waitForReconciliation();

    const { notifications, backgroundWork } = phone.device;
    expect([...notifications.scheduled, ...notifications.presented]).toEqual([]);
    expect(backgroundWork.isEnabled).toBe(false);
  });
});

describe('one summary a day', () => {
  test('N3: moving the time from 07:00 to 08:00 after it fired takes effect the next day', async () => {
    const phone = await startReconciledPhone();
    await fireNotificationsAt(phone, '01-12T07:30');
    await phone.launch();

    await setSummaryTime(phone, '08:00');
    await fireNotificationsAt(phone, '01-12T23:00');

    expect(listSummaryDates(phone)).toEqual(['2027-01-12']);
    expect(listScheduled(phone, 'summary')[0].fireAt).toBe(toIso('01-13T08:00'));
  });

  test('moving the time into the past does not skip the day', async () => {
    const phone = await startReconciledPhone();
    await fireNotificationsAt(phone, '01-12T06:30');

    await setSummaryTime(phone, '06:00');
    await fireNotificationsAt(phone, '01-12T23:00');

    expect(listSummaryDates(phone)).toEqual(['2027-01-12']);
  });

  test('R4: flying west after the summary does not repeat it', async () => {
    const phone = await startReconciledPhone();
    await changeTimeZone(phone, 'Asia/Makassar');
    await fireNotificationsAt(phone, '01-12T06:30');

    await changeTimeZone(phone, 'Asia/Jakarta');
    await fireNotificationsAt(phone, '01-12T23:00');

    expect(listSummaryDates(phone)).toEqual(['2027-01-12']);
  });
});

describe('buttons', () => {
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
    const bill = buildBill();
    const phone = await startReconciledPhone({ bill: [bill] });
    const notification = await fireNotificationsAt(phone, '02-01T10:00', 'bill');

    await phone.device.notifications.sendResponse(notification, 'done');

    expect(phone.listRecords('billPayment')).toMatchObject([{ billId: bill.id, month: '2027-01' }]);
  });
});

describe('proposals', () => {
  test('a new proposal is sent once, also after a relaunch', async () => {
    const phone = await startPhone();
    const proposal = buildProposal();

    await phone.receiveRecords({ proposal: [proposal] });
    await phone.launch();
    await phone.receiveRecords({ proposal: [{ ...proposal, idea: 'Run early' }] });

    expect(phone.device.pushGateway.sends).toEqual([
      { userId: phone.userId, title: 'New proposal · Claude', body: 'Add a run' },
    ]);
  });

  test('the first sync of a device sends nothing', async () => {
    const { server } = await startPhone({ proposal: [buildProposal()] });

    const phone = await new TestPhone(server).signIn();

    expect(phone.listRecords('proposal')).toHaveLength(1);
    expect(phone.device.pushGateway.sends).toEqual([]);
  });

  test.each([{ status: 'approved' }, { expiresAt: NOW }])(
    'a proposal with %j is not sent',
    async (fields) => {
      const phone = await startPhone({ proposal: [buildProposal(fields)] });

      expect(phone.listRecords('proposal')).toHaveLength(1);
      expect(phone.device.pushGateway.sends).toEqual([]);
    },
  );
});
