import { buildTask, NOW, TIME_ZONE } from '@/testing/phone';

import { applyItemFormValues, getItemFormValues } from './itemFormValues';

function editItem(item, changes, timeZone = TIME_ZONE) {
  const values = { ...getItemFormValues(item, NOW, timeZone), ...changes };
  return applyItemFormValues(item, values, NOW, timeZone);
}

test.each([
  ['task', {}],
  ['task', { date: '2027-01-31', repeat: 'monthly' }],
  ['task', { date: '2027-01-12', time: '08:00', repeat: 'daily' }],
  ['appointment', { date: '2026-12-01', time: '23:00', endTime: '01:00', repeat: 'weekly' }],
])('an unedited %s with %j is unchanged, also in another time zone', (type, schedule) => {
  const item = buildTask('Item', { type, schedule });
  expect(editItem(item, {}, 'Asia/Makassar')).toEqual(item);
});

test('a first date adds a reminder', () => {
  expect(editItem(buildTask('Task'), { date: '2027-01-12' }).reminder).toEqual({ leadMinutes: 0 });
});

test('a disabled reminder stays disabled when the date changes', () => {
  const task = { ...buildTask('Task', { schedule: { date: '2027-01-12' } }), reminder: null };
  expect(editItem(task, { date: '2027-01-13' }).reminder).toBeNull();
});

test('the title is trimmed and blank notes become null', () => {
  const edited = editItem(buildTask('Task'), { title: ' Pay rent ', notes: ' \n' });
  expect(edited).toMatchObject({ title: 'Pay rent', notes: null });
});
