import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  submitField,
} from '@/components/testing/interactions';
import { buildRecord, buildTask, NOW } from '@/testing/phone';
import { openApp } from '@/testing/renderApp';

const goal = buildRecord({
  title: 'Run 10K',
  deadline: '2027-01-21',
  notes: null,
  status: 'active',
});

function openGoal(tasks = []) {
  return openApp(`/goal/${goal.id}`, { goal: [goal], item: tasks });
}

function buildGoalTask(title, schedule = {}) {
  return buildTask(title, { goalId: goal.id, schedule });
}

test('a card shows the days left, the progress without cancelled tasks, and the next task', async () => {
  const tasks = [
    { ...buildGoalTask('Buy shoes'), status: 'done', completedAt: NOW },
    { ...buildGoalTask('Hire a coach'), status: 'cancelled' },
    buildGoalTask('Run 5K'),
    buildGoalTask('Register', { date: '2027-01-14' }),
  ];
  await openApp('/goals', { goal: [goal], item: tasks });

  for (const text of ['10 days left', '1 of 3 · 33%', 'Next: Register']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['2027-01-10', '1 day late'],
  ['2027-01-11', 'Due today'],
  [null, 'No deadline'],
])('the deadline %s reads "%s"', async (deadline, expectedText) => {
  await openApp('/goals', { goal: [{ ...goal, deadline }] });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a new goal opens and invites its first task', async () => {
  const phone = await openApp('/goals');

  await pressButton('Add goal');
  await fillField('Title', 'Learn to swim');
  await pressButton('Deadline, Pick a date');
  await pressControl('radio', 'Saturday, 30 January');
  await pressButton('Save');

  expect(phone.listRecords('goal')).toMatchObject([
    { title: 'Learn to swim', deadline: '2027-01-30' },
  ]);
  expect(await screen.findByText('What’s the first step?')).toBeOnTheScreen();
});

test('a task added in the detail screen belongs to the goal', async () => {
  const phone = await openGoal();

  await submitField('Add a task', 'Buy shoes');

  expect(phone.listRecords('item')).toMatchObject([{ title: 'Buy shoes', goalId: goal.id }]);
});

test('only the selected tasks are linked', async () => {
  const phone = await openGoal([buildTask('Buy shoes'), buildTask('Pay rent')]);

  await pressButton('Link existing tasks');
  await pressControl('checkbox', 'Buy shoes');
  await pressButton('Link 1 task');

  expect(phone.listRecords('item')).toMatchObject([{ goalId: goal.id }, { goalId: null }]);
});

test('unlinking a repeating task also unlinks its done occurrences', async () => {
  const phone = await openGoal([buildGoalTask('Stretch', { repeat: 'daily' })]);
  await pressControl('checkbox', 'Stretch');

  await pressButton('Unlink Stretch');

  expect(phone.listRecords('item')).toMatchObject([{ goalId: null }, { goalId: null }]);
});

test('completing the last task offers to mark the goal as achieved', async () => {
  const phone = await openGoal([buildGoalTask('Race day')]);

  await pressControl('checkbox', 'Race day');
  await pressButton('Yes, I did');

  expect(phone.listRecords('goal')).toMatchObject([{ status: 'achieved' }]);
});

test('a dropped goal can become active again', async () => {
  const phone = await openGoal();

  await pressButton('Drop this goal');
  expect(phone.listRecords('goal')).toMatchObject([{ status: 'dropped' }]);

  await pressButton('Make active again');
  expect(phone.listRecords('goal')).toEqual([goal]);
});

test('deleting a goal returns to the list and keeps its tasks', async () => {
  const task = buildGoalTask('Buy shoes');
  const phone = await openApp('/goals', { goal: [goal], item: [task] });

  await pressButton(/Run 10K/);
  await pressButton('Edit goal');
  await pressButton('Delete');

  expect(await screen.findByText('What are you aiming for?')).toBeOnTheScreen();
  expect(phone.listRecords('item')).toEqual([task]);
});
