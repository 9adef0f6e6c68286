import { listSeriesDates } from '@/domain/series';

import { buildSchedule, findDifferingSchedule, getScheduleValues } from './routineFormValues';

const WEDNESDAY = '2027-02-10';
const SCHEDULE = { repeat: 'weekly', startDate: '2027-03-05', startTime: '08:00' };

function editSchedule(values) {
  return buildSchedule(SCHEDULE, { ...getScheduleValues(SCHEDULE), ...values }, WEDNESDAY);
}

test.each([
  [{ weekday: 0 }, ['2027-02-14', '2027-02-21']],
  [{ weekday: 3 }, ['2027-02-10', '2027-02-17']],
  [{ weekday: 6 }, ['2027-02-13', '2027-02-20']],
  [{ repeat: 'daily' }, ['2027-02-10', '2027-02-11']],
  [{ repeat: 'monthly', dayOfMonth: 1 }, ['2027-03-01', '2027-04-01']],
  [{ repeat: 'monthly', dayOfMonth: 31 }, ['2027-02-28', '2027-03-31']],
  [{ repeat: 'yearly', yearlyDate: '2027-01-05' }, ['2028-01-05', '2029-01-05']],
])('%j first runs on %j', (values, expected) => {
  const dates = listSeriesDates(editSchedule(values), WEDNESDAY, '2029-12-31');

  expect(dates.slice(0, 2)).toEqual(expected);
});

test('changing only the time keeps the start date', () => {
  expect(editSchedule({ time: '18:30' })).toEqual({ ...SCHEDULE, startTime: '18:30' });
});

test.each([
  ['the same days', { startDate: '2027-02-12' }, undefined],
  ['the same days and the default time', { startTime: '09:00' }, undefined],
  ['another time', { startTime: '19:00' }, { startTime: '19:00' }],
  ['other days and the default time', { repeat: 'daily', startTime: '09:00' }, { repeat: 'daily' }],
])('findDifferingSchedule for a stated schedule with %s', (_name, stated, expected) => {
  const actual = findDifferingSchedule([{ ...SCHEDULE, ...stated }], SCHEDULE, WEDNESDAY);

  expect(actual).toEqual(expected && { ...SCHEDULE, ...expected });
});
