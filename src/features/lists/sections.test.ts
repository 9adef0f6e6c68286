import { buildTask, NOW, TIME_ZONE } from '@/testing/phone';

import { searchItems } from './searchItems';
import { groupAppointments, groupGroceries, groupTasks } from './sections';

const TODAY = '2027-01-11';

function listTitles(items) {
  return items.map((item) => item.title);
}

function buildAppointment(title, schedule) {
  return buildTask(title, { type: 'appointment', schedule });
}

test.each([
  ['overdue', { date: '2027-01-10', time: '23:59' }],
  ['today', { date: TODAY, time: '00:00' }],
  ['today', { date: TODAY }],
  ['upcoming', { date: '2027-01-12', time: '00:00' }],
  ['undated', {}],
])('a task is %s with the local schedule %j', (groupName, schedule) => {
  const task = buildTask('Task', { schedule });
  expect(groupTasks([task], TODAY, TIME_ZONE)[groupName]).toEqual([task]);
});

test('done tasks are sorted by completion, latest first', () => {
  const tasks = [
    { ...buildTask('Earlier'), status: 'done', completedAt: '2027-01-11T09:00:00+07:00' },
    { ...buildTask('Later'), status: 'done', completedAt: NOW },
  ];
  expect(listTitles(groupTasks(tasks, TODAY, TIME_ZONE).done)).toEqual(['Later', 'Earlier']);
});

test('a grocery due after today is separate from those to buy now', () => {
  const groceries = [buildTask('Rice'), buildTask('Milk', { schedule: { date: '2027-01-18' } })];
  const { toBuy, later } = groupGroceries(groceries, TODAY, TIME_ZONE);
  expect([listTitles(toBuy), listTitles(later)]).toEqual([['Rice'], ['Milk']]);
});

test('appointments are grouped by date and sorted by time', () => {
  const appointments = [
    buildAppointment('Dentist', { date: '2027-01-13', time: '10:00' }),
    buildAppointment('Dinner', { date: TODAY, time: '19:00' }),
    buildAppointment('Breakfast', { date: TODAY, time: '06:00' }),
  ];
  const { itemsByDate } = groupAppointments(appointments, NOW, TIME_ZONE);
  expect([...itemsByDate].map(([date, items]) => [date, listTitles(items)])).toEqual([
    [TODAY, ['Breakfast', 'Dinner']],
    ['2027-01-13', ['Dentist']],
  ]);
});

test('a one-time appointment is past after its day', () => {
  const appointment = buildAppointment('Lunch', { date: '2027-01-10' });
  expect(groupAppointments([appointment], NOW, TIME_ZONE).past).toEqual([appointment]);
});

test('a repeating appointment is listed on its next date', () => {
  const meeting = buildAppointment('Meeting', { date: '2026-12-01', repeat: 'weekly' });
  const { itemsByDate } = groupAppointments([meeting], NOW, TIME_ZONE);
  expect([...itemsByDate.keys()]).toEqual(['2027-01-12']);
});

test.each([
  ['CAFE', ['Café with Rina']],
  [' kemang  rina ', ['Café with Rina']],
  ['rina', ['Café with Rina', 'Call Rina (urgent)']],
  ['(', ['Call Rina (urgent)']],
  ['budi', []],
])('a search for %j finds %j', (query, expectedTitles) => {
  const items = [buildTask('Café with Rina', { notes: 'Kemang' }), buildTask('Call Rina (urgent)')];
  expect(listTitles(searchItems(items, query))).toEqual(expectedTitles);
});
