import { screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord } from '@/testing/phone';
import { openApp } from '@/testing/renderApp';

const COFFEE_RULE = buildRecord({ merchant: 'kopi kenangan', category: 'entertainment' });
const RIDE_RULE = buildRecord({ merchant: 'gojek', category: 'transport' });
const RECORDS = { categoryRule: [COFFEE_RULE, RIDE_RULE] };

test('Settings leads to the rules, each with its merchant and category', async () => {
  await openApp('/settings', RECORDS);

  await pressButton(/Category rules/);

  expect(await screen.findByText('Kopi Kenangan')).toBeOnTheScreen();
  expect(screen.getByText('Entertainment')).toBeOnTheScreen();
});

test('deleting a rule keeps the others', async () => {
  const phone = await openApp('/category-rules', RECORDS);

  await pressButton('Delete the rule for Kopi Kenangan');

  expect(phone.listRecords('categoryRule')).toEqual([RIDE_RULE]);
});

test('Undo restores a deleted rule', async () => {
  const phone = await openApp('/category-rules', RECORDS);
  await pressButton('Delete the rule for Kopi Kenangan');

  await pressButton('Undo');

  expect(phone.listRecords('categoryRule')).toHaveLength(2);
});
