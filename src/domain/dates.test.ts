import * as fc from 'fast-check';

import { addMinutes, compareInstants, toInstant, toLocalDate, toLocalTime } from './dates';

test('instants compare by time, whatever their offset and fraction', () => {
  expect(compareInstants('2027-01-11T10:00:00+07:00', '2027-01-11T03:00:00.000000Z')).toBe(0);
  expect(compareInstants('2027-01-11T10:00:00+07:00', '2027-01-11T04:00:00Z')).toBeLessThan(0);
});

test.each([
  ['Asia/Jakarta', '2027-01-11T00:00:00Z'],
  ['America/New_York', '2027-03-14T07:00:00Z'],
  ['Pacific/Auckland', '2027-04-03T14:00:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
])('cached offsets agree with Intl in %s around %s', (timeZone, center) => {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: -3000, max: 3000 }), fc.integer({ min: -15_000, max: 15_000 })),
      (minuteCount) => {
        const instant = addMinutes(center, minuteCount);
        const date = toLocalDate(instant, timeZone);
        const time = toLocalTime(instant, timeZone);
        const expected = formatter.format(new Date(instant));
        expect(`${date} ${time}`).toBe(expected);
        expect(formatter.format(new Date(toInstant(date, time, timeZone)))).toBe(expected);
      },
    ),
    { seed: 1 },
  );
});
