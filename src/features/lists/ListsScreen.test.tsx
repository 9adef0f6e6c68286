import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  fillField,
  pressButton,
  pressControl,
  submitField,
} from '@/components/testing/interactions';
import { pressBackButton } from '@/testing/backButton';
import { buildTask, NOW, startPhone, TestPhone } from '@/testing/phone';
import { openApp, renderApp } from '@/testing/renderApp';

import { listOpenItems } from './testing/listOpenItems';

const DONE_FIELDS = { status: 'done', completedAt: NOW };
const DAILY_SCHEDULE = { date: '2027-01-11', time: '08:00', repeat: 'daily' };

async function swipeRow(name, actionName) {
  const row = await screen.findByRole('button', { name });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('each segment counts its pending items', async () => {
  await openApp('/lists', {
    item: [
      buildTask('Open'),
      { ...buildTask('Done'), ...DONE_FIELDS },
      buildTask('Milk', { type: 'grocery' }),
      buildTask('Eggs', { type: 'grocery' }),
      buildTask('Past', { type: 'appointment', schedule: { date: '2027-01-10' } }),
    ],
  });

  for (const name of ['Tasks, 1', 'Groceries, 2', 'Appointments']) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
});

test('a done task is reopened from the collapsed Done section', async () => {
  const task = buildTask('Pay rent');
  const phone = await openApp('/lists', { item: [{ ...task, ...DONE_FIELDS }] });
  expect(await screen.findByText('All tasks done')).toBeOnTheScreen();
  expect(screen.queryByText('Pay rent')).toBeNull();

  await pressButton(/^Done/);
  await pressControl('checkbox', 'Pay rent');

  expect(phone.listRecords('item')).toEqual([task]);
});

test('a completed task shows its check mark before it leaves its section', async () => {
  await openApp('/lists', { item: [buildTask('Pay rent')] });

  await pressControl('checkbox', 'Pay rent');
  expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();

  await waitFor(() => expect(screen.queryByText('Pay rent')).toBeNull());
});

test('R1: a monthly task on the 31st returns to the 31st after a short month', async () => {
  const task = buildTask('Pay rent', { schedule: { date: '2027-01-31', repeat: 'monthly' } });
  const phone = await openApp('/lists', { item: [task] });

  for (const dueDate of ['2027-02-28', '2027-03-31', '2027-04-30']) {
    await fireEvent.press(await screen.findByRole('checkbox', { checked: false }));
    expect(listOpenItems(phone)).toMatchObject([{ dueDate }]);
  }
});

test('S1: two offline devices that complete a daily task on different days create one occurrence', async () => {
  const first = await startPhone({ item: [buildTask('Vitamins', { schedule: DAILY_SCHEDULE })] });
  const second = await new TestPhone(first.server).signIn();

  for (const phone of [first, second]) {
    phone.network.setOnline(false);
    await renderApp(phone, '/lists');
    if (phone === second) jest.setSystemTime(new Date('2027-01-12T10:00:00+07:00'));
    await pressControl('checkbox', 'Vitamins');
    await screen.unmount();
  }
  expect(listOpenItems(first)[0].dueAt).not.toBe(listOpenItems(second)[0].dueAt);
  for (const phone of [first, second, first]) {
    phone.network.setOnline(true);
    await phone.account.sync.synchronize();
  }

  expect(listOpenItems(first)).toHaveLength(1);
  expect(listOpenItems(second)).toEqual(listOpenItems(first));
});

test('Undo after completing a repeating task removes the next occurrence', async () => {
  const task = buildTask('Vitamins', { schedule: DAILY_SCHEDULE });
  const phone = await openApp('/lists', { item: [task] });
  await swipeRow(/Vitamins/, 'Done');
  expect(screen.getByText('Done. Next: Tomorrow, 08:00')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(phone.listRecords('item')).toEqual([task]);
});

test('Undo after a snooze restores the date and keeps a rename from another device', async () => {
  const task = buildTask('Pay rent', { schedule: { date: '2027-01-08' } });
  const phone = await openApp('/lists', { item: [task] });
  await swipeRow(/Pay rent/, 'Snooze');
  expect(screen.getByText('Snoozed: Today, 11:00')).toBeOnTheScreen();
  await act(() => phone.account.sync.synchronize());
  await act(() => phone.receiveRecords({ item: [{ ...listOpenItems(phone)[0], title: 'Rent' }] }));

  await pressButton('Undo');

  expect(phone.listRecords('item')).toEqual([{ ...task, title: 'Rent' }]);
});

test('search finds a cancelled task, which can be restored', async () => {
  const cancelled = { ...buildTask('Book flights'), status: 'cancelled' };
  const phone = await openApp('/lists', { item: [cancelled, buildTask('Pay rent')] });

  await pressButton('Search');
  await fillField('Search your lists', 'flight');
  await pressButton('Restore Book flights');

  expect(screen.queryByText('Pay rent')).toBeNull();
  expect(listOpenItems(phone)).toHaveLength(2);
});

test('Android’s back button closes the search and stays on the tab', async () => {
  await openApp('/lists');
  await pressButton('Search');

  await pressBackButton();

  expect(screen.queryByLabelText('Search your lists')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

test('Android’s back button closes a form before the search under it', async () => {
  await openApp('/lists', { item: [buildTask('Pay rent')] });
  await pressButton('Search');
  await pressButton(/^Pay rent/);
  await screen.findByText('Edit task');

  await pressBackButton();

  expect(screen.queryByText('Edit task')).toBeNull();
  expect(screen.getByLabelText('Search your lists')).toBeOnTheScreen();
});

test('a swipe deletes an appointment, and Undo restores it', async () => {
  const dentist = buildTask('Dentist', { type: 'appointment', schedule: { date: '2027-01-12' } });
  const phone = await openApp('/lists?type=appointment', { item: [dentist] });

  await swipeRow(/Dentist/, 'Delete');
  expect(phone.listRecords('item')).toEqual([]);

  await pressButton('Undo');
  expect(phone.listRecords('item')).toEqual([dentist]);
});

test('the inline field adds each submitted grocery and ignores a blank one', async () => {
  const phone = await openApp('/lists');
  await pressControl('tab', 'Groceries');

  for (const text of [' Milk ', ' ', 'Eggs']) await submitField('Add an item', text);

  expect(phone.listRecords('item')).toMatchObject([
    { type: 'grocery', title: 'Milk' },
    { type: 'grocery', title: 'Eggs' },
  ]);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
});

test('the inline field keeps its text while another segment is selected', async () => {
  await openApp('/lists?type=grocery');
  await fillField('Add an item', 'Oat mi');

  await pressControl('tab', 'Tasks');
  await pressControl('tab', 'Groceries');

  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Oat mi');
});

test('the inline field refuses a title over 200 characters', async () => {
  const phone = await openApp('/lists?type=grocery');

  await submitField('Add an item', 'a'.repeat(201));

  expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(phone.listRecords('item')).toEqual([]);
});

test('"Clear checked" deletes only checked groceries, and Undo restores them', async () => {
  const groceries = ['Milk', 'Eggs'].map((title) => buildTask(title, { type: 'grocery' }));
  const doneTask = { ...buildTask('Pay rent'), ...DONE_FIELDS };
  const phone = await openApp('/lists?type=grocery', { item: [...groceries, doneTask] });
  await pressControl('checkbox', 'Milk');

  await pressButton('Clear checked');
  expect(phone.listRecords('item').map((item) => item.title)).toEqual(['Eggs', 'Pay rent']);

  await pressButton('Undo');
  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

test('a repeated link selects its segment again', async () => {
  await openApp('/lists?type=grocery');
  await pressControl('tab', 'Tasks');
  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();

  await act(() => router.navigate('/lists?type=grocery'));

  expect(screen.getByRole('tab', { name: 'Groceries' })).toBeSelected();
});

test('a task that is ticked right after it arrives stays listed until the list regroups', async () => {
  const phone = await openApp('/lists');
  await screen.findByText('No tasks yet');
  await act(() => phone.receiveRecords({ item: [buildTask('Report')] }));

  await pressControl('checkbox', 'Report');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole('checkbox', { name: 'Report' })).toBeChecked();
});
