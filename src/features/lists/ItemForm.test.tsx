import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@/components/testing/interactions';
import { buildRecord, buildTask } from '@/testing/phone';
import { openApp } from '@/testing/renderApp';

import { listOpenItems } from './testing/listOpenItems';

const WEEKLY_SCHEDULE = { date: '2027-01-11', time: '16:00', repeat: 'weekly' };

function openWeeklyTask() {
  const task = buildTask('Report', { schedule: WEEKLY_SCHEDULE });
  return openApp(`/edit/item?id=${task.id}`, { item: [task] });
}

async function saveWithDateTomorrow() {
  await pressButton('Date, Today');
  await pressControl('radio', 'Tomorrow');
  await pressButton('Save');
}

test('a blank title is refused', async () => {
  const phone = await openApp('/edit/item');
  await fillField('Title', '  ');

  await pressButton('Save');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(phone.listRecords('item')).toEqual([]);
});

test('invalid link parameters open a blank task', async () => {
  await openApp('/edit/item?type=recipe&date=soon&goalId=7');

  expect(await screen.findByText('New task')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, Pick a date' })).toBeOnTheScreen();
});

test('a time with no date means its next occurrence, with the lead time of the chosen type', async () => {
  const phone = await openApp('/edit/item');
  await fillField('Title', 'Dentist');
  await pressControl('tab', 'Appointment');

  await pressButton('Time, Pick a time');
  await pressButton('Done');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([
    { type: 'appointment', dueAt: '2027-01-12T02:00:00.000Z', reminder: { leadMinutes: 30 } },
  ]);
});

test('the lead time can be changed', async () => {
  const phone = await openWeeklyTask();

  await pressButton('Remind me, On time');
  await pressControl('radio', '1 hour before');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([{ reminder: { leadMinutes: 60 } }]);
});

test('a task with no time can remind whole days ahead', async () => {
  const phone = await openApp('/edit/item?date=2027-01-20');
  await fillField('Title', 'Renew passport');

  await pressButton('Remind me, That morning');
  await pressControl('radio', '2 days before');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([{ reminder: { leadMinutes: 2880 } }]);
});

test('the reminder can be turned off', async () => {
  const phone = await openWeeklyTask();

  await pressControl('switch', 'Reminder');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([{ reminder: null }]);
});

test('clearing the date clears the time, repeat and reminder', async () => {
  const phone = await openWeeklyTask();

  await pressButton('Clear Date');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([
    { dueAt: null, dueDate: null, recurrence: null, reminder: null },
  ]);
});

test('a task can be assigned to a goal', async () => {
  const goal = buildRecord({ title: 'Run 10K', deadline: null, notes: null, status: 'active' });
  const phone = await openApp('/edit/item', { goal: [goal] });
  await fillField('Title', 'Buy shoes');

  await pressButton('Goal, No goal');
  await pressControl('radio', 'Run 10K');
  await pressButton('Save');

  expect(phone.listRecords('item')).toMatchObject([{ goalId: goal.id }]);
});

test.each([
  ['Only this one', '2027-01-11'],
  ['All from now on', '2027-01-12'],
])(
  'moving a repeating task with "%s" leaves the series starting on %s',
  async (choice, startDate) => {
    const phone = await openWeeklyTask();

    await saveWithDateTomorrow();
    await pressButton(choice);

    expect(phone.listRecords('item')).toMatchObject([
      { dueAt: '2027-01-12T09:00:00.000Z', recurrence: { series: { startDate } } },
    ]);
  },
);

test('cancelling the scope dialog saves nothing and keeps the edit', async () => {
  const phone = await openWeeklyTask();

  await saveWithDateTomorrow();
  await pressButton('Cancel');

  expect(phone.listRecords('item')).toMatchObject([{ dueAt: '2027-01-11T09:00:00.000Z' }]);
  expect(screen.getByRole('button', { name: 'Date, Tomorrow' })).toBeOnTheScreen();
});

test('"Mark done" saves the edits first, so the next occurrence has them', async () => {
  const phone = await openWeeklyTask();
  await fillField('Title', 'Weekly report');

  await pressButton('Mark done');

  expect(listOpenItems(phone)).toMatchObject([
    { title: 'Weekly report', dueAt: '2027-01-18T09:00:00.000Z' },
  ]);
});
