import { screen } from '@testing-library/react-native';

import { buildTask } from '@/testing/phone';
import { openApp } from '@/testing/renderApp';

test.each([
  ['daily', '2027-01-07', 'Missed since 7 Jan · Every day, 08:00'],
  ['daily', '2027-01-11', '08:00 · Every day'],
  ['weekly', '2027-01-04', 'Missed since 4 Jan · Every Monday, 08:00'],
  ['weekly', '2027-01-07', 'Thu, 7 Jan, 08:00 · Every Thursday'],
  ['none', '2027-01-07', 'Thu, 7 Jan, 08:00'],
])('a task with repeat %s that is due on %s reads "%s"', async (repeat, date, expected) => {
  const task = buildTask('Minum obat', { schedule: { date, time: '08:00', repeat } });

  await openApp('/lists', { item: [task] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
