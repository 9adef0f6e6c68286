import { completeItem } from '@/domain/items';
import { buildTask, NOW, TestPhone, TIME_ZONE } from '@/testing/phone';

import {
  buildCall,
  buildDailyTask,
  fireNotificationsAt,
  listScheduled,
  startReconciledPhone,
  toIso,
  waitForReconciliation,
} from './testing/scheduling';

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
