import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, buildTask, startPhone } from '@/testing/phone';
import { openApp, renderApp } from '@/testing/renderApp';

const buildRentTask = (date = '2027-01-11') =>
  buildTask('Pay rent', { schedule: { date, time: '16:00' } });

function buildSummary(fields) {
  return buildRecord({
    date: '2027-01-11',
    source: 'app',
    clientName: null,
    idea: null,
    proposalId: null,
    ...fields,
  });
}

async function openToday(records = {}) {
  const phone = await openApp('/today', records);
  await screen.findByText('11 January');
  return phone;
}

async function returnToApp(phone, now = new Date()) {
  jest.setSystemTime(now);
  await act(async () => {
    phone.device.enterForeground();
    await jest.advanceTimersByTimeAsync(0);
  });
}

test('ticking the last task fills the ring and shows that the day is done', async () => {
  await openToday({ item: [buildRentTask()] });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Pay rent' }));

  expect(await screen.findByText('1 of 1 task done')).toBeOnTheScreen();
  expect(screen.getByText('All sorted')).toBeOnTheScreen();
});

test('at midnight an open task becomes overdue without a restart', async () => {
  const phone = await openToday({ item: [buildRentTask()] });
  await returnToApp(phone, new Date('2027-01-11T23:59:58+07:00'));
  expect(screen.queryByText('Overdue: Pay rent')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText('12 January')).toBeOnTheScreen();
  expect(screen.getByText('Overdue: Pay rent')).toBeOnTheScreen();
});

test('R6: a weekly meeting that was never completed is shown on Mondays only', async () => {
  const schedule = { date: '2027-01-11', time: '11:00', repeat: 'weekly' };
  const phone = await openToday({
    item: [buildTask('Team sync', { type: 'appointment', schedule })],
  });

  await returnToApp(phone, new Date('2027-01-19T10:00:00+07:00'));
  expect(screen.queryByText('Team sync')).toBeNull();

  await returnToApp(phone, new Date('2027-01-25T10:00:00+07:00'));
  expect(screen.getByText('Team sync')).toBeOnTheScreen();
});

test('the server’s summary replaces the local agenda when it arrives', async () => {
  const phone = await openToday({ item: [buildRentTask()] });
  expect(screen.getByText('Tasks: Pay rent · 16:00')).toBeOnTheScreen();

  await act(() =>
    phone.receiveRecords({ summary: [buildSummary({ body: 'Tasks\n• Call Budi\n• Pay rent' })] }),
  );

  expect(screen.getByText('Call Budi')).toBeOnTheScreen();
});

test('a summary of five entries shows all of them without a tap', async () => {
  const body = 'Overdue\n• Tax\n\nTasks\n• Call Budi\n• Pay rent\n• Pack\n\nBills\n• Listrik';
  await openToday({ summary: [buildSummary({ body })] });

  expect(screen.getAllByText(/^(Tax|Call Budi|Pay rent|Pack|Listrik)$/)).toHaveLength(5);
});

test('tapping the counts of a long summary shows its entries', async () => {
  const dates = ['2027-01-08', '2027-01-11'].flatMap((date) => [date, date, date]);
  await openToday({ item: dates.map((date) => buildRentTask(date)) });

  await fireEvent.press(screen.getByText('3 overdue, 3 tasks'));

  expect(screen.getAllByText('Pay rent · 16:00')).toHaveLength(3);
});

test('yesterday’s summary is not shown as today’s', async () => {
  await openToday({ summary: [buildSummary({ date: '2027-01-10', body: 'Tasks\n• Call Budi' })] });

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

test('masked amounts are also hidden in the summary', async () => {
  const phone = await openToday({
    summary: [buildSummary({ body: 'Bills\n• Listrik · Rp450.000' })],
  });

  await act(() => phone.services.preferences.setState({ areAmountsMasked: true }));

  expect(screen.getByText('Bills: Listrik · Rp••••••')).toBeOnTheScreen();
});

test('a check-in is shown with its client and idea, beside the app’s own summary', async () => {
  const checkIn = buildSummary({
    source: 'checkin',
    body: 'A quiet day',
    clientName: 'Claude',
    idea: 'Go for a run',
  });

  await openToday({ summary: [checkIn] });

  expect(screen.getByText('Check-in from Claude')).toBeOnTheScreen();
  expect(screen.getByText('Go for a run')).toBeOnTheScreen();
  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

test('"Reminders are off" leads to the system settings and goes once they allow it', async () => {
  const phone = await openToday();
  const { notifications } = phone.device;
  notifications.updatePermission({ status: 'blocked' });
  await returnToApp(phone);
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();

  await pressButton('Open settings');
  notifications.updatePermission({ status: 'granted' });
  await returnToApp(phone);

  expect(notifications.settingsOpenCount).toBe(1);
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

async function launchByTapping(kind) {
  const phone = await startPhone({ item: [buildRentTask()] });
  const { notifications } = phone.device;
  await jest.advanceTimersByTimeAsync(1000);
  const notification = [...notifications.scheduled.values()].find(
    ({ target }) => target.kind === kind,
  );
  await notifications.sendResponse(notification, 'open');
  await renderApp(phone);
}

test('a reminder that launches the app opens its task', async () => {
  await launchByTapping('task');

  expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
});

test('a summary that launches the app opens Today', async () => {
  await launchByTapping('summary');

  expect(await screen.findByText('11 January')).toBeOnTheScreen();
});
