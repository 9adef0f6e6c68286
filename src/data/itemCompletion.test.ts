import { completeItem } from '@/domain/items';
import { buildTask, NOW, startPhone, TIME_ZONE } from '@/testing/phone';

import { buildCompletionWrites } from './itemCompletion';

/** Completes a daily task whose next occurrence is stored with `nextFields`. */
async function completeWithStoredNext(nextFields) {
  const task = buildTask('Vitamins', { schedule: { date: '2027-01-11', repeat: 'daily' } });
  const [, next] = completeItem(task, NOW, TIME_ZONE);
  const phone = await startPhone({ item: [task, { ...next, ...nextFields }] });
  const { database, writer } = phone.account;
  writer.saveRecords('item', buildCompletionWrites(database, task, NOW, TIME_ZONE));
  return phone.listRecords('item');
}

test.each([
  ['edited', { title: 'Vitamin D', dueDate: '2027-01-15' }],
  ['completed', { status: 'done', completedAt: NOW }],
])('a next occurrence that was %s is not overwritten', async (_, nextFields) => {
  expect(await completeWithStoredNext(nextFields)).toMatchObject([{ status: 'done' }, nextFields]);
});

test('a deleted next occurrence is replaced', async () => {
  expect(await completeWithStoredNext({ title: 'Vitamin D', deletedAt: NOW })).toMatchObject([
    { status: 'done' },
    { status: 'open', title: 'Vitamins', dueDate: '2027-01-12' },
  ]);
});
