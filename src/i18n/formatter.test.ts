import { createFormatter } from './formatter';

const english = createFormatter('en', 'Asia/Jakarta', '2027-01-10');
const indonesian = createFormatter('id', 'Asia/Jakarta', '2027-01-10');

test.each([
  ['formatDay', ['2027-01-11'], 'Tomorrow', 'Besok'],
  ['formatDay', ['2027-05-14'], 'Fri, 14 May', 'Jum, 14 Mei'],
  ['formatDate', ['2026-12-31'], '31 Dec 2026', '31 Des 2026'],
  ['formatRelativeDay', ['2027-01-13'], 'In 3 days', '3 hari lagi'],
  ['formatRelativeDay', ['2026-12-31'], '10 days ago', '10 hari lalu'],
  ['formatWeekday', [0], 'Sunday', 'Minggu'],
  ['formatMonth', ['2027-02'], 'February 2027', 'Februari 2027'],
  ['formatInstant', ['2027-01-10T17:30:00Z'], 'Tomorrow, 00:30', 'Besok, 00.30'],
  ['formatDuration', [90], '1 hour 30 minutes', '1 jam 30 menit'],
  ['formatDuration', [2885], '2 days', '2 hari'],
  ['formatTimeAgo', ['2027-01-10T01:00:00Z', '2027-01-10T03:40:00Z'], '2 hours ago', '2 jam lalu'],
  ['formatRepeat', ['weekly', '2027-01-15'], 'Every Friday', 'Setiap hari Jumat'],
])('%s(%j) returns "%s" and "%s"', (method, parameters, expectedEnglish, expectedIndonesian) => {
  expect(english[method](...parameters)).toBe(expectedEnglish);
  expect(indonesian[method](...parameters)).toBe(expectedIndonesian);
});
