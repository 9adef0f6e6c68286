// The server's domain/shared_cases_test.go runs the same cases.
import cases from '../../server/internal/domain/testdata/rules.json';
import { buildAgenda } from './agenda';
import { createBillPayment, getBillStartMonth, getCurrentBillPeriod } from './bills';
import { toEpochMs, toInstant, toLocalDate } from './dates';
import { completeItem, createItem } from './items';
import { formatRupiah } from './money';
import { localizeItem } from './occurrences';
import { getGoalProgress, getSavingsProgress } from './progress';
import { getReceivableBalance } from './receivables';
import { listSeriesDates } from './series';
import { summarizeSpending } from './spending';

const { defaults } = cases;
const { id } = defaults;

function buildItem(fields) {
  const item = createItem({ id, type: 'task', title: 'Title' }, defaults.now, defaults.timeZone);
  return { ...item, ...fields };
}

function getDueFields({ dueAt = null, endAt = null, dueDate = null }) {
  return { dueAt: dueAt && toEpochMs(dueAt), endAt: endAt && toEpochMs(endAt), dueDate };
}

test.each(Object.entries(cases.rupiah))('formatRupiah: %s', (expected, amountMinor) => {
  expect(formatRupiah(amountMinor)).toBe(expected);
});

test.each(cases.localTimes)('toInstant: $name', ({ date, time, timeZone, expected }) => {
  expect(toEpochMs(toInstant(date, time, timeZone))).toBe(toEpochMs(expected));
});

test.each(cases.series)('listSeriesDates: $name', ({ series, from, to, expected }) => {
  expect(listSeriesDates(series, from, to)).toEqual(expected);
});

test.each(cases.completions)('completeItem: $name', (testCase) => {
  const { item, expectedNext, now, timeZone } = { ...defaults, ...testCase };
  const [completed, firstNext] = completeItem(buildItem(item), now, timeZone);
  expect(completed).toMatchObject({ id, status: 'done', completedAt: now });
  expect(firstNext !== undefined).toBe(expectedNext.length > 0);
  let next = firstNext;
  for (const expected of expectedNext) {
    expect(next.id).toBe(expected.id);
    expect(getDueFields(next)).toEqual(getDueFields(expected));
    next = completeItem(next, now, timeZone)[1];
  }
});

test.each(cases.localizations)('localizeItem: $name', ({ item, timeZone, expected }) => {
  expect(getDueFields(localizeItem(buildItem(item), timeZone))).toEqual(getDueFields(expected));
});

test.each(cases.bills)('getCurrentBillPeriod: $name', ({ bill, paidMonths, today, expected }) => {
  const payments = paidMonths.map((month) => createBillPayment(id, month, defaults.now));
  expect(getCurrentBillPeriod({ id, ...bill }, payments, today)).toMatchObject(expected);
});

test.each(cases.billStartMonths)('getBillStartMonth: $name', ({ dueDay, today, expected }) => {
  expect(getBillStartMonth(dueDay, today)).toBe(expected);
});

test('createBillPayment derives its id', () => {
  const { month, expectedId } = cases.billPayment;
  expect(createBillPayment(id, month, defaults.now).id).toBe(expectedId);
});

test.each(cases.agendas)('buildAgenda: $name', (testCase) => {
  const { records, date, timeZone, expected } = { ...defaults, ...testCase };
  const emptyRecords = { bills: [], billPayments: [], receivables: [], repayments: [], goals: [] };
  const items = (records.items ?? []).map(buildItem);
  const agenda = buildAgenda({ ...emptyRecords, ...records, items }, date, timeZone);
  const sections = Object.entries({
    overdueTasks: agenda.overdueTasks.map(({ title }) => title),
    dueTasks: agenda.dueTasks.map(({ title }) => title),
    appointments: agenda.appointments.map(({ title }) => title),
    bills: agenda.bills.map(({ bill }) => bill.name),
    receivables: agenda.receivables.map(({ receivable }) => receivable.personName),
    goals: agenda.goals.map(({ title }) => title),
  });
  expect(Object.fromEntries(sections.filter(([, titles]) => titles.length > 0))).toEqual(expected);
});

test.each(cases.goals)('getGoalProgress: $name', ({ items, expected }) => {
  const tasks = items.map((item, index) => buildItem({ ...item, id: `${index}`, goalId: id }));
  expect(getGoalProgress(id, [...tasks, buildItem({})], defaults.timeZone)).toMatchObject(expected);
});

test.each(cases.savings)('getSavingsProgress: $name', ({ goal, deposits, expected }) => {
  const allDeposits = [
    ...deposits.map((deposit) => ({ ...deposit, savingsGoalId: id })),
    { savingsGoalId: 'other', amountMinor: 700 },
  ];
  const today = toLocalDate(defaults.now, defaults.timeZone);
  expect(getSavingsProgress({ id, ...goal }, allDeposits, today)).toEqual(expected);
});

test.each(cases.receivables)('getReceivableBalance: $name', (testCase) => {
  const repayments = [
    ...testCase.repayments.map((repayment) => ({ ...repayment, receivableId: id })),
    { receivableId: 'other', amountMinor: 700 },
  ];
  const { balanceMinor } = getReceivableBalance({ id, ...testCase.receivable }, repayments);
  expect(balanceMinor).toBe(testCase.expectedBalanceMinor);
});

test.each(cases.spending)('summarizeSpending: $name', ({ transactions, expected }) => {
  expect(summarizeSpending(transactions)).toEqual(expected);
});
