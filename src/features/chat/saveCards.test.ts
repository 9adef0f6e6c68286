import { createBillPayment } from '@/domain/bills';
import { buildBill, buildDeposit, buildSavingsGoal } from '@/testing/moneyRecords';
import { buildTask, NOW, startPhone, TestPhone, TIME_ZONE } from '@/testing/phone';

import { saveCards } from './saveCards';
import { buildCreate, buildParsedMessage, buildPerson, buildUpdate } from './testing/builders';

const DONE = { status: 'done', completedAt: NOW };

async function saveChanges(phone, ...changes) {
  const records = buildParsedMessage(changes);
  await phone.receiveRecords({ ...records, parsedItem: records.parsedItem.toReversed() });
  return saveCards(phone.account, records.message[0].id, TIME_ZONE);
}

test('S8: a second device that saves the same card neither duplicates nor overwrites it', async () => {
  const task = buildTask('Report');
  const records = buildParsedMessage([buildCreate('item', task)]);
  const first = await startPhone(records);
  const second = await new TestPhone(first.server).signIn();
  second.network.setOnline(false);
  saveCards(first.account, records.message[0].id, TIME_ZONE);
  first.account.writer.updateRecords('item', [task.id], { title: 'Annual report' });
  await first.account.sync.synchronize();

  saveCards(second.account, records.message[0].id, TIME_ZONE);
  second.network.setOnline(true);
  await second.account.sync.synchronize();

  expect(second.listRecords('item')).toMatchObject([{ title: 'Annual report' }]);
});

test('a dropped card is not saved', async () => {
  const records = buildParsedMessage([buildCreate('item', buildTask('Report'))], {
    status: 'dropped',
  });
  const phone = await startPhone(records);

  saveCards(phone.account, records.message[0].id, TIME_ZONE);

  expect(phone.listRecords('item')).toEqual([]);
});

test('cards are saved by position, so a deposit follows the savings goal that it belongs to', async () => {
  const phone = await startPhone();
  const goal = buildSavingsGoal();

  await saveChanges(
    phone,
    buildCreate('savingsGoal', goal),
    buildCreate('savingsDeposit', buildDeposit(goal, 50_000_00)),
  );

  expect(phone.listRecords('savingsDeposit')).toMatchObject([{ savingsGoalId: goal.id }]);
});

test('a deposit without its savings goal stays pending, and the other cards are saved', async () => {
  const phone = await startPhone();
  const deposit = buildDeposit(buildSavingsGoal(), 50_000_00);

  await saveChanges(
    phone,
    buildCreate('savingsDeposit', deposit),
    buildCreate('item', buildTask('Pack')),
  );

  const cards = phone.listRecords('parsedItem').toSorted((a, b) => a.position - b.position);
  expect(cards).toMatchObject([{ status: 'pending' }, { status: 'saved' }]);
  expect(phone.listRecords('savingsDeposit')).toEqual([]);
});

test('a bill payment that was unmarked earlier is restored', async () => {
  const bill = buildBill();
  const payment = createBillPayment(bill.id, '2027-01', NOW);
  const phone = await startPhone({ bill: [bill], billPayment: [{ ...payment, deletedAt: NOW }] });

  await saveChanges(phone, buildCreate('billPayment', payment));

  expect(phone.listRecords('billPayment')).toEqual([payment]);
});

test('a move keeps the title and the reminder that changed after the card was made', async () => {
  const task = buildTask('Report', { schedule: { date: '2027-01-12' } });
  const laterEdits = { title: 'Annual report', reminder: null };
  const phone = await startPhone({ item: [{ ...task, ...laterEdits }] });

  await saveChanges(phone, buildUpdate('item', task, { dueDate: '2027-01-15' }));

  expect(phone.listRecords('item')).toMatchObject([{ ...laterEdits, dueDate: '2027-01-15' }]);
});

test('two cards that complete one repeating task create one next occurrence', async () => {
  const task = buildTask('Vitamins', { schedule: { date: '2027-01-11', repeat: 'daily' } });
  const phone = await startPhone({ item: [task] });

  await saveChanges(phone, buildUpdate('item', task, DONE));
  await saveChanges(phone, buildUpdate('item', task, DONE));

  expect(phone.listRecords('item')).toMatchObject([
    { status: 'done', dueDate: '2027-01-11' },
    { status: 'open', dueDate: '2027-01-12', completedAt: null },
  ]);
});

test.each([
  ['deleted', { deletedAt: NOW }],
  ['completed', DONE],
])('a card does not cancel a task that was %s after the card was made', async (_, laterEdits) => {
  const task = buildTask('Report');
  const expected = { ...task, ...laterEdits };
  const phone = await startPhone({ item: [expected] });

  const result = await saveChanges(phone, buildUpdate('item', task, { status: 'cancelled' }));

  expect(result).toEqual({ conflictCount: 1 });
  expect(phone.account.database.getRecord('item', task.id)).toEqual(expected);
});

test('two memory cards that add to one entry both count', async () => {
  const entry = buildPerson('Sari', 'istri');
  const phone = await startPhone({ memoryEntry: [entry] });

  await saveChanges(phone, buildUpdate('memoryEntry', entry, { facts: 'istri\nalergi udang' }));
  await saveChanges(phone, buildUpdate('memoryEntry', entry, { facts: 'istri\nsuka mawar' }));

  expect(phone.listRecords('memoryEntry')).toMatchObject([
    { facts: 'istri\nalergi udang\nsuka mawar' },
  ]);
});

test('two memory cards that create the same name make one entry', async () => {
  const phone = await startPhone();

  await saveChanges(phone, buildCreate('memoryEntry', buildPerson('Sari', 'alergi udang')));
  await saveChanges(phone, buildCreate('memoryEntry', buildPerson('sari', 'suka mawar')));

  expect(phone.listRecords('memoryEntry')).toMatchObject([
    { name: 'Sari', facts: 'alergi udang\nsuka mawar' },
  ]);
});

test('a memory card stays pending if the entry has no room left for its fact', async () => {
  const entry = buildPerson('Sari', 'istri');
  const phone = await startPhone({ memoryEntry: [{ ...entry, facts: 'x'.repeat(995) }] });

  const result = await saveChanges(
    phone,
    buildUpdate('memoryEntry', entry, { facts: 'istri\nsuka mawar' }),
  );

  expect(result).toEqual({ conflictCount: 1 });
});
