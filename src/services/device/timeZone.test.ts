import { toIanaTimeZone } from './timeZone';

test.each([
  ['Asia/Makassar', 'Asia/Makassar'],
  ['GMT+07:00', 'Etc/GMT-7'],
  ['GMT-0500', 'Etc/GMT+5'],
  [null, 'Asia/Jakarta'],
])('the system zone %s is %s', (systemZone, expected) => {
  expect(toIanaTimeZone(systemZone)).toBe(expected);
});
