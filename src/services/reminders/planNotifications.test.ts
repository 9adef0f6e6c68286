import { buildRecord, buildTask, NOW, TIME_ZONE } from '@/testing/phone';

import { planNotifications } from './planNotifications';

const NO_RECORDS = {
  items: [],
  bills: [],
  billPayments: [],
  receivables: [],
  repayments: [],
  goals: [],
};
const BILL = buildRecord({
  name: 'Listrik',
  amountMinor: 45_000_000,
  dueDay: 31,
  startMonth: '2027-01',
});

/** Returns each planned notification as `<local time> | <title> | <body>`. */
function describePlan(records, { timeZone = TIME_ZONE, areAmountsMasked = false, now = NOW } = {}) {
  const { upcoming } = planNotifications({
    records: { ...NO_RECORDS, ...records },
    summaryTime: '07:00',
    summaryFireTimes: {},
    language: 'en',
    areAmountsMasked,
    now,
    timeZone,
  });
  const describeNotification = ({ fireAt, title, body }) =>
    `${new Date(fireAt).toLocaleString('sv', { timeZone }).slice(0, 16)} | ${title} | ${body}`;
  return {
    reminders: upcoming.filter(({ target }) => target.kind !== 'summary').map(describeNotification),
    summaries: upcoming.filter(({ target }) => target.kind === 'summary').map(describeNotification),
  };
}

const buildAppointment = (schedule) => buildTask('Dentist', { type: 'appointment', schedule });

test('an empty account gets only the next 7 summaries', () => {
  expect(describePlan({})).toEqual({
    reminders: [],
    summaries: [12, 13, 14, 15, 16, 17, 18].map(
      (day) => `2027-01-${day} 07:00 | Morning summary | Nothing due today`,
    ),
  });
});

test('each summary describes its own day', () => {
  const items = [buildTask('Pay rent', { schedule: { date: '2027-01-13', time: '16:00' } })];

  expect(describePlan({ items }).summaries.slice(1, 3)).toEqual([
    '2027-01-13 07:00 | Morning summary | Tasks: Pay rent · 16:00',
    '2027-01-14 07:00 | Morning summary | Overdue: Pay rent',
  ]);
});

test('a summary counts the entries that it leaves out', () => {
  const items = [...'ABCDE'].map((title) => buildTask(title, { schedule: { date: '2027-01-12' } }));

  expect(describePlan({ items }).summaries[0]).toContain('Tasks: A, B, C, +2 more');
});

test('R6: a weekly meeting that was never completed is in the summary weeks later', () => {
  const items = [buildAppointment({ date: '2027-01-11', time: '11:00', repeat: 'weekly' })];

  const { summaries } = describePlan({ items }, { now: '2027-02-02T03:00:00Z' });

  expect(summaries.filter((summary) => summary.includes('Dentist'))).toEqual([
    '2027-02-08 07:00 | Morning summary | Appointments: Dentist · 11:00',
  ]);
});

test.each([
  ['daily', '2027-01-07', ['2027-01-12', '2027-01-13']],
  ['weekdays', '2027-01-15', ['2027-01-15', '2027-01-18']],
  ['weekly', '2027-01-07', ['2027-01-14', '2027-01-21']],
  ['monthly', '2026-12-31', ['2027-01-31', '2027-02-28']],
  ['yearly', '2026-02-01', ['2027-02-01', '2028-02-01']],
])('a %s task from %s keeps firing without being completed', (repeat, date, expectedDates) => {
  const items = [buildTask('Water', { schedule: { date, time: '08:00', repeat } })];

  expect(describePlan({ items }).reminders.slice(0, 2)).toEqual(
    expectedDates.map((expectedDate) => `${expectedDate} 08:00 | Water | Today, 08:00`),
  );
});

test('a daily task keeps its local time across a daylight saving change', () => {
  const items = [
    buildTask('Water', { schedule: { date: '2027-09-25', time: '08:00', repeat: 'daily' } }),
  ];

  expect(describePlan({ items }, { timeZone: 'Pacific/Auckland' }).reminders.slice(0, 2)).toEqual([
    '2027-09-25 08:00 | Water | Today, 08:00',
    '2027-09-26 08:00 | Water | Today, 08:00',
  ]);
});

test('an appointment reminds at its lead time and its start, each worded for its own day', () => {
  const items = [buildAppointment({ date: '2027-01-20', time: '00:15' })];

  expect(describePlan({ items }).reminders).toEqual([
    '2027-01-19 23:45 | Dentist | Tomorrow, 00:15',
    '2027-01-20 00:15 | Dentist | Today, 00:15',
  ]);
});

test('an appointment created within its lead time reminds at its start', () => {
  const items = [buildAppointment({ date: '2027-01-11', time: '10:20' })];

  expect(describePlan({ items }).reminders).toEqual(['2027-01-11 10:20 | Dentist | Today, 10:20']);
});

test('a date-only task with a lead time of days reminds on both mornings', () => {
  const task = buildTask('Report', { schedule: { date: '2027-01-13' } });

  expect(describePlan({ items: [{ ...task, reminder: { leadMinutes: 1440 } }] }).reminders).toEqual(
    ['2027-01-12 09:00 | Report | Tomorrow', '2027-01-13 09:00 | Report | Today'],
  );
});

test.each(['task', 'appointment'])('a date-only %s reminds in the morning', (type) => {
  const items = [buildTask('Wedding', { type, schedule: { date: '2027-01-16' } })];

  expect(describePlan({ items }).reminders).toEqual(['2027-01-16 09:00 | Wedding | Today']);
});

test.each([{ reminder: null }, { status: 'done' }, { status: 'cancelled' }, { deletedAt: NOW }])(
  'a task with %j does not remind',
  (fields) => {
    const task = buildTask('Report', { schedule: { date: '2027-01-13', time: '16:00' } });

    expect(describePlan({ items: [{ ...task, ...fields }] }).reminders).toEqual([]);
  },
);

test('an unpaid month of a bill reminds 3 days ahead and on its clamped due date', () => {
  const billPayments = [buildRecord({ billId: BILL.id, month: '2027-01' })];

  expect(describePlan({ bills: [BILL], billPayments }).reminders.slice(0, 2)).toEqual([
    '2027-02-25 09:00 | Bill due: Listrik | Sun, 28 Feb · Rp450.000',
    '2027-02-28 09:00 | Bill due: Listrik | Today · Rp450.000',
  ]);
});

test('masked amounts stay out of notifications', () => {
  const { reminders } = describePlan({ bills: [BILL] }, { areAmountsMasked: true });

  expect(reminders[1]).toBe('2027-01-31 09:00 | Bill due: Listrik | Today');
});

test('a receivable reminds of its balance on its due date', () => {
  const receivable = buildRecord({
    personName: 'Budi',
    amountMinor: 20_000_000,
    dueDate: '2027-01-20',
    settled: false,
  });
  const repayments = [buildRecord({ receivableId: receivable.id, amountMinor: 5_000_000 })];

  expect(describePlan({ receivables: [receivable], repayments }).reminders).toEqual([
    '2027-01-20 09:00 | Budi is due to pay you back | Today · Rp150.000',
  ]);
});
