import { buildAgenda, isAgendaEmpty, listAppointments } from './agenda';
import { completeItem, createItem, reopenItem, snoozeItem } from './items';
import { getDueDate, isPastDue, listOccurrences } from './occurrences';
import {
  EMPTY_SCHEDULE,
  getSchedule,
  moveOccurrence,
  needsScopeChoice,
  setSchedule,
} from './schedule';

const NOW = '2027-01-11T10:00:00+07:00';
const ZONE = 'Asia/Jakarta';
const ID = '11111111-1111-4111-8111-111111111111';
const WEEKLY = { date: '2027-01-11', time: '09:00', endTime: null, repeat: 'weekly' };

const buildItem = (schedule, type = 'task') =>
  createItem({ id: ID, type, title: 'Title', schedule }, NOW, ZONE);
const readSchedule = (item) => getSchedule(item, NOW, ZONE);
const getNext = (item) => completeItem(item, NOW, ZONE)[1];
const listDates = (items) => items.map((item) => getDueDate(item, ZONE));

describe('createItem', () => {
  test.each([
    ['task', {}, null],
    ['task', { date: '2027-01-12' }, { leadMinutes: 0 }],
    ['appointment', { time: '14:00' }, { leadMinutes: 30 }],
  ])('a %s with %j has the reminder %j', (type, schedule, expected) => {
    expect(buildItem(schedule, type).reminder).toEqual(expected);
  });

  test.each([
    [{ time: '11:00' }, '2027-01-11'],
    [{ time: '09:00' }, '2027-01-12'],
    [{ repeat: 'daily' }, '2027-01-11'],
    [{ date: '2027-01-16', repeat: 'weekdays' }, '2027-01-18'],
  ])('%j is first due on %s', (schedule, expected) => {
    expect(readSchedule(buildItem(schedule)).date).toBe(expected);
  });

  test('an end time before the start is on the next day', () => {
    const item = buildItem({ date: '2027-01-11', time: '22:00', endTime: '08:00' });
    expect(item.endAt).toBe('2027-01-12T01:00:00.000Z');
  });

  test('an end time that a DST gap puts before the start is dropped', () => {
    const schedule = { date: '2027-03-14', time: '02:30', endTime: '03:00' };
    const input = { id: ID, type: 'appointment', title: 'Title', schedule };
    expect(createItem(input, NOW, 'America/New_York').endAt).toBeNull();
  });
});

describe('setSchedule', () => {
  test('a new date moves the whole series', () => {
    const moved = setSchedule(buildItem(WEEKLY), { ...WEEKLY, date: '2027-01-15' }, NOW, ZONE);
    expect(readSchedule(getNext(moved)).date).toBe('2027-01-22');
  });

  test('a new time keeps the day of a clamped series', () => {
    const february = getNext(buildItem({ date: '2027-01-31', time: '09:00', repeat: 'monthly' }));
    const changed = setSchedule(february, { ...readSchedule(february), time: '18:00' }, NOW, ZONE);
    expect(readSchedule(getNext(changed))).toMatchObject({ date: '2027-03-31', time: '18:00' });
  });

  test('an unchanged schedule keeps the series of a snoozed task', () => {
    const snoozed = snoozeItem(buildItem(WEEKLY), NOW, ZONE);
    expect(setSchedule(snoozed, readSchedule(snoozed), NOW, ZONE)).toBe(snoozed);
  });

  test('a reminder that was turned off stays off', () => {
    const item = { ...buildItem({ date: '2027-01-12' }), reminder: null };
    expect(setSchedule(item, WEEKLY, NOW, ZONE).reminder).toBeNull();
  });

  test('an empty schedule removes the date, series and reminder', () => {
    expect(setSchedule(buildItem(WEEKLY), EMPTY_SCHEDULE, NOW, ZONE)).toEqual(buildItem({}));
  });
});

describe('moveOccurrence', () => {
  test('A1: the next occurrence is on the original weekday', () => {
    const moved = moveOccurrence(buildItem(WEEKLY), { ...WEEKLY, date: '2027-01-15' }, NOW, ZONE);
    expect(listDates([moved, getNext(moved)])).toEqual(['2027-01-15', '2027-01-18']);
  });

  test('it moves the upcoming occurrence of an old repeating appointment', () => {
    const item = buildItem({ ...WEEKLY, date: '2026-12-07' }, 'appointment');
    const moved = moveOccurrence(item, { ...WEEKLY, date: '2027-01-13' }, NOW, ZONE);
    const appointments = listAppointments([moved], '2027-01-11', '2027-01-18', ZONE);
    expect(listDates(appointments)).toEqual(['2027-01-13', '2027-01-18']);
  });

  test.each([
    [{ date: '2027-01-15' }, true],
    [{}, false],
    [{ date: '2027-01-15', repeat: 'daily' }, false],
  ])('needsScopeChoice for the change %j is %s', (change, expected) => {
    expect(needsScopeChoice(buildItem(WEEKLY), { ...WEEKLY, ...change }, NOW, ZONE)).toBe(expected);
  });
});

describe('snoozeItem', () => {
  test.each(['08:00', null])('R5: an overdue task with time %s is due in an hour', (time) => {
    const snoozed = snoozeItem(buildItem({ date: '2027-01-08', time }), NOW, ZONE);
    expect(snoozed).toMatchObject({ dueAt: '2027-01-11T04:00:00.000Z', dueDate: null });
  });

  test('a task due later today is postponed from its due time', () => {
    expect(readSchedule(snoozeItem(buildItem({ time: '15:00' }), NOW, ZONE)).time).toBe('16:00');
  });

  test('the series keeps its time', () => {
    expect(readSchedule(getNext(snoozeItem(buildItem(WEEKLY), NOW, ZONE))).time).toBe('09:00');
  });
});

describe('completion', () => {
  const [completed, next] = completeItem(buildItem(WEEKLY), NOW, ZONE);

  test('N1: completing a done item changes nothing', () => {
    expect(completeItem(completed, '2027-01-20T00:00:00Z', ZONE)).toEqual([completed]);
  });

  test('reopening deletes the open next occurrence', () => {
    const expected = [buildItem(WEEKLY), { ...next, deletedAt: NOW }];
    expect(reopenItem(completed, next, NOW)).toEqual(expected);
  });

  test('reopening an earlier occurrence detaches it from the series', () => {
    const expected = [{ ...buildItem(WEEKLY), recurrence: null }];
    expect(reopenItem(completed, { ...next, status: 'done' }, NOW)).toEqual(expected);
  });

  describe('in the agenda', () => {
    const records = { bills: [], billPayments: [], receivables: [], repayments: [], goals: [] };
    const getAgenda = (items) => buildAgenda({ ...records, items }, '2027-01-11', ZONE);

    test('only tasks completed on that date count as done', () => {
      const doneYesterday = { ...completed, completedAt: '2027-01-10T23:59:00+07:00' };
      const agenda = getAgenda([completed, next, doneYesterday, buildItem({ date: '2027-01-02' })]);
      expect(agenda).toMatchObject({ doneCount: 1, totalCount: 2 });
    });

    test('it is empty once the last task is done', () => {
      expect(isAgendaEmpty(getAgenda([buildItem(WEEKLY)]))).toBe(false);
      expect(isAgendaEmpty(getAgenda([completed, next]))).toBe(true);
    });
  });
});

test('a repeating task that was not completed still has later occurrences', () => {
  const item = buildItem({ date: '2027-01-07', time: '08:00', repeat: 'daily' });
  const occurrences = listOccurrences(item, '2027-01-11', '2027-01-12', ZONE);
  expect(listDates(occurrences)).toEqual(['2027-01-11', '2027-01-12']);
});

test.each([
  [{ date: '2027-01-11', time: '09:59' }, true],
  [{ date: '2027-01-11', time: '10:01' }, false],
  [{ date: '2027-01-11' }, false],
  [{ date: '2027-01-10' }, true],
  [{}, false],
])('isPastDue for %j is %s', (schedule, expected) => {
  expect(isPastDue(buildItem(schedule), NOW, ZONE)).toBe(expected);
});
